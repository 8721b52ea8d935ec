import {Pressable, StyleSheet} from 'react-native';

import {MIN_TARGET_SIZE} from '../../styles/spacing';

/** The base of every control: a role, a minimum target and pressed feedback. */
export default function Touchable({
  style,
  disabled = false,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
