import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';

// Later versions add to the media store without a permission.
const LAST_API_LEVEL_WITH_STORAGE_PERMISSION = 28;

const IOS_DENIAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

function needsStoragePermission() {
  return (
    Platform.OS === 'android' &&
    Platform.Version <= LAST_API_LEVEL_WITH_STORAGE_PERMISSION
  );
}

async function requestStoragePermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

/** Resolves to `saved` or `denied`. On iOS the library asks for add-only access. */
async function saveImage(uri) {
  if (needsStoragePermission() && !(await requestStoragePermission())) {
    return 'denied';
  }
  try {
    await CameraRoll.saveAsset(uri, {type: 'photo'});
    return 'saved';
  } catch (error) {
    if (IOS_DENIAL_CODES.includes(error.code)) {
      return 'denied';
    }
    throw error;
  }
}

export function createPhotoLibrary() {
  return {saveImage};
}
