import {trigger} from 'react-native-haptic-feedback';

import {createHaptics} from '../../services/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it.each([
  ['playTap', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s triggers %s', (methodName, feedbackType) => {
  createHaptics()[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
