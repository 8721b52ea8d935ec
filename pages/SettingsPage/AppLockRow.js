import SwitchRow from '../../components/cards/SwitchRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {useDeviceValue} from '../../data/stores/deviceStore';
import {translate} from '../../logic/localization/translate';

export default function AppLockRow() {
  const {appLock} = useServices();
  const {deviceStore} = useStores();
  const {showToast} = usePopups();
  const runAction = useAction();
  const isEnabled = useDeviceValue('isAppLockEnabled') ?? false;

  async function changeLock(shouldEnable) {
    const result = await appLock.authenticateOwner();
    const isAllowed =
      result === 'authenticated' || (result === 'noPasscode' && !shouldEnable);
    if (isAllowed) {
      await runAction(() =>
        deviceStore.saveValue('isAppLockEnabled', shouldEnable),
      );
    } else if (result !== 'cancelled') {
      showToast({message: translate(`lockPage.${result}`), isError: true});
    }
  }

  return (
    <SwitchRow
      icon="lock"
      label={translate('settingsPage.appLock')}
      isOn={isEnabled}
      onChange={changeLock}
    />
  );
}
