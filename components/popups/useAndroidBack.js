import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `onBack` is set, Android's Back calls it in place of navigating. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
