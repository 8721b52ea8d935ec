import {getVersion} from 'react-native-device-info';

export function createAppVersion() {
  return {getVersion};
}
