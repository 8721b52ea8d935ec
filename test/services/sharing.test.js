import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import {createSharing} from '../../services/sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const FILE = {
  uri: 'file:///external/1.png',
  fileName: 'My card.png',
  mimeType: 'image/png',
};

beforeEach(() => {
  jest.clearAllMocks();
  Share.open.mockResolvedValue({success: true});
});

it('shares a copy of the file from the internal cache', async () => {
  await createSharing().shareFile(FILE);

  expect(RNFS.copyFile).toHaveBeenCalledWith(
    FILE.uri,
    '/cache/share/My card.png',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/My%20card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('deletes the copy that the previous share left', async () => {
  RNFS.exists.mockResolvedValueOnce(true);

  await createSharing().shareFile(FILE);

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/share');
});

it('removes the shared copies on request', async () => {
  RNFS.exists.mockResolvedValueOnce(true);

  await createSharing().removeSharedFiles();

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/share');
});

it('shares text as the message', async () => {
  await createSharing().shareText('Jesus wept.');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Jesus wept.',
    failOnCancel: false,
  });
});

it.each([
  [{success: true}, 'shared'],
  [{success: false, dismissedAction: true}, 'cancelled'],
])('reports the result %j as %s', async (result, expected) => {
  Share.open.mockResolvedValue(result);

  expect(await createSharing().shareFile(FILE)).toBe(expected);
});

it('reports a cancelled Save to Files as cancelled', async () => {
  Share.open.mockRejectedValue({code: 'CANCELLED'});

  expect(await createSharing().shareFile(FILE)).toBe('cancelled');
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(createSharing().shareFile(FILE)).rejects.toThrow(
    'activityError',
  );
});
