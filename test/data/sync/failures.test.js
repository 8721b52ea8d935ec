import {createFakeCloudAccount} from '../../../dev/fakes/createFakeCloudSync';
import {
  createSyncDevice,
  createSyncedDevices,
  getCloudText,
} from '../../factories/createSyncDevice';
import {
  createBlessingEdit,
  createBlessingEdits,
} from '../../factories/recordEdits';
import {BLESSING} from '../../factories/syncRecords';

it('makes no request while signed out', async () => {
  const phone = await createSyncDevice({account: null, records: [BLESSING]});

  await phone.syncNow();

  expect(phone.getStatus()).toBe('signedOut');
  expect(phone.cloudSync.requests).toEqual([]);
});

it.each(['offline', 'cloudFull', 'failed'])(
  'reports the error code %s',
  async errorCode => {
    const phone = await createSyncDevice();
    phone.cloudSync.conditions.errorCode = errorCode;

    await phone.syncNow();

    expect(phone.getStatus()).toBe(errorCode);
  },
);

it('sends an edit whose upload failed in the next sync', async () => {
  const {phone, account} = await createSyncedDevices([BLESSING]);
  await phone.writeEdits(createBlessingEdit('rain', 'More rain'));
  jest
    .spyOn(phone.cloudSync, 'pushRecords')
    .mockRejectedValueOnce(new Error('timeout'));
  await phone.syncNow();

  await phone.syncNow();

  expect(getCloudText(account)).toContain('More rain');
});

it('is not up to date while a listed file is still downloading', async () => {
  const {account} = await createSyncedDevices([BLESSING]);
  const newPhone = await createSyncDevice({installationId: 'new', account});
  newPhone.cloudSync.conditions.areDownloadsPending = true;

  await newPhone.syncNow();

  expect(newPhone.getStatus()).toBe('downloading');
});

it.each([
  ['downloaded', false],
  ['still downloading', true],
])(
  'keeps the cloud copy of a record that is unreadable here while it is %s',
  async (_, areDownloadsPending) => {
    const phone = await createSyncDevice({records: [BLESSING]});
    await phone.syncNow();
    await phone.storage.records.setItem('blessing:rain', '{"text":"Rai');
    await phone.writeEdits(...createBlessingEdits(200));
    phone.cloudSync.conditions.areDownloadsPending = areDownloadsPending;

    await phone.syncNow();

    expect(getCloudText(phone.account)).toContain('Rain at last');
  },
);

describe('another installation’s bad file', () => {
  const name = 'retired-3-7.json';

  it.each([
    ['{"formatVersion":1,"rec', 'corrupt'],
    ['null', 'corrupt'],
    ['{"formatVersion":1,"records":[{"type":"blessing"}]}', 'corrupt'],
    ['{"formatVersion":2}', 'newerFormat'],
  ])('with content %s is reported as %s', async (content, skipReason) => {
    const phone = await createSyncDevice();
    phone.account.files.set(name, content);

    await phone.syncNow();

    expect(phone.syncStore.getState().skippedFiles).toEqual([
      {name, skipReason},
    ]);
  });

  it('does not stop the other files from merging', async () => {
    const {phone, tablet, account} = await createSyncedDevices();
    account.files.set(name, '');
    await tablet.writeEdits(createBlessingEdit('bread'));
    await tablet.syncNow();

    await phone.syncNow();

    expect(await phone.readLiveRecords('blessing')).toHaveLength(1);
  });

  it('is downloaded once', async () => {
    const phone = await createSyncDevice();
    phone.account.files.set(name, '');

    await phone.syncNow();
    await phone.syncNow();

    expect(phone.getRequests('read')).toHaveLength(1);
  });
});

describe('after a change of account', () => {
  async function changeAccount() {
    const {phone} = await createSyncedDevices([BLESSING]);
    const newAccount = createFakeCloudAccount('naomi@example.com');
    phone.cloudSync.conditions.account = newAccount;
    await phone.syncNow();
    return {phone, newAccount};
  }

  it('makes no request before the user accepts it', async () => {
    const {phone} = await changeAccount();

    expect(phone.getStatus()).toBe('accountChanged');
    expect(phone.cloudSync.requests).toEqual([]);
  });

  it('uploads everything once the user accepts it', async () => {
    const {phone, newAccount} = await changeAccount();

    await phone.syncStore.acceptAccount();

    expect(getCloudText(newAccount)).toContain('Rain at last');
  });

  it('uploads the edits made meanwhile on a return to the first account', async () => {
    const {phone} = await changeAccount();
    await phone.writeEdits(createBlessingEdit('rain', 'More rain'));
    await phone.syncStore.acceptAccount();
    phone.cloudSync.conditions.account = phone.account;
    await phone.syncNow();

    await phone.syncStore.acceptAccount();

    expect(getCloudText(phone.account)).toContain('More rain');
  });
});

describe('switching sync off', () => {
  it.each([
    ['a relaunch', 'phone'],
    ['a restore from backup', 'new-phone'],
  ])('lasts over %s', async (_, installationId) => {
    const {phone, account} = await createSyncedDevices();
    await phone.syncStore.setSyncEnabled(false);
    const device = await createSyncDevice({
      installationId,
      account,
      storage: phone.storage,
    });

    await device.syncNow();

    expect(device.getStatus()).toBe('off');
    expect(device.cloudSync.requests).toEqual([]);
  });

  it('stops a running sync before its next upload', async () => {
    const phone = await createSyncDevice();
    await phone.writeEdits(...createBlessingEdits(200));
    phone.cloudSync.conditions.onRequest = operation =>
      operation === 'write' && phone.syncStore.setSyncEnabled(false);

    await phone.syncNow();

    expect(phone.getRequests('write')).toHaveLength(1);
  });
});
