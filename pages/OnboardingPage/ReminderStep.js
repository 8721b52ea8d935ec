import {useIsFocused, useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import WelcomeLayout from '../../components/layout/WelcomeLayout';
import {useAction} from '../../components/popups/useAction';
import {useAndroidBack} from '../../components/popups/useAndroidBack';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import ReminderGroup from '../SettingsPage/ReminderGroup';

export default function ReminderStep({onBack}) {
  const navigation = useNavigation();
  const {deviceStore} = useStores();
  const runAction = useAction();
  useAndroidBack(useIsFocused() ? onBack : null);

  function finishOnboarding() {
    return runAction(() => deviceStore.saveValue('isOnboarded', true));
  }

  return (
    <WelcomeLayout
      title={translate('onboardingPage.reminderTitle')}
      footer={
        <Button
          label={translate('onboardingPage.begin')}
          onPress={finishOnboarding}
        />
      }>
      <AppText variant="subtitle" color="textMuted">
        {translate('onboardingPage.reminderMessage')}
      </AppText>
      <ReminderGroup />
      <ListGroup>
        <ListRow
          icon="settings-backup-restore"
          label={translate('onboardingPage.restore')}
          description={translate('onboardingPage.restoreDescription')}
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
    </WelcomeLayout>
  );
}
