import {applyEdit} from '../../../logic/records/applyEdit';
import {createDeletionEdit} from '../../../logic/records/deletionEdits';
import {createRecord} from '../../factories/createRecord';
import {
  createEntryEdit,
  createEntryFields,
  ENTRY_DATE,
} from '../../factories/recordEdits';

const MORNING = '2027-01-08T08:00:00.000Z';
const NOON = '2027-01-08T12:00:00.000Z';
const EVENING = '2027-01-08T20:00:00.000Z';
const AUTHOR = {installationId: 'phone', now: Date.parse(EVENING)};
const PURGE_EDIT = {type: 'journalEntry', id: ENTRY_DATE, isPurged: true};

function createEntry(text, metadata) {
  return createRecord('journalEntry', ENTRY_DATE, {
    ...createEntryFields(text),
    updatedBy: 'tablet',
    updatedAt: MORNING,
    ...metadata,
  });
}

it('extends the version vector of the stored record', () => {
  const {record} = applyEdit(
    createEntry('Old'),
    createEntryEdit('New'),
    AUTHOR,
  );

  expect(record.versionVector).toEqual({tablet: MORNING, phone: EVENING});
});

it('makes an edit newer than a version from a clock that is ahead', () => {
  const storedRecord = createEntry('Old', {
    updatedAt: '2027-01-10T08:00:00.000Z',
  });

  const {record} = applyEdit(storedRecord, createEntryEdit('New'), AUTHOR);

  expect(record.updatedAt).toBe('2027-01-10T08:00:00.001Z');
});

it('keeps unknown fields', () => {
  const {record} = applyEdit(
    createEntry('Old', {mood: 'calm'}),
    createEntryEdit('New'),
    AUTHOR,
  );

  expect(record.mood).toBe('calm');
});

it('writes nothing for the deletion of an absent record', () => {
  expect(
    applyEdit(null, createDeletionEdit({type: 'blessing', id: 'rain'}), AUTHOR),
  ).toEqual({});
});

describe('with an open editor', () => {
  const baseRecord = createEntry('Opened');
  const edit = {...createEntryEdit('Typed'), baseRecord};

  it.each(['tablet', 'phone'])(
    'keeps text that %s wrote in the meantime as a conflict copy',
    updatedBy => {
      const storedRecord = createEntry('Unseen', {updatedAt: NOON, updatedBy});

      const {conflictCopy} = applyEdit(storedRecord, edit, AUTHOR);

      expect(conflictCopy).toMatchObject({
        deletedAt: null,
        recordFields: {body: 'Unseen'},
      });
    },
  );

  it('extends the vector of the version that the editor opened', () => {
    const {record} = applyEdit(
      createEntry('Unseen', {updatedAt: NOON}),
      edit,
      AUTHOR,
    );

    expect(record.versionVector.tablet).toBe(MORNING);
  });

  it('makes no copy when only another field changed in the meantime', () => {
    const storedRecord = createEntry('Opened', {
      updatedAt: NOON,
      isDraft: true,
    });

    expect(applyEdit(storedRecord, edit, AUTHOR).conflictCopy).toBeUndefined();
  });
});

describe('with a tombstone', () => {
  const tombstone = createEntry('Deleted', {deletedAt: MORNING});

  it('moves its text to a deleted copy when a new entry takes its date', () => {
    const {conflictCopy} = applyEdit(tombstone, createEntryEdit('New'), AUTHOR);

    expect(conflictCopy).toMatchObject({
      deletedAt: MORNING,
      recordFields: {body: 'Deleted'},
    });
  });

  it('purges the content and leaves updatedAt alone', () => {
    const {record} = applyEdit(tombstone, PURGE_EDIT, AUTHOR);

    expect(record).toEqual(
      createRecord('journalEntry', ENTRY_DATE, {
        updatedBy: 'tablet',
        deletedAt: MORNING,
        purgedAt: EVENING,
      }),
    );
  });
});

it('does not purge a live record', () => {
  expect(applyEdit(createEntry('Restored'), PURGE_EDIT, AUTHOR)).toEqual({});
});
