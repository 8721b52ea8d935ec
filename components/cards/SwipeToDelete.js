import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {createAnimation, useReduceMotion} from '../../styles/motion';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Icon from '../text/Icon';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 80;

/**
 * Calls `onDelete`, which asks for confirmation, after a swipe to the left. The
 * row always slides back, so a recycled list cell never starts open.
 */
export default function SwipeToDelete({onDelete, children}) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReduceMotion();
  const offset = useSharedValue(0);

  // A swipe to the right stays with the navigator, a vertical one with the list.
  const gesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      offset.set(Math.min(0, event.translationX));
    },
    onDeactivate: event => {
      'worklet';
      offset.set(createAnimation(0, isMotionReduced));
      if (event.translationX < -DELETE_DISTANCE && !event.canceled) {
        scheduleOnRN(onDelete);
      }
    },
  });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const revealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.action, revealStyle]}>
          <Icon name="delete-outline" color="danger" />
        </Animated.View>
        <Animated.View style={[styles.content, offsetStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    action: {
      alignItems: 'flex-end',
      backgroundColor: colors.dangerSoft,
      inset: 0,
      justifyContent: 'center',
      paddingRight: SPACING.xxl,
      position: 'absolute',
    },
    content: {backgroundColor: colors.surface},
  });
}
