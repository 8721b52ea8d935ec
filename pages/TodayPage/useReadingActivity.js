import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {recordActivity} from '../../data/stores/activityActions';
import {useLocalDate} from '../../data/stores/clockStore';
import {useAppStateChange} from '../../data/useAppStateChange';
import {useIsLocked} from '../LockPage/LockContext';

/** Counts today as a reading day once the loaded verse is in front of the user. */
export function useReadingActivity(isVerseLoaded) {
  const stores = useStores();
  const runAction = useAction();
  const localDate = useLocalDate();
  const isLocked = useIsLocked();
  const isVerseShown = useIsFocused() && isVerseLoaded && !isLocked;

  const recordReading = useCallback(() => {
    // iOS also renders the app for a background task.
    if (isVerseShown && AppState.currentState !== 'background') {
      runAction(() => recordActivity(stores, 'reading'));
    }
  }, [isVerseShown, runAction, stores]);

  useEffect(recordReading, [localDate, recordReading]);
  useAppStateChange('active', recordReading);
}
