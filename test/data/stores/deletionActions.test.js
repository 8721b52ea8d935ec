import {
  eraseAllData,
  purgeDeletedItems,
  purgeExpiredTombstones,
  readDeletedItems,
  restoreDeletedItem,
} from '../../../data/stores/deletionActions';
import {deletePerson} from '../../../data/stores/personActions';
import {deleteRequest} from '../../../data/stores/prayerRequestActions';
import {createConflictCopy} from '../../../logic/records/conflictCopies';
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
  createEntryEdit,
} from '../../factories/recordEdits';
import {BLESSING, PERSON, REQUEST} from '../../factories/syncRecords';

const RECORDS = [BLESSING, PERSON, REQUEST];

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
});

function getStorageText(device) {
  return JSON.stringify(device.storage.records.getSnapshot());
}

function purgeOnDate(device, localDate) {
  jest.setSystemTime(new Date(`${localDate}T23:00:00`));
  device.clockStore.getState().updateClock();
  return purgeExpiredTombstones(device);
}

describe('deleted items', () => {
  it('restores a person with the requests and answers that were deleted with them', async () => {
    const phone = await createSyncDevice({records: RECORDS});
    await phone.writeEdits(createAnswerEdit('job', 'Hired'));
    await deletePerson(phone, {id: 'ann', requestIds: ['job']});
    const [deletedItem] = await readDeletedItems(phone);

    const restoredRecords = await restoreDeletedItem(phone, deletedItem);

    expect(restoredRecords).toMatchObject([
      {name: 'Ann', deletedAt: null, createdAt: PERSON.createdAt},
      {text: 'A new job', deletedAt: null},
      {answerText: 'Hired', deletedAt: null},
    ]);
  });

  it('lists separately a request that was deleted before its person', async () => {
    const phone = await createSyncDevice({records: RECORDS});
    await phone.writeEdits(createDeletionEdit(REQUEST));
    jest.advanceTimersByTime(1000);
    await deletePerson(phone, {id: 'ann', requestIds: []});

    expect(await readDeletedItems(phone)).toMatchObject([
      {key: 'person:ann'},
      {key: 'prayerRequest:job'},
    ]);
  });

  it('removes purged text from both devices and the cloud', async () => {
    const {phone, tablet, account} = await createSyncedDevices(RECORDS);
    await phone.writeEdits(createDeletionEdit(BLESSING));
    await syncDevices(phone, tablet);

    await purgeDeletedItems(phone, await readDeletedItems(phone));
    await syncDevices(phone, tablet);

    expect(
      getStorageText(phone) + getStorageText(tablet) + getCloudText(account),
    ).not.toContain('Rain at last');
  });

  it('lists an answer that was deleted with a request without text', async () => {
    const phone = await createSyncDevice({records: [{...REQUEST, text: ''}]});
    await phone.writeEdits(createAnswerEdit('job', 'Hired'));

    await deleteRequest(phone, 'job');

    expect(await readDeletedItems(phone)).toHaveLength(1);
  });

  it('restores the listed text of an item that was purged meanwhile', async () => {
    const phone = await createSyncDevice({records: [PERSON]});
    await phone.writeEdits(createDeletionEdit(PERSON));
    const [deletedItem] = await readDeletedItems(phone);
    await purgeDeletedItems(phone, [deletedItem]);

    await restoreDeletedItem(phone, deletedItem);

    expect(await phone.readLiveRecords('person')).toMatchObject([
      {name: 'Ann'},
    ]);
  });

  it.each([
    ['Rain at last', false],
    ['Snow at last', true],
  ])(
    'after a purge of "Rain at last" keeps its conflict copy "%s": %s',
    async (text, isKept) => {
      const conflictCopy = createConflictCopy({
        ...BLESSING,
        text,
        updatedBy: 'tablet',
      });
      const phone = await createSyncDevice({records: [BLESSING, conflictCopy]});
      await phone.writeEdits(createDeletionEdit(BLESSING));

      await purgeDeletedItems(phone, await readDeletedItems(phone));

      expect(getStorageText(phone).includes(text)).toBe(isKept);
    },
  );
});

