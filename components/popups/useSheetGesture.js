import {usePanGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  createAnimation,
  useAnimatedNumber,
  useReduceMotion,
} from '../../styles/motion';

const ENTRY_DISTANCE = 320;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Slides a sheet in, lets it follow a drag, and calls `onClose` on a swipe down. */
export function useSheetGesture(onClose) {
  const isMotionReduced = useReduceMotion();
  const entryOffset = useAnimatedNumber(0, {initialValue: ENTRY_DISTANCE});
  const dragOffset = useSharedValue(0);

  const gesture = usePanGesture({
    testID: 'sheet.panGesture',
    activeOffsetY: 10,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      // The sheet always returns, because a discard prompt can keep it open.
      dragOffset.set(createAnimation(0, isMotionReduced));
      const isSwipe =
        event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (isSwipe && !event.canceled) {
        scheduleOnRN(onClose);
      }
    },
  });

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: entryOffset.get() + dragOffset.get()}],
  }));
  return {gesture, offsetStyle};
}
