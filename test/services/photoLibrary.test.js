import {CameraRoll} from '@react-native-camera-roll/camera-roll';

import {createPhotoLibrary} from '../../services/photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

it('saves without an album, which add-only access requires', async () => {
  expect(await createPhotoLibrary().saveImage('/tmp/card.png')).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('/tmp/card.png', {
    type: 'photo',
  });
});

it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'reports %s as denied',
  async code => {
    CameraRoll.saveAsset.mockRejectedValueOnce({code});

    expect(await createPhotoLibrary().saveImage('/tmp/card.png')).toBe(
      'denied',
    );
  },
);

it('rejects when the image cannot be saved', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce({code: 'E_UNABLE_TO_SAVE'});

  await expect(createPhotoLibrary().saveImage('/tmp/card.png')).rejects.toEqual(
    {code: 'E_UNABLE_TO_SAVE'},
  );
});
