import {createSyncDevice} from '../../../factories/createSyncDevice';
import {createTestStorage} from '../../../factories/createTestStorage';
import {createFakeStorage} from '../../../fakes/createFakeStorage';
import {createKillSwitch} from '../../../fakes/createKillSwitch';

/**
 * Starts an app process over `snapshot`, the content of the records storage.
 * Its kill switch counts both storage writes and cloud writes.
 */
export async function createSimulatedDevice({
  installationId,
  snapshot,
  account,
}) {
  const killSwitch = createKillSwitch();
  const storage = {
    ...createTestStorage(),
    records: killSwitch.guardStorage(createFakeStorage(snapshot)),
  };
  const device = {
    ...(await createSyncDevice({installationId, storage, account})),
    killSwitch,
    editor: null,
    onUpload: null,
  };
  device.cloudSync.conditions.onRequest = async operation => {
    if (operation === 'write') {
      await device.onUpload?.();
    }
    if (operation === 'write' || operation === 'delete') {
      killSwitch.countWrite();
    }
  };
  return device;
}
