import {createStores} from '../../data/stores/createStores';
import {createFakeInstallation} from '../../dev/fakes/createFakeInstallation';
import {createTestStorage} from './createTestStorage';

export function createTestStores({
  records,
  deviceValues,
  installationId,
  storage = createTestStorage({records, deviceValues}),
} = {}) {
  return createStores({
    storage,
    installation: createFakeInstallation(installationId),
  });
}
