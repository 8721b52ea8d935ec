import RNFS from 'react-native-fs';

import {createInstallation} from '../../services/installation';

jest.mock('react-native-fs', () => ({DocumentDirectoryPath: '/documents'}));

beforeEach(() => {
  const files = new Map();
  Object.assign(RNFS, {
    exists: async path => files.has(path),
    mkdir: jest.fn(),
    readFile: jest.fn(async path => files.get(path)),
    writeFile: async (path, content) => files.set(path, content),
  });
});

it('returns the same id after a relaunch', async () => {
  const installationId = await createInstallation().getInstallationId();

  expect(await createInstallation().getInstallationId()).toBe(installationId);
});

it('gives concurrent first calls the same id', async () => {
  const {getInstallationId} = createInstallation();

  const [firstId, secondId] = await Promise.all([
    getInstallationId(),
    getInstallationId(),
  ]);

  expect(firstId).toBe(secondId);
});

it('stores the id in a directory that iOS does not back up', async () => {
  await createInstallation().getInstallationId();

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/installation', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('rejects when the stored id cannot be read', async () => {
  await createInstallation().getInstallationId();
  RNFS.readFile.mockRejectedValue(new Error('EIO'));

  await expect(createInstallation().getInstallationId()).rejects.toThrow('EIO');
});
