import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent with the theme's sky gradient. */
export default function Sky({theme}) {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: theme.colors.skyBottom},
      ]}>
      <View style={styles.gradient}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={theme.colors.skyTop} />
              <Stop offset="0.8" stopColor={theme.colors.skyBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android draws an Svg into one bitmap, and throws if that exceeds 100 MB.
  gradient: {flex: 1, maxHeight: 1400},
});
