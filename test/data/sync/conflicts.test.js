import {readDeletedItems} from '../../../data/stores/deletionActions';
import {
  createKeepBothEdits,
  createKeepCurrentEdits,
  createKeepOtherEdits,
  getKeepBothMode,
} from '../../../logic/records/conflicts';
import {createDeletionEdit} from '../../../logic/records/deletionEdits';
import {
  createSyncDevice,
  createSyncedDevices,
  syncDevices,
} from '../../factories/createSyncDevice';
import {
  createAnswerEdit,
  createBlessingEdit,
  createEntryEdit,
} from '../../factories/recordEdits';
import {BLESSING, PERSON, REQUEST} from '../../factories/syncRecords';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
});

async function createConflict(
  losingEdit = createEntryEdit('Morning'),
  winningEdit = createEntryEdit('Evening'),
) {
  const {phone, tablet} = await createSyncedDevices([
    BLESSING,
    PERSON,
    REQUEST,
  ]);
  await phone.writeEdits(losingEdit);
  jest.advanceTimersByTime(1000);
  await tablet.writeEdits(winningEdit);
  await syncDevices(phone, tablet);

  const [conflictCopy] = await phone.readLiveRecords('conflictCopy');
  const [currentRecord = null] = await phone.readLiveRecords(losingEdit.type);
  return {phone, tablet, conflict: {conflictCopy, currentRecord}};
}

it('gives each device one copy of the text that lost', async () => {
  const {tablet, conflict} = await createConflict();

  expect(conflict.conflictCopy.recordFields.body).toBe('Morning');
  expect(await tablet.readLiveRecords('conflictCopy')).toEqual([
    conflict.conflictCopy,
  ]);
});

it('uploads a copy in the same file as the version that replaces it', async () => {
  const {phone, tablet} = await createSyncedDevices();
  await phone.writeEdits(createEntryEdit('Morning'));
  await tablet.writeEdits(createEntryEdit('Evening'));
  await tablet.syncNow();

  await phone.syncNow();

  expect(phone.getRequests('write')).toHaveLength(1);
});

it('keeps a conflict resolved when a new device reads the losing version', async () => {
  const {phone, tablet, account} = await createSyncedDevices();
  await phone.writeEdits(createEntryEdit('Morning'));
  await phone.syncNow();
  await tablet.writeEdits(createEntryEdit('Evening'));
  await tablet.syncNow();
  const [conflictCopy] = await tablet.readLiveRecords('conflictCopy');
  await tablet.writeEdits(...createKeepCurrentEdits({conflictCopy}));
  const newPhone = await createSyncDevice({installationId: 'new', account});

  await syncDevices(tablet, newPhone);

  expect(await newPhone.readLiveRecords('conflictCopy')).toEqual([]);
});

describe.each([
  ['Keep this', createKeepCurrentEdits, 'Evening', ['Morning']],
  ['Keep the other', createKeepOtherEdits, 'Morning', ['Evening']],
  ['Keep both', createKeepBothEdits, 'Evening\n\nMorning', []],
])('%s', (_, createEdits, expectedBody, expectedDeletedBodies) => {
  it('resolves the conflict on the other device', async () => {
    const {phone, tablet, conflict} = await createConflict();

    await phone.writeEdits(...createEdits(conflict));
    await syncDevices(phone, tablet);

    expect(await tablet.readLiveRecords('journalEntry')).toMatchObject([
      {body: expectedBody},
    ]);
    expect(await tablet.readLiveRecords('conflictCopy')).toEqual([]);
  });

  it('leaves the text that was not kept restorable', async () => {
    const {phone, conflict} = await createConflict();

    await phone.writeEdits(...createEdits(conflict));

    const deletedItems = await readDeletedItems(phone);
    expect(deletedItems.map(item => item.record.recordFields.body)).toEqual(
      expectedDeletedBodies,
    );
  });
});

it('keeps both versions of a blessing as two blessings', async () => {
  const {phone, conflict} = await createConflict(
    createBlessingEdit('rain', 'Drizzle'),
    createBlessingEdit('rain', 'Storm'),
  );

  await phone.writeEdits(...createKeepBothEdits(conflict));

  const blessings = await phone.readLiveRecords('blessing');
  expect(blessings.map(blessing => blessing.text).sort()).toEqual([
    'Drizzle',
    'Storm',
  ]);
});

it('revives a deleted record with the edit that lost to the deletion', async () => {
  const {phone, conflict} = await createConflict(
    createBlessingEdit('rain', 'Drizzle'),
    createDeletionEdit(BLESSING),
  );

  await phone.writeEdits(...createKeepOtherEdits(conflict));

  expect(await phone.readLiveRecords('blessing')).toMatchObject([
    {id: 'rain', text: 'Drizzle'},
  ]);
});

it('does not join answers that together exceed the limit', async () => {
  const {conflict} = await createConflict(
    createAnswerEdit('job', 'a'.repeat(500)),
    createAnswerEdit('job', 'b'.repeat(499)),
  );

  expect(getKeepBothMode(conflict)).toBe('tooLong');
});
