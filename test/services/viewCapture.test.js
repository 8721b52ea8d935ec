import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {createViewCapture} from '../../services/viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW = {};
const PIXEL_SIZE = {width: 1080, height: 1350};

it.each([
  ['ios', 2, {width: 540, height: 675}],
  ['ios', 3, {width: 360, height: 450}],
  ['android', 2.625, {width: 1080, height: 1350}],
])(
  'on %s at pixel ratio %d, asks the library for %j',
  async (platform, pixelRatio, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    await createViewCapture().captureView(VIEW, PIXEL_SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
      format: 'png',
      result: 'tmpfile',
      ...expectedSize,
    });
  },
);

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValueOnce(new Error('Failed to snapshot view'));

  await expect(
    createViewCapture().captureView(VIEW, PIXEL_SIZE),
  ).rejects.toThrow('Failed to snapshot view');
});
