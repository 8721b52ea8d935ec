import {CloudSyncError} from '../../../../logic/sync/CloudSyncError';
import {USER_ACTIONS} from './userActions';

// These take the same parameters as USER_ACTIONS.

async function syncWithUploadHandler(device, handleUpload) {
  device.onUpload = handleUpload;
  await device.syncNow();
  device.onUpload = null;
}

export const CLOUD_ACTIONS = {
  syncDevice: device => device.syncNow(),

  failUpload(device, choice) {
    let remainingUploadCount = choice % 3;
    return syncWithUploadHandler(device, () => {
      if (remainingUploadCount-- === 0) {
        throw new CloudSyncError('failed');
      }
    });
  },

  async saveDuringUpload(device, choice, model) {
    const saveEditor = () => USER_ACTIONS.saveEditor(device, choice, model);
    let remainingSaveCount = 2;
    await saveEditor();
    await syncWithUploadHandler(device, async () => {
      if (remainingSaveCount-- > 0) {
        await saveEditor();
      }
    });
  },

  toggleConnection({cloudSync: {conditions}}) {
    conditions.errorCode = conditions.errorCode ? null : 'offline';
  },

  // A retired phone's last changes may exist only in the cloud.
  emptyCloud(device, choice, model) {
    if (!model.hasRetiredDevice) {
      device.account.files.clear();
    }
  },
};
