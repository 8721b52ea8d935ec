import {
  purgeDeletedItems,
  readDeletedItems,
} from '../../../data/stores/deletionActions';
import {createKeepCurrentEdits} from '../../../logic/records/conflicts';
import {createDeletionEdit} from '../../../logic/records/deletionEdits';
import {
  createSyncDevice,
  createSyncedDevices,
  getCloudText,
  syncDevices,
} from '../../factories/createSyncDevice';
import {createEntryEdit} from '../../factories/recordEdits';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
});

async function purgeAllItems(device) {
  await purgeDeletedItems(device, await readDeletedItems(device));
}

describe('a phone restored from an old backup', () => {
  async function restoreAndSync(records, account) {
    const newPhone = await createSyncDevice({
      installationId: 'new',
      records,
      account,
    });
    await newPhone.syncNow();
    return newPhone;
  }

  it('does not bring back purged text that two devices had written', async () => {
    const {phone, tablet, account} = await createSyncedDevices();
    const backupRecords = await phone.writeEdits(createEntryEdit('Morning'));
    const [entry] = await tablet.writeEdits(createEntryEdit('Morning'));
    await syncDevices(phone, tablet);
    await tablet.writeEdits(createDeletionEdit(entry));
    await purgeAllItems(tablet);
    await syncDevices(phone, tablet);

    await restoreAndSync(backupRecords, account);

    expect(getCloudText(account)).not.toContain('Morning');
  });

  it('does not bring back a draft of a purged conflict copy', async () => {
    const {phone, tablet, account} = await createSyncedDevices();
    const backupRecords = await phone.writeEdits(createEntryEdit('Morning'));
    await phone.writeEdits(createEntryEdit('Morning prayer'));
    jest.advanceTimersByTime(1000);
    await tablet.writeEdits(createEntryEdit('Evening'));
    await syncDevices(phone, tablet);
    const [conflictCopy] = await phone.readLiveRecords('conflictCopy');
    await phone.writeEdits(...createKeepCurrentEdits({conflictCopy}));
    await purgeAllItems(phone);
    await syncDevices(phone, tablet);

    await restoreAndSync(backupRecords, account);

    expect(getCloudText(account)).not.toContain('Morning');
  });

  it('keeps text that never reached the device that purged', async () => {
    const {phone, tablet, account} = await createSyncedDevices();
    const backupRecords = await phone.writeEdits(createEntryEdit('Morning'));
    const [entry] = await tablet.writeEdits(createEntryEdit('Evening'));
    await tablet.writeEdits(createDeletionEdit(entry));
    await purgeAllItems(tablet);
    await tablet.syncNow();

    const newPhone = await restoreAndSync(backupRecords, account);

    expect(await newPhone.readLiveRecords('conflictCopy')).toMatchObject([
      {recordFields: {body: 'Morning'}},
    ]);
  });
});
