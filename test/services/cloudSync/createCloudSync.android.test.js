import {GoogleSignin} from '@react-native-google-signin/google-signin';

import {serializeCloudFile} from '../../../logic/sync/cloudFileContent';
import {createCloudSync} from '../../../services/cloudSync/createCloudSync';
import {createTestStores} from '../../factories/createTestStores';
import {createBlessingEdit} from '../../factories/recordEdits';
import {BLESSING} from '../../factories/syncRecords';
import {createFakeDriveApi} from '../../fakes/createFakeDriveApi';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {},
}));

const USER_DATA = {
  user: {id: '1078', email: 'ruth@example.com'},
  scopes: ['https://www.googleapis.com/auth/drive.appdata'],
};

let driveApi;

beforeEach(() => {
  // The library never clears the timer of a request.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  driveApi = createFakeDriveApi();
  global.fetch = driveApi.fetch;

  let tokenNumber = 1;
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    hasPreviousSignIn: jest.fn(() => true),
    signIn: jest.fn(async () => ({type: 'success', data: USER_DATA})),
    signInSilently: jest.fn(async () => ({type: 'success', data: USER_DATA})),
    signOut: jest.fn(async () => null),
    getTokens: jest.fn(async () => ({accessToken: `token-${tokenNumber}`})),
    clearCachedAccessToken: jest.fn(async () => tokenNumber++),
  });
});

function createDevice(installationId = 'phone', records = [BLESSING]) {
  return createTestStores({
    installationId,
    records,
    cloudSync: createCloudSync(),
  });
}

async function runSync({syncStore}) {
  await syncStore.syncNow();
  return syncStore.getState().outcome;
}

describe('files', () => {
  it('carries text with emoji and the multipart boundary to another device', async () => {
    const text = 'Más 🙏\r\n--foo_bar_baz--\r\n\r\n"rain"';
    const tablet = await createDevice('tablet', []);

    await runSync(await createDevice('phone', [{...BLESSING, text}]));
    await runSync(tablet);

    expect(tablet.recordStore.getRecord('blessing', 'rain').text).toBe(text);
  });

  it('deletes the previous revision after an upload', async () => {
    const phone = await createDevice();
    await runSync(phone);

    await phone.recordStore.writeRecords([
      createBlessingEdit('rain', 'More rain'),
    ]);
    await runSync(phone);

    expect(driveApi.getFiles()).toMatchObject([
      {content: expect.stringContaining('More rain')},
    ]);
  });

  it('makes one request when nothing changed', async () => {
    const phone = await createDevice();
    await runSync(phone);
    driveApi.requests.length = 0;

    await runSync(phone);

    expect(driveApi.requests).toHaveLength(1);
  });

  it('reads every page of a listing', async () => {
    const ids = Array.from({length: 101}, (_, index) => `other${index}`);
    ids.forEach(id =>
      driveApi.addFile(
        `${id}-0-1.json`,
        serializeCloudFile([{...BLESSING, id}]),
      ),
    );
    const phone = await createDevice('phone', []);

    await runSync(phone);

    expect(await phone.recordStore.listRecordIds('blessing')).toHaveLength(101);
  });

  it('ignores the deletion of a file that is already gone', async () => {
    await expect(
      createCloudSync().deleteFiles([{name: 'phone-0-1.json'}]),
    ).resolves.toBeUndefined();
  });
});

describe('failures', () => {
  it('refreshes the token after a 401', async () => {
    driveApi.conditions.validToken = 'token-2';

    expect(await runSync(await createDevice())).toBe('upToDate');
    expect(GoogleSignin.clearCachedAccessToken.mock.calls).toEqual([
      ['token-1'],
    ]);
  });

  it('refreshes the token after a 401 during a file lookup', async () => {
    driveApi.conditions.validToken = 'token-2';

    await createCloudSync().pushRecords([], {
      installationId: 'phone',
      bucket: 0,
      revision: 1,
    });

    expect(driveApi.getFiles()).toMatchObject([{name: 'phone-0-1.json'}]);
  });

  it('is signed out when the refreshed token is rejected too', async () => {
    driveApi.conditions.validToken = 'revoked';

    expect(await runSync(await createDevice())).toBe('signedOut');
  });

  it.each([
    ['POST', 403, 'storageQuotaExceeded', 'cloudFull'],
    ['GET', 403, 'insufficientPermissions', 'signedOut'],
    ['POST', 403, 'userRateLimitExceeded', 'failed'],
    ['GET', 429, 'rateLimitExceeded', 'failed'],
    ['GET', 500, 'backendError', 'failed'],
  ])(
    'reports %s with status %i and reason %s as %s',
    async (method, status, reason, expectedOutcome) => {
      driveApi.conditions.failure = {method, status, reason};

      expect(await runSync(await createDevice())).toBe(expectedOutcome);
    },
  );

  it('reports a listing without a connection as offline', async () => {
    driveApi.conditions.isOffline = true;

    expect(await runSync(await createDevice())).toBe('offline');
  });

  it('reports a file lookup without a connection as offline', async () => {
    driveApi.conditions.isOffline = true;

    await expect(
      createCloudSync().deleteFiles([{name: 'phone-0-1.json'}]),
    ).rejects.toMatchObject({code: 'offline'});
  });
});

describe('account', () => {
  it('does not contact Google before the user connects', async () => {
    GoogleSignin.hasPreviousSignIn.mockReturnValue(false);

    await runSync(await createDevice());

    expect(GoogleSignin.signInSilently).not.toHaveBeenCalled();
    expect(driveApi.requests).toEqual([]);
  });

  it('asks only for the app data scope', async () => {
    await createCloudSync().connectAccount();

    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      scopes: USER_DATA.scopes,
    });
    expect(GoogleSignin.signIn).toHaveBeenCalled();
  });

  it('does not treat a cancelled sign-in as an error', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    await expect(createCloudSync().connectAccount()).resolves.toBeUndefined();
  });

  it('is signed out when the user denied the scope', async () => {
    GoogleSignin.signInSilently.mockResolvedValue({
      type: 'success',
      data: {...USER_DATA, scopes: []},
    });

    expect(await createCloudSync().getStatus()).toEqual({account: null});
  });

  it('disconnects when the user refuses to renew a revoked consent', async () => {
    GoogleSignin.getTokens.mockRejectedValue(
      new Error(
        'Failed authentication recovery attempt, probably user-rejected.',
      ),
    );

    expect(await runSync(await createDevice())).toBe('signedOut');
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });
});