describe('purgeExpiredTombstones', () => {
  it.each([
    ['2027-02-07', true],
    ['2027-02-08', false],
  ])(
    'on %s keeps text that was deleted on January 8: %s',
    async (localDate, isKept) => {
      const phone = await createSyncDevice({records: RECORDS});
      await phone.writeEdits(createDeletionEdit(BLESSING));

      await purgeOnDate(phone, localDate);

      expect(getStorageText(phone).includes('Rain at last')).toBe(isKept);
    },
  );

  it('keeps the name of a deleted person who has a live request', async () => {
    const phone = await createSyncDevice({records: RECORDS});
    await phone.writeEdits(createDeletionEdit(PERSON));

    await purgeOnDate(phone, '2027-06-01');

    expect(getStorageText(phone)).toContain('Ann');
  });
});

describe('eraseAllData', () => {
  it('erases a synced device', async () => {
    const {phone, tablet} = await createSyncedDevices(RECORDS);

    await eraseAllData(phone);
    await syncDevices(phone, tablet);

    expect(getStorageText(phone) + getStorageText(tablet)).not.toMatch(
      /Rain|Ann|new job/,
    );
  });

  it('leaves no text in the files of a device that never syncs again', async () => {
    const {phone, tablet, account} = await createSyncedDevices(RECORDS);
    await tablet.writeEdits(createBlessingEdit('bread', 'Fresh bread'));
    await tablet.syncNow();

    await eraseAllData(phone);

    expect(getCloudText(account)).not.toMatch(/Rain|Ann|new job|Fresh/);
  });

  it('deletes another installation’s corrupt file', async () => {
    const phone = await createSyncDevice();
    phone.account.files.set('retired-3-7.json', '{"records":[{"text":"Snow');

    await eraseAllData(phone);

    expect(getCloudText(phone.account)).not.toContain('Snow');
  });

  it('erases the other copies of a record that is unreadable here', async () => {
    const {phone, tablet, account} = await createSyncedDevices(RECORDS);
    await phone.storage.records.setItem('blessing:rain', '{"text":"Rai');

    await eraseAllData(phone);
    await syncDevices(phone, tablet);

    expect(
      getStorageText(phone) + getStorageText(tablet) + getCloudText(account),
    ).not.toContain('Rai');
  });

  it('lets an imported entry return although its date was written again', async () => {
    const phone = await createSyncDevice();
    const exportedRecords = await phone.writeEdits(createEntryEdit('Morning'));
    await eraseAllData(phone);
    await phone.writeEdits(createEntryEdit('Starting over'));

    await phone.recordStore.importRecords(exportedRecords);

    expect(await phone.readLiveRecords('conflictCopy')).toMatchObject([
      {recordFields: {body: 'Morning'}},
    ]);
  });

  it('reaches the cloud after a relaunch when it was done offline', async () => {
    const {phone, account} = await createSyncedDevices(RECORDS);
    phone.cloudSync.conditions.errorCode = 'offline';
    await eraseAllData(phone);
    const relaunchedPhone = await createSyncDevice({
      account,
      storage: phone.storage,
    });

    await relaunchedPhone.syncNow();

    expect(getCloudText(account)).not.toContain('Rain');
  });

  it('removes unreadable values', async () => {
    const phone = await createSyncDevice({account: null});
    await phone.storage.records.setItem('blessing:snow', '{"text":"Snow');

    await eraseAllData(phone);

    expect(getStorageText(phone)).not.toContain('Snow');
  });

  it('lets an imported backup return on every device and stay', async () => {
    const {phone, tablet} = await createSyncedDevices(RECORDS);
    await eraseAllData(phone);
    await syncDevices(phone, tablet);

    await phone.recordStore.importRecords(RECORDS);
    await syncDevices(phone, tablet);

    expect(await tablet.recordStore.readAllRecords()).toMatchObject([
      {text: 'Rain at last', deletedAt: null},
      {name: 'Ann', deletedAt: null},
      {text: 'A new job', deletedAt: null},
    ]);
  });
});
