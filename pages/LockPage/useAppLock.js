import {useCallback, useEffect, useRef, useState} from 'react';

import {useServices} from '../../data/AppContext';
import {useDeviceValue} from '../../data/stores/deviceStore';
import {useAppStateChange} from '../../data/useAppStateChange';

const LOCK_TIMEOUT_MS = 60 * 1000;

/** Locks at launch and after a minute in the background, while the lock is on. */
export function useAppLock() {
  const {appLock} = useServices();
  const isEnabled = useDeviceValue('isAppLockEnabled') ?? false;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const backgroundTime = useRef(null);

  useEffect(() => {
    appLock.setPrivacyScreen(isEnabled);
  }, [appLock, isEnabled]);

  useAppStateChange('background', () => {
    // Android's passcode prompt sends the locked app to the background.
    backgroundTime.current = isLocked ? null : Date.now();
  });

  useAppStateChange('active', () => {
    const now = Date.now();
    const elapsedMs = now - (backgroundTime.current ?? now);
    backgroundTime.current = null;
    // A negative interval means that the clock was set back.
    if (isEnabled && (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0)) {
      setIsLocked(true);
    }
  });

  const unlockApp = useCallback(() => {
    backgroundTime.current = null;
    setIsLocked(false);
  }, []);
  return {isLocked, unlockApp};
}
