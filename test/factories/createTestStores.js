import {createStores} from '../../data/stores/createStores';
import {createFakeCloudSync} from '../../dev/fakes/createFakeCloudSync';
import {createFakeInstallation} from '../../dev/fakes/createFakeInstallation';
import {createFakeSystemSettings} from '../../dev/fakes/createFakeSystemSettings';
import {createTestStorage} from './createTestStorage';

export function createTestStores({
  records,
  deviceValues,
  installationId,
  cloudSync = createFakeCloudSync(),
  storage = createTestStorage({records, deviceValues}),
} = {}) {
  return createStores({
    cloudSync,
    storage,
    installation: createFakeInstallation(installationId),
    systemSettings: createFakeSystemSettings(),
  });
}
