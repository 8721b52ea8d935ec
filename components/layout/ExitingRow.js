import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../styles/motion';

/** Fades and collapses `children`, which can no longer be pressed or read out. */
export default function ExitingRow({children}) {
  const progress = useAnimatedNumber(1, {initialValue: 0});
  const height = useSharedValue(0);
  const exitStyle = useAnimatedStyle(() => ({
    marginBottom: -height.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  return (
    <View aria-hidden style={styles.clip}>
      <Animated.View
        onLayout={({nativeEvent}) => height.set(nativeEvent.layout.height)}
        style={exitStyle}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});
