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
 * Returns a shared value that animates to `targetValue`, or is set to it at
 * once under reduce motion. Every animation in the app is driven by this hook.
 */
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
    // Reanimated reads the system setting only at launch; the context is live.
    const config = {...timing, reduceMotion: ReduceMotion.Never};
    sharedValue.set(
      isMotionReduced ? targetValue : withTiming(targetValue, config),
    );
  }, [isMotionReduced, sharedValue, targetValue, timing]);

  return sharedValue;
}
