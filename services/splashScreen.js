import BootSplash from 'react-native-bootsplash';

export function createSplashScreen() {
  return {hideSplashScreen: () => BootSplash.hide({fade: true})};
}
