import {useCallback, useEffect, useState} from 'react';
import {BackHandler, StyleSheet, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import Button from '../../components/buttons/Button';
import Notice from '../../components/cards/Notice';
import WelcomeLayout from '../../components/layout/WelcomeLayout';
import {useAndroidBack} from '../../components/popups/useAndroidBack';
import AppText from '../../components/text/AppText';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';

export default function LockPage({onUnlock}) {
  const {appLock} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useAndroidBack(BackHandler.exitApp);

  const requestUnlock = useCallback(async () => {
    const result = await appLock.authenticateOwner();
    setHasFailed(result === 'failed');
    // Only the owner can remove the passcode, and there is then nothing to ask for.
    if (result === 'authenticated' || result === 'noPasscode') {
      onUnlock();
    }
  }, [appLock, onUnlock]);

  useEffect(() => {
    KeyboardController.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <View testID="lockPage" style={StyleSheet.absoluteFill}>
      <WelcomeLayout
        title={translate('lockPage.title')}
        footer={
          <Button
            icon="lock-open"
            label={translate('lockPage.unlock')}
            onPress={requestUnlock}
          />
        }>
        {hasFailed ? (
          <Notice isError message={translate('lockPage.failed')} />
        ) : (
          <AppText variant="subtitle" color="textMuted">
            {translate('lockPage.message')}
          </AppText>
        )}
      </WelcomeLayout>
    </View>
  );
}
