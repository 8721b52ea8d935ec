import {NativeModules} from 'react-native';

import {serializeCloudFile} from '../../../logic/sync/cloudFileContent';
import {createTestStores} from '../../factories/createTestStores';
import {BLESSING} from '../../factories/syncRecords';

const TABLET_FILE_NAME = 'tablet-0-1.json';

// The library looks these modules up when it loads.
const cloudKit = (NativeModules.CloudStorageCloudKit = {});
const keyValueStore = (NativeModules.CloudStorageKVStore = {});
const cloudDiscovery = (NativeModules.CloudDiscovery = {});
const {
  createCloudSync,
} = require('../../../services/cloudSync/createCloudSync');

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(cloudKit, {
    isCloudAvailable: jest.fn(async () => true),
    createDirectory: jest.fn(),
    listFiles: jest.fn(async () => []),
    readFile: jest.fn(async () => serializeCloudFile([BLESSING])),
    createFile: jest.fn(),
    deleteFile: jest.fn(),
    fileExists: jest.fn(async () => false),
  });
  Object.assign(keyValueStore, {
    kvGetAllItems: jest.fn(async () => []),
    kvSetItem: jest.fn(),
    onKVStoreChangedExternally: jest.fn(() => ({remove: jest.fn()})),
  });
  Object.assign(cloudDiscovery, {
    getAccountId: jest.fn(async () => 'account-1'),
    isQuotaExceeded: jest.fn(async () => false),
    downloadFiles: jest.fn(async () => []),
  });
});

async function runSync(records) {
  const {recordStore, syncStore} = await createTestStores({
    installationId: 'phone',
    records,
    cloudSync: createCloudSync(),
  });
  await syncStore.syncNow();
  return {recordStore, ...syncStore.getState()};
}

it('writes a bucket to the hidden part of the container', async () => {
  await runSync([BLESSING]);

  expect(cloudKit.createFile.mock.calls).toEqual([
    [
      expect.stringMatching(/^sync\/phone-\d+-1\.json$/),
      serializeCloudFile([BLESSING]),
      'app_data',
      true,
    ],
  ]);
});

it('announces the revision in the key-value store', async () => {
  await runSync([BLESSING]);

  expect(keyValueStore.kvSetItem.mock.calls).toEqual([['revision-phone', '1']]);
});

it('calls the listener when another device changes the key-value store', () => {
  const listener = jest.fn();
  const unsubscribe = createCloudSync().subscribeToChanges(listener);
  const [emitChange] = keyValueStore.onKVStoreChangedExternally.mock.lastCall;

  emitChange({reason: 'server_change', changedKeys: ['revision-tablet']});
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('merges a file that only discovery lists', async () => {
  cloudDiscovery.downloadFiles.mockResolvedValue([TABLET_FILE_NAME]);

  const {recordStore} = await runSync();

  expect(recordStore.getRecord('blessing', 'rain')).toEqual(BLESSING);
});

it('treats a placeholder as a pending download', async () => {
  cloudKit.listFiles.mockResolvedValue([`.${TABLET_FILE_NAME}.icloud`]);
  cloudKit.readFile.mockRejectedValue({code: 'ERR_FILE_NOT_FOUND'});

  expect(await runSync()).toMatchObject({outcome: 'downloading'});
});

it('reports a file that cannot be decoded as corrupt', async () => {
  cloudKit.listFiles.mockResolvedValue([TABLET_FILE_NAME]);
  cloudKit.readFile.mockRejectedValue({code: 'ERR_READ_ERROR'});

  expect(await runSync()).toMatchObject({
    skippedFiles: [{skipReason: 'corrupt'}],
  });
});

it('ignores the deletion of a file that is already gone', async () => {
  cloudKit.deleteFile.mockRejectedValue({code: 'ERR_DELETE_ERROR'});

  await expect(
    createCloudSync().deleteFiles([{name: TABLET_FILE_NAME}]),
  ).resolves.toBeUndefined();
});

it('is signed out without an account', async () => {
  cloudDiscovery.getAccountId.mockResolvedValue(null);

  expect(await runSync()).toMatchObject({outcome: 'signedOut'});
});

it('is signed out when the container is unavailable', async () => {
  cloudDiscovery.downloadFiles.mockRejectedValue({
    code: 'ERR_ICLOUD_UNAVAILABLE',
  });

  expect(await runSync()).toMatchObject({outcome: 'signedOut'});
});

it('reports a full account', async () => {
  cloudDiscovery.isQuotaExceeded.mockResolvedValue(true);

  expect(await runSync()).toMatchObject({outcome: 'cloudFull'});
});

it('writes no new revision to a full account', async () => {
  cloudDiscovery.isQuotaExceeded.mockResolvedValue(true);

  await runSync([BLESSING]);

  expect(cloudKit.createFile).not.toHaveBeenCalled();
});

it('fails after 30 seconds when a call hangs', async () => {
  cloudDiscovery.downloadFiles.mockReturnValue(new Promise(() => {}));

  const result = runSync();
  await jest.advanceTimersByTimeAsync(30000);

  expect(await result).toMatchObject({outcome: 'failed'});
});
