import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls `listener` each time the app enters `appState` (`active` or `background`). */
export function useAppStateChange(appState, listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', nextAppState => {
      if (nextAppState === appState) {
        listener();
      }
    });
    return () => subscription.remove();
  }, [appState, listener]);
}
