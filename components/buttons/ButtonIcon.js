import {useIsLargeText} from '../../styles/layoutHooks';
import Icon from '../text/Icon';

/** Renders nothing at large text sizes, where the label needs the button's width. */
export default function ButtonIcon({name, color}) {
  const isLargeText = useIsLargeText();
  return isLargeText ? null : <Icon name={name} size={20} color={color} />;
}
