import {createContext, useContext, useEffect, useRef} from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export const TIMINGS = {
  standard: {duration: 250, easing: Easing.out(Easing.cubic)},
  overshoot: {duration: 300, easing: Easing.out(Easing.back(2))},
  confetti: {duration: 2200, easing: Easing.linear},
};

export const ReduceMotionContext = createContext(false);

export function useReduceMotion() {
  return useContext(ReduceMotionContext);
}

/**
 * Returns an animation to `targetValue`, or that value itself under reduce
 * motion. ESLint allows no other module to start an animation.
 */
export function createAnimation(targetValue, isMotionReduced, timing) {
  'worklet';
  // Reanimated reads the system setting only at launch; isMotionReduced is live.
  return isMotionReduced
    ? targetValue
    : withTiming(targetValue, {...timing, reduceMotion: ReduceMotion.Never});
}

/** Returns a shared value that animates to each new `targetValue`. */
export function useAnimatedNumber(
  targetValue,
  {initialValue = targetValue, timing = TIMINGS.standard} = {},
) {
  const isMotionReduced = useReduceMotion();
  const sharedValue = useSharedValue(
    isMotionReduced ? targetValue : initialValue,
  );
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    if (previousTarget.current === targetValue) {
      return;
    }
    previousTarget.current = targetValue;
    sharedValue.set(createAnimation(targetValue, isMotionReduced, timing));
  }, [isMotionReduced, sharedValue, targetValue, timing]);

  return sharedValue;
}
