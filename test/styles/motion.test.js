import {renderHook} from '@testing-library/react-native';

import {ReduceMotionContext, useAnimatedNumber} from '../../styles/motion';

function changeTargetFrom0To100(isMotionReduced) {
  jest.useFakeTimers();
  const {result, rerender} = renderHook(useAnimatedNumber, {
    initialProps: 0,
    wrapper: props => (
      <ReduceMotionContext value={isMotionReduced} {...props} />
    ),
  });
  rerender(100);
  return result.current;
}

it('passes through intermediate values', () => {
  const sharedValue = changeTargetFrom0To100(false);

  jest.advanceTimersByTime(100);

  expect(sharedValue.get()).toBeGreaterThan(0);
  expect(sharedValue.get()).toBeLessThan(100);
});

it('takes the new value at once under reduce motion', () => {
  expect(changeTargetFrom0To100(true).get()).toBe(100);
});
