import * as Keychain from 'react-native-keychain';

import {createAppLock} from '../../services/appLock';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async () => ({password: 'sentinel'})),
  getSupportedBiometryType: jest.fn(async () => null),
  isPasscodeAuthAvailable: jest.fn(async () => true),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('authenticates when the protected item is read', async () => {
  expect(await createAppLock().authenticateOwner()).toBe('authenticated');
});

it('protects the item with biometrics or the passcode', async () => {
  await createAppLock().authenticateOwner();

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
  });
});

it('reports a phone with no passcode and no biometrics', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);

  expect(await createAppLock().authenticateOwner()).toBe('noPasscode');
});

it('uses a fingerprint where the library cannot ask for the passcode', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);
  Keychain.getSupportedBiometryType.mockResolvedValueOnce('Fingerprint');

  expect(await createAppLock().authenticateOwner()).toBe('authenticated');
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
  ['E_INTERNAL_ERROR', 'failed'],
])('reports the error %s as %s', async (code, expected) => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    Object.assign(new Error(code), {code}),
  );

  expect(await createAppLock().authenticateOwner()).toBe(expected);
});
