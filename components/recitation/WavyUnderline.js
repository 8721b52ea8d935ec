import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../styles/ThemeContext';

const WAVE_COUNT = 80;
const WAVE_PATH = `M0 3 q2 -3.5 4 0 ${'t4 0 '.repeat(WAVE_COUNT * 2 - 1)}`;

/** Marks a mistake by shape as well as color. Its parent's width clips it. */
export default function WavyUnderline() {
  const {colors} = useTheme();
  return (
    <View style={styles.underline}>
      <Svg width="100%" height={6}>
        <Path
          d={WAVE_PATH}
          fill="none"
          stroke={colors.danger}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  underline: {bottom: 0, left: 0, position: 'absolute', right: 0},
});
