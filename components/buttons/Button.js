import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import AppText from '../text/AppText';
import {BUTTON_COLORS} from './buttonColors';
import ButtonIcon from './ButtonIcon';
import Touchable from './Touchable';

export default function Button({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  onPress,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const isPending = useRef(false);
  const {background, foreground} = BUTTON_COLORS[variant];

  // A second tap during an asynchronous onPress would save twice.
  async function handlePress() {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.large,
        {backgroundColor: colors[background]},
        style,
      ]}
      {...touchableProps}>
      {icon && <ButtonIcon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: 26,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: SPACING.sm,
  },
  large: {minHeight: 52},
  label: {flexShrink: 1},
});
