import {CloudSyncError} from '../../../../logic/sync/CloudSyncError';
import {USER_ACTIONS} from './userActions';

// These take the same parameters as USER_ACTIONS.

async function syncWithUploadHandler(device, choice, handleUpload) {
  let uploadIndex = 0;
  device.onUpload = () => uploadIndex++ === choice % 3 && handleUpload();
  await device.syncNow();
  device.onUpload = null;
}

export const CLOUD_ACTIONS = {
  syncDevice: device => device.syncNow(),

  failUpload: (device, choice) =>
    syncWithUploadHandler(device, choice, () =>
      Promise.reject(new CloudSyncError('failed')),
    ),

  saveDuringUpload: (device, choice, model) =>
    syncWithUploadHandler(device, choice, () =>
      USER_ACTIONS.saveEditor(device, choice, model),
    ),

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
