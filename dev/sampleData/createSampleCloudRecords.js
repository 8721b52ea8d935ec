import {addDays, createDate, getLocalDate} from '../../logic/dates/localDates';
import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {createConflictCopy} from '../../logic/records/conflictCopies';
import {createRecord} from '../../test/factories/createRecord';

// Two versions of this answer together exceed TEXT_LIMITS.answerText.
const LONG_ANSWER =
  'The results came back clear. We had waited eleven days, and by the end I had stopped asking for good news and started asking only that she would not be afraid. She told me afterwards that she slept through the night before the appointment for the first time since October, and woke with Psalm 121 in her head. The doctor read the letter twice, took off his glasses and said that he does not get to say this often enough. We sat in the car for a long while before either of us could drive, and then we called everyone who had prayed.';

function getPastDate(dayCount) {
  return addDays(getLocalDate(Date.now()), -dayCount);
}

function getPastTimestamp(dayCount, localTime = '07:10') {
  return createDate(getPastDate(dayCount), localTime).toISOString();
}

function createEntry(dayCount, markdown, metadata) {
  const localDate = getPastDate(dayCount);
  const fields = createJournalEntryFields(localDate, markdown);
  return createRecord('journalEntry', localDate, {
    ...fields,
    isDraft: false,
    ...metadata,
  });
}

function createPerson(id, fields) {
  return createRecord('person', id, {
    weekdays: null,
    isPaused: false,
    ...fields,
  });
}

function createRequest(id, fields) {
  return createRecord('prayerRequest', id, {
    notes: null,
    passage: null,
    ...fields,
  });
}

function createAnswer(requestId, fields) {
  return createRecord('prayerAnswer', requestId, {
    answeredAt: getPastDate(1),
    ...fields,
  });
}

function createBlessing(id, fields) {
  return createRecord('blessing', id, {date: getPastDate(3), ...fields});
}

/** Returns the records of two devices that changed the same items while apart. */
export function createConflictingRecords() {
  const morning = {updatedBy: 'tablet', updatedAt: getPastTimestamp(1)};
  const evening = {updatedBy: 'phone', updatedAt: getPastTimestamp(1, '21:35')};
  return [
    [
      createEntry(
        1,
        '# Waiting well\n\nStill no word about the job. I read Psalm 27 twice and felt **less anxious** than last week.\n\n- Call Mom\n- Thank Daniel for the reference',
        morning,
      ),
      createRequest('surgery', {
        personId: 'miriam',
        text: 'Peace before Tuesday’s surgery',
        notes: 'She checks in at 6. Bring soup on Thursday.',
        ...morning,
      }),
      createBlessing('rain', {
        text: 'Rain on the garden at last, and the first tomatoes',
        ...morning,
      }),
      createAnswer('scan', {answerText: LONG_ANSWER, ...morning}),
      createPerson('miriam', {name: 'Miriam', ...morning}),
      createBlessing('walk', {text: 'A walk with Dad', ...morning}),
    ],
    [
      createPerson('miriam', {name: 'Aunt Miriam', ...evening}),
      createBlessing('walk', {text: 'A long walk with Dad', ...evening}),
      createEntry(
        1,
        'They called at four. The second interview is on Monday, and I want to walk in thankful whatever comes of it.',
        evening,
      ),
      createRequest('surgery', {
        personId: 'miriam',
        text: 'Peace before Friday’s surgery, and a quick recovery',
        notes: 'She checks in at 6.',
        ...evening,
      }),
      createBlessing('rain', {
        text: 'Rain on the garden at last',
        ...evening,
        deletedAt: evening.updatedAt,
      }),
      createRequest('scan', {personId: 'miriam', text: 'A clear scan'}),
      createAnswer('scan', {
        answerText: `Thank you, Lord. ${LONG_ANSWER}`,
        ...evening,
      }),
    ],
  ];
}

/** Returns a collection, and two conflicting versions of a blessing. */
export function createInitialRecords() {
  return [
    createRecord('collection', 'advent', {name: 'Advent'}),
    createBlessing('walk', {text: 'A walk with Dad', updatedBy: 'tablet'}),
    createBlessing('walk', {
      text: 'A long walk with Dad',
      updatedBy: 'phone',
      updatedAt: getPastTimestamp(2),
    }),
  ];
}

/** Returns the tombstones of the initial collection and of the blessing's conflict copy. */
export function createLaterRecords() {
  const [collection, olderBlessing] = createInitialRecords();
  const deletedAt = getPastTimestamp(1);
  return [collection, createConflictCopy(olderBlessing)].map(record => ({
    ...record,
    deletedAt,
    updatedAt: deletedAt,
    updatedBy: 'phone',
    versionVector: {...record.versionVector, phone: deletedAt},
  }));
}

export function createDeletedRecords() {
  const withPerson = {personId: 'tomas', deletedAt: getPastTimestamp(4)};
  return [
    createEntry(
      4000,
      'A slow morning. I kept coming back to “be still” and how little I want to be. Tomorrow I will leave the phone in the kitchen and try again.',
      {deletedAt: getPastTimestamp(1)},
    ),
    createPerson('tomas', {name: 'Tomás', deletedAt: withPerson.deletedAt}),
    createRequest('move', {text: 'A smooth move to Denver', ...withPerson}),
    createRequest('church', {text: 'A church to call home', ...withPerson}),
    createRecord('blessing', 'letter', {
      text: 'A letter from an old friend',
      date: getPastDate(40),
      deletedAt: getPastTimestamp(30),
    }),
  ];
}
