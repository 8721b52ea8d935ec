import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {recordActivity} from '../../data/stores/activityActions';
import {useLocalDate} from '../../data/stores/clockStore';
import {useAppStateChange} from '../../data/useAppStateChange';
import {useIsLocked} from '../LockPage/LockContext';

function useIsInForeground() {
  const [isInForeground, setIsInForeground] = useState(
    AppState.currentState !== 'background',
  );
  useAppStateChange('active', () => setIsInForeground(true));
  useAppStateChange('background', () => setIsInForeground(false));
  return isInForeground;
}

/** Counts today as a reading day once the loaded verse is in front of the user. */
export function useReadingActivity(isVerseLoaded) {
  const stores = useStores();
  const runAction = useAction();
  const localDate = useLocalDate();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isLocked = useIsLocked();
  const isVerseShown =
    isVerseLoaded && isFocused && isInForeground && !isLocked;

  useEffect(() => {
    if (isVerseShown) {
      runAction(() => recordActivity(stores, 'reading'));
    }
  }, [isVerseShown, localDate, runAction, stores]);
}
