import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

// Successive multiples of the golden angle spread evenly around a circle.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export default function ConfettiPiece({index, distance, color, progress}) {
  const angle = index * GOLDEN_ANGLE;
  const rotation = 360 + ((index * 97) % 720);

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = distance * (1 - (1 - time) ** 5);
    const fallDistance = 1.4 * distance * time ** 2;
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        {translateX: Math.cos(angle) * radius},
        {translateY: Math.sin(angle) * radius + fallDistance},
        {rotate: `${rotation * time}deg`},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.piece,
        index % 3 === 0 && styles.round,
        {backgroundColor: color},
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  piece: {borderRadius: 2, height: 14, position: 'absolute', width: 8},
  round: {borderRadius: 5, height: 10, width: 10},
});
