import {serializeCloudFile} from '../logic/sync/cloudFileContent';
import {formatFileName} from '../logic/sync/cloudFileNames';
import {
  createFakeCloudAccount,
  createFakeCloudSync,
} from './fakes/createFakeCloudSync';
import {
  createConflictingRecords,
  createDeletedRecords,
  createInitialRecords,
  createLaterRecords,
} from './sampleData/createSampleCloudRecords';

const SLOW_REQUEST_MS = 4000;

function createAccountWithFiles(contents) {
  const account = createFakeCloudAccount();
  contents.forEach((content, index) => {
    const file = {installationId: `other-${index}`, bucket: 0, revision: 1};
    account.files.set(formatFileName(file), content);
  });
  return account;
}

/** Connecting a second time picks another account. */
function createDriveCloudSync() {
  const cloudSync = createFakeCloudSync({
    provider: 'googleDrive',
    selectedAccount: createFakeCloudAccount(),
  });
  return {
    ...cloudSync,
    async connectAccount() {
      await cloudSync.connectAccount();
      cloudSync.conditions.selectedAccount =
        createFakeCloudAccount('naomi@example.com');
    },
  };
}

function createSignedInCloudSync({contents = [], ...conditions} = {}) {
  return createFakeCloudSync({
    account: createAccountWithFiles(contents),
    ...conditions,
  });
}

/** Another device uploads its changes after the first pull. */
function createChangingCloudSync() {
  const initialContents = createInitialRecords().map(record =>
    serializeCloudFile([record]),
  );
  const cloudSync = createSignedInCloudSync({contents: initialContents});
  return {
    ...cloudSync,
    async pullRecords(options) {
      const result = await cloudSync.pullRecords(options);
      cloudSync.conditions.account.files.set(
        formatFileName({installationId: 'phone', bucket: 0, revision: 1}),
        serializeCloudFile(createLaterRecords()),
      );
      return result;
    },
  };
}

/** `scenarioName` is the preview's `cloud` query parameter. Without it, the cloud is signed out. */
export function createPreviewCloudSync(scenarioName) {
  switch (scenarioName) {
    case 'signed-in':
      return createSignedInCloudSync();
    case 'slow':
      return createSignedInCloudSync({delayMs: SLOW_REQUEST_MS});
    case 'checking':
      return {
        ...createSignedInCloudSync(),
        getStatus: () => new Promise(() => {}),
      };
    case 'downloading':
      return createSignedInCloudSync({
        contents: [serializeCloudFile([])],
        areDownloadsPending: true,
      });
    case 'failing':
      return createSignedInCloudSync({errorCode: 'failed'});
    case 'offline':
      return createSignedInCloudSync({errorCode: 'offline'});
    case 'full':
      return createSignedInCloudSync({errorCode: 'cloudFull'});
    case 'conflicts':
      return createSignedInCloudSync({
        contents: createConflictingRecords().map(serializeCloudFile),
      });
    case 'changing':
      return createChangingCloudSync();
    case 'deleted':
      return createSignedInCloudSync({
        contents: [serializeCloudFile(createDeletedRecords())],
      });
    case 'damaged':
      return createSignedInCloudSync({
        contents: ['{"form', '{"formatVersion":99}'],
      });
    case 'drive':
      return createDriveCloudSync();
    default:
      return createFakeCloudSync();
  }
}
