import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../../data/AppContext';
import {useDeviceValue} from '../../data/stores/deviceStore';
import {useAppStateChange} from '../../data/useAppStateChange';

const LOCK_TIMEOUT_MS = 60 * 1000;
const LOCKED = {status: 'locked'};
const UNLOCKED = {status: 'unlocked'};

function hideContent(lock, now) {
  // Android's passcode prompt sends the locked app to the background.
  return lock === UNLOCKED ? {status: 'hidden', hiddenAt: now} : lock;
}

function resumeContent(lock, now) {
  if (lock.status !== 'hidden') {
    return lock;
  }
  // A negative interval means that the clock was set back.
  const elapsedMs = now - lock.hiddenAt;
  return elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS ? UNLOCKED : LOCKED;
}

/**
 * While the lock is on, `lockStatus` is `locked` at launch and after a minute
 * in the background. In the background it is `hidden`, because the system draws
 * a frame and delivers a link before it reports that the app is active.
 */
export function useAppLock() {
  const {appLock} = useServices();
  const isEnabled = useDeviceValue('isAppLockEnabled') ?? false;
  const [lock, setLock] = useState(isEnabled ? LOCKED : UNLOCKED);

  useEffect(() => {
    appLock.setPrivacyScreen(isEnabled);
  }, [appLock, isEnabled]);

  useAppStateChange('background', () => {
    const now = Date.now();
    if (isEnabled) {
      setLock(currentLock => hideContent(currentLock, now));
    }
  });

  useAppStateChange('active', () => {
    const now = Date.now();
    setLock(currentLock => resumeContent(currentLock, now));
  });

  const unlockApp = useCallback(() => setLock(UNLOCKED), []);
  return {lockStatus: lock.status, unlockApp};
}
