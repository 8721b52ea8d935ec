import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../styles/motion';
import {useTheme} from '../../styles/ThemeContext';

/** Hidden from screen readers, which use the popup's own Close or Cancel. */
export default function Backdrop({onPress}) {
  const {colors} = useTheme();
  const opacity = useAnimatedNumber(1, {initialValue: 0});
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: colors.backdrop},
        fadeStyle,
      ]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
