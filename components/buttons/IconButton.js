import {StyleSheet} from 'react-native';

import {RADII} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import Icon from '../text/Icon';
import {BUTTON_COLORS} from './buttonColors';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
});
