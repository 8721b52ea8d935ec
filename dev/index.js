import {AppRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createPreviewServices} from './createPreviewServices';
import {simulateFontScale} from './simulateFontScale';

async function runPreview() {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  simulateFontScale(Number(query.fontScale ?? 1));
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: {services: await createPreviewServices(query)},
    rootTag: document.getElementById('root'),
  });
}

runPreview();
