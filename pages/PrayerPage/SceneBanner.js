export {default} from '../../components/scenes/SceneBanner';
