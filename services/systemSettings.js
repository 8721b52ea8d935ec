import {Appearance, Linking} from 'react-native';
import {getTimeZone, uses24HourClock} from 'react-native-localize';

export function createSystemSettings() {
  return {
    getTimeZone,
    uses24HourClock,
    /** Makes system dialogs and bars follow the app's appearance setting. */
    applyAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    openAppSettings: () => Linking.openSettings(),
  };
}
