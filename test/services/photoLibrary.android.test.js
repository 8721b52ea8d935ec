import {PermissionsAndroid, Platform} from 'react-native';

import {createPhotoLibrary} from '../../services/photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

it.each([
  [28, 'granted', 'saved'],
  [28, 'denied', 'denied'],
  [28, 'never_ask_again', 'denied'],
  [29, 'denied', 'saved'],
])(
  'on API level %i with the storage permission %s, reports %s',
  async (apiLevel, permission, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permission);

    expect(await createPhotoLibrary().saveImage('file:///cache/card.png')).toBe(
      expected,
    );
  },
);
