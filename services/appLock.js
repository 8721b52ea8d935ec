import {TurboModuleRegistry} from 'react-native';
import * as Keychain from 'react-native-keychain';

import {translate} from '../logic/localization/translate';

const SENTINEL_SERVICE = 'com.lamplit.app.lock';

// Before Android 11 the library can ask for biometrics only.
async function canAuthenticate() {
  return (
    (await Keychain.isPasscodeAuthAvailable()) ||
    (await Keychain.getSupportedBiometryType()) !== null
  );
}

// The library prompts only when it accesses a protected item. A new item is
// written each time, so a lost or invalidated one cannot lock the owner out.
async function readNewSentinel() {
  const options = {
    service: SENTINEL_SERVICE,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
    authenticationPrompt: {
      title: translate('lockPage.prompt'),
      cancel: translate('actions.cancel'),
    },
  };
  await Keychain.resetGenericPassword({service: SENTINEL_SERVICE});
  await Keychain.setGenericPassword('owner', 'sentinel', options);
  return Keychain.getGenericPassword(options);
}

export function createAppLock() {
  return {
    /** Resolves to `authenticated`, `cancelled`, `failed` or `noPasscode`. */
    async authenticateOwner() {
      try {
        if (!(await canAuthenticate())) {
          return 'noPasscode';
        }
        return (await readNewSentinel()) ? 'authenticated' : 'failed';
      } catch (error) {
        return error.code === Keychain.ERROR_CODE.AUTH_CANCELED
          ? 'cancelled'
          : 'failed';
      }
    },

    /** Hides the app's content in the app switcher. */
    setPrivacyScreen(isEnabled) {
      TurboModuleRegistry.getEnforcing('PrivacyScreen').setEnabled(isEnabled);
    },
  };
}
