import {trigger} from 'react-native-haptic-feedback';

export function createHaptics() {
  return {
    playTap: () => trigger('impactLight'),
    playSuccess: () => trigger('notificationSuccess'),
  };
}
