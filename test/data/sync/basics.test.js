import {purgeExpiredTombstones} from '../../../data/stores/deletionActions';
import {prayForRequests} from '../../../data/stores/prayerActions';
import {createDeletionEdit} from '../../../logic/records/deletionEdits';
import {
  createSyncDevice,
  createSyncedDevices,
  getCloudText,
  syncDevices,
} from '../../factories/createSyncDevice';
import {
  createAnswerEdit,
  createBlessingEdit,
  createBlessingEdits,
  createEntryEdit,
} from '../../factories/recordEdits';
import {BLESSING, PERSON, REQUEST} from '../../factories/syncRecords';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
});

it('gives today’s entry to a device that has not written one', async () => {
  const {phone, tablet} = await createSyncedDevices();
  await phone.writeEdits(createEntryEdit('A quiet morning'));

  await syncDevices(tablet, phone);

  const expectedEntries = [{body: 'A quiet morning'}];
  expect(await tablet.readLiveRecords('journalEntry')).toMatchObject(
    expectedEntries,
  );
  expect(await phone.readLiveRecords('journalEntry')).toMatchObject(
    expectedEntries,
  );
});

it('keeps a request answered when a stale device prays for it', async () => {
  const {phone, tablet} = await createSyncedDevices([PERSON, REQUEST]);
  await phone.writeEdits(createAnswerEdit('job', 'Hired'));
  await prayForRequests(tablet, ['job']);

  await syncDevices(phone, tablet);

  expect(await tablet.readLiveRecords('prayerAnswer')).toMatchObject([
    {answerText: 'Hired'},
  ]);
});

it('keeps a record deleted when a device returns after 60 days', async () => {
  const {phone, tablet} = await createSyncedDevices([BLESSING]);
  await phone.writeEdits(createDeletionEdit(BLESSING));
  jest.setSystemTime(new Date('2027-03-09T07:05:00'));
  phone.clockStore.getState().updateClock();
  await purgeExpiredTombstones(phone);

  await syncDevices(tablet, phone);

  expect(await tablet.recordStore.readAllRecords()).toMatchObject([
    {id: 'rain', purgedAt: expect.any(String)},
  ]);
});

describe('after the cloud is emptied', () => {
  it('keeps the local data and uploads it again', async () => {
    const {phone, account} = await createSyncedDevices([BLESSING]);
    account.files.clear();

    await phone.syncNow();

    expect(await phone.readLiveRecords('blessing')).toEqual([BLESSING]);
    expect(getCloudText(account)).toContain('Rain at last');
  });

  it('does not reuse a file name that another device has merged', async () => {
    const {phone, tablet, account} = await createSyncedDevices([BLESSING]);
    account.files.clear();
    await phone.writeEdits(createBlessingEdit('rain', 'More rain'));

    await syncDevices(phone, tablet);

    expect(await tablet.readLiveRecords('blessing')).toMatchObject([
      {text: 'More rain'},
    ]);
  });
});

describe('traffic', () => {
  async function createDevicesWithFullBuckets() {
    const devices = await createSyncedDevices();
    await devices.phone.writeEdits(...createBlessingEdits(200));
    await syncDevices(devices.phone, devices.tablet);
    devices.phone.clearRequests();
    return devices;
  }

  it('uploads one bucket for one edit', async () => {
    const {phone} = await createDevicesWithFullBuckets();
    await phone.writeEdits(createEntryEdit('A quiet morning'));

    await phone.syncNow();

    expect(phone.getRequests('write')).toHaveLength(1);
  });

  it('keeps 16 files for each installation', async () => {
    const {phone, account} = await createDevicesWithFullBuckets();
    await phone.writeEdits(createEntryEdit('A quiet morning'));

    await phone.syncNow();

    expect(account.files.size).toBe(32);
  });

  it('only lists the files when nothing changed, also after a relaunch', async () => {
    const {phone, account} = await createDevicesWithFullBuckets();
    const relaunchedPhone = await createSyncDevice({
      account,
      storage: phone.storage,
    });

    await relaunchedPhone.syncNow();

    expect(relaunchedPhone.cloudSync.requests).toEqual([{operation: 'list'}]);
  });

  it('shares one sync between simultaneous calls', async () => {
    const {phone} = await createSyncedDevices();

    await Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow()]);

    expect(phone.getRequests('list')).toHaveLength(1);
  });
});

describe('with an edit during the upload', () => {
  async function editDuringUpload() {
    const phone = await createSyncDevice();
    await phone.writeEdits(createEntryEdit('First'));
    phone.cloudSync.conditions.onRequest = operation =>
      operation === 'write' && phone.writeEdits(createEntryEdit('Second'));
    await phone.syncNow();
    phone.cloudSync.conditions.onRequest = null;
    return phone;
  }

  it('reports changes waiting', async () => {
    const phone = await editDuringUpload();

    expect(phone.getStatus()).toBe('waiting');
  });

  it('uploads it in the next sync', async () => {
    const phone = await editDuringUpload();

    await phone.syncNow();

    expect(getCloudText(phone.account)).toContain('Second');
  });
});
