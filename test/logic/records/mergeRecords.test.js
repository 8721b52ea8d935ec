import {
  mergeImportedRecord,
  mergePulledRecord,
} from '../../../logic/records/mergeRecords';
import {purgeTombstone} from '../../../logic/records/purgeTombstone';
import {createRecord} from '../../factories/createRecord';

const MORNING = '2027-01-08T08:00:00.000Z';
const NOON = '2027-01-08T12:00:00.000Z';
const EVENING = '2027-01-08T20:00:00.000Z';
const AUTHOR = {installationId: 'phone', now: Date.parse(EVENING)};

const EARLIER = {updatedBy: 'phone', updatedAt: MORNING};
const CONCURRENT = {updatedBy: 'tablet', updatedAt: NOON};
const SUCCESSOR = {
  ...CONCURRENT,
  versionVector: {phone: MORNING, tablet: NOON},
};

function createPerson(name, metadata) {
  return createRecord('person', 'ann', {name, ...metadata});
}

function createActivity(reading, metadata) {
  return createRecord('monthlyActivity', '2027-01:phone', {
    month: '2027-01',
    reading,
    prayer: [],
    journal: [],
    ...metadata,
  });
}

describe('mergePulledRecord', () => {
  const storedRecord = createPerson('Ann', EARLIER);

  it('takes a newer version', () => {
    const pulledRecord = createPerson('Anna', SUCCESSOR);

    expect(mergePulledRecord(storedRecord, pulledRecord, AUTHOR)).toEqual({
      record: pulledRecord,
      conflictCopy: null,
    });
  });

  it('ignores an older version', () => {
    expect(
      mergePulledRecord(createPerson('Anna', SUCCESSOR), storedRecord, AUTHOR),
    ).toEqual({record: null, conflictCopy: null});
  });

  it('gives a tie to the greater installationId', () => {
    const pulledRecord = createPerson('Anna', {
      updatedBy: 'tablet',
      updatedAt: MORNING,
    });

    const {record} = mergePulledRecord(storedRecord, pulledRecord, AUTHOR);

    expect(record.name).toBe('Anna');
  });

  it.each([
    ['an edit', createPerson('Anna', CONCURRENT)],
    ['a deletion', createPerson('Ann', {...CONCURRENT, deletedAt: NOON})],
  ])('keeps the text that loses to %s that never saw it', (_, pulledRecord) => {
    const {conflictCopy} = mergePulledRecord(
      storedRecord,
      pulledRecord,
      AUTHOR,
    );

    expect(conflictCopy.recordFields).toEqual({name: 'Ann'});
  });

  it('creates the same copy on both devices', () => {
    const otherRecord = createPerson('Anna', CONCURRENT);
    const otherAuthor = {installationId: 'tablet', now: 0};

    expect(
      mergePulledRecord(storedRecord, otherRecord, AUTHOR).conflictCopy,
    ).toEqual(
      mergePulledRecord(otherRecord, storedRecord, otherAuthor).conflictCopy,
    );
  });

  it('makes no copy of identical text', () => {
    const pulledRecord = createPerson('Ann', CONCURRENT);

    expect(
      mergePulledRecord(storedRecord, pulledRecord, AUTHOR).conflictCopy,
    ).toBeNull();
  });

  it('prefers a purged tombstone to the same version unpurged', () => {
    const tombstone = createPerson('Ann', {deletedAt: MORNING});
    const purgedTombstone = purgeTombstone(tombstone, AUTHOR.now);

    expect(mergePulledRecord(tombstone, purgedTombstone, AUTHOR).record).toBe(
      purgedTombstone,
    );
  });

  it('joins the active days of concurrent versions', () => {
    const {record} = mergePulledRecord(
      createActivity([2, 10], EARLIER),
      createActivity([3], CONCURRENT),
      AUTHOR,
    );

    expect(record.reading).toEqual([2, 3, 10]);
  });

  it('does not bring back an active day that a later version removed', () => {
    const {record} = mergePulledRecord(
      createActivity([2, 3], EARLIER),
      createActivity([2], SUCCESSOR),
      AUTHOR,
    );

    expect(record.reading).toEqual([2]);
  });
});

describe('mergeImportedRecord', () => {
  it('restores a deleted record as a new edit', () => {
    const tombstone = createPerson('Ann', {...SUCCESSOR, deletedAt: NOON});

    const {record} = mergeImportedRecord(
      tombstone,
      createPerson('Ann', EARLIER),
      AUTHOR,
    );

    expect(record).toMatchObject({
      name: 'Ann',
      deletedAt: null,
      updatedAt: EVENING,
    });
  });

  it('keeps restorable the deleted text that a newer version replaces', () => {
    const {conflictCopy} = mergeImportedRecord(
      createPerson('Ann', {...EARLIER, deletedAt: MORNING}),
      createPerson('Anna', CONCURRENT),
      AUTHOR,
    );

    expect(conflictCopy).toMatchObject({
      deletedAt: MORNING,
      recordFields: {name: 'Ann'},
    });
  });

  it('keeps a newer live record', () => {
    const {record} = mergeImportedRecord(
      createPerson('Anna', SUCCESSOR),
      createPerson('Ann', EARLIER),
      AUTHOR,
    );

    expect(record).toBeNull();
  });

  it('returns the name of a deleted parent that was purged', () => {
    const tombstone = createPerson('Ann', {deletedAt: MORNING});

    const {record} = mergeImportedRecord(
      purgeTombstone(tombstone, AUTHOR.now),
      tombstone,
      AUTHOR,
    );

    expect(record).toMatchObject({
      name: 'Ann',
      deletedAt: MORNING,
      updatedAt: EVENING,
    });
  });

  it('takes the union of active days', () => {
    const {record} = mergeImportedRecord(
      createActivity([8], SUCCESSOR),
      createActivity([1, 2], EARLIER),
      AUTHOR,
    );

    expect(record.reading).toEqual([1, 2, 8]);
  });

  it('takes the greater of each count', () => {
    const storedRecord = createRecord('practiceStats', 'verse:phone', {
      correctCount: 1,
      missedCount: 4,
      ...SUCCESSOR,
    });
    const importedRecord = createRecord('practiceStats', 'verse:phone', {
      correctCount: 9,
      missedCount: 2,
      ...EARLIER,
    });

    const {record} = mergeImportedRecord(storedRecord, importedRecord, AUTHOR);

    expect(record).toMatchObject({correctCount: 9, missedCount: 4});
  });
});
