import {StyleSheet, View} from 'react-native';

import {LockContext} from './LockContext';
import LockPage from './LockPage';
import {useAppLock} from './useAppLock';

/** Hides `children` while the app is locked. They stay mounted and keep their input. */
export default function LockGate({children}) {
  const {lockStatus, unlockApp} = useAppLock();
  const isLocked = lockStatus !== 'unlocked';
  return (
    <LockContext value={isLocked}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {lockStatus === 'locked' && <LockPage onUnlock={unlockApp} />}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
