import {act} from '@testing-library/react-native';
import {EventEmitter} from 'node:events';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
} from 'react-native';

/** Drives the system events behind the React Native modules that Jest's preset mocks. */
export function createFakeDevice({isMotionReduced, fontScale}) {
  const emitter = new EventEmitter().setMaxListeners(0);

  function addEventListener(eventName, listener) {
    emitter.on(eventName, listener);
    return {remove: () => emitter.off(eventName, listener)};
  }

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation(addEventListener);
  AccessibilityInfo.addEventListener.mockImplementation(addEventListener);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  AccessibilityInfo.announceForAccessibility.mockClear();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation(addEventListener);
  const dimensions = {width: 390, height: 844, scale: 3, fontScale};
  Dimensions.set({window: dimensions, screen: dimensions});

  return {
    setAppState: appState =>
      act(async () => {
        AppState.currentState = appState;
        emitter.emit('change', appState);
      }),
    setReduceMotion: isEnabled =>
      act(async () => emitter.emit('reduceMotionChanged', isEnabled)),
    pressAndroidBack: () =>
      act(async () =>
        emitter.listeners('hardwareBackPress').findLast(listener => listener()),
      ),
    advanceTime: milliseconds =>
      act(() => jest.advanceTimersByTimeAsync(milliseconds)),
  };
}
