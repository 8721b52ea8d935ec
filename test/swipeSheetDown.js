import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

export function swipeSheetDown() {
  return act(async () => {
    fireGestureHandler(getByGestureTestId('sheet.panGesture'), [
      {state: State.BEGAN, translationY: 0},
      {state: State.ACTIVE, translationY: 20},
      {state: State.END, translationY: 200},
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}
