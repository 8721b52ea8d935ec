import {StyleSheet, View} from 'react-native';

import {TIMINGS, useAnimatedNumber} from '../../styles/motion';
import {useTheme} from '../../styles/ThemeContext';
import ConfettiPiece from './ConfettiPiece';

const COLOR_TOKENS = ['accent', 'sun', 'streak', 'landMiddle', 'danger'];
const LARGE_BURST = {pieceCount: 56, radius: 320};
const SMALL_BURST = {pieceCount: 20, radius: 180};

export default function Confetti({isSmall}) {
  const {colors} = useTheme();
  const progress = useAnimatedNumber(1, {
    initialValue: 0,
    timing: TIMINGS.confetti,
  });
  const {pieceCount, radius} = isSmall ? SMALL_BURST : LARGE_BURST;
  return (
    <View testID="celebration.confetti" style={styles.origin}>
      {Array.from({length: pieceCount}, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          distance={radius * (0.4 + (0.6 * index) / pieceCount)}
          color={colors[COLOR_TOKENS[index % COLOR_TOKENS.length]]}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
});
