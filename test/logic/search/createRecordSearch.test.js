import {createSearchSources} from '../../../dev/sampleData/createSearchSources';
import {getYear} from '../../../logic/dates/calendar';
import {createRecordSearch} from '../../../logic/search/createRecordSearch';
import {createJournalEntry} from '../../factories/createJournalEntry';
import {createRecord} from '../../factories/createRecord';

const PERSON = createRecord('person', 'p1', {name: 'Ana'});

function createRequest(id, fields) {
  return createRecord('prayerRequest', id, {personId: 'p1', ...fields});
}

function findKeys(records, query) {
  const searchRecords = createRecordSearch(createSearchSources(records));
  return searchRecords(query).flatMap(group =>
    group.records.map(record => `${group.type}:${record.id}`),
  );
}

it('groups the matches of all six types', () => {
  const records = [
    createJournalEntry('2027-01-08', 'Hope returned'),
    createRecord('blessing', 'b1', {text: 'Hopeful news', date: '2027-01-02'}),
    createRecord('person', 'p2', {name: 'Hope'}),
    PERSON,
    createRequest('r1', {text: 'Hope for the winter'}),
    createRequest('r2', {text: 'A job'}),
    createRecord('prayerAnswer', 'r2', {
      answerText: 'More than we hoped',
      answeredAt: '2027-01-03',
    }),
    createRecord('memoryVerse', 'v1', {
      reference: 'Romans 12:12',
      translation: 'WEB',
      text: 'rejoicing in hope',
    }),
  ];

  expect(findKeys(records, 'hope')).toEqual([
    'memoryVerse:v1',
    'person:p2',
    'prayerRequest:r1',
    'prayerAnswer:r2',
    'blessing:b1',
    'journalEntry:2027-01-08',
  ]);
});

it.each([
  ['letter case', 'GRACE', 'grace'],
  ['an accent in the text', 'At the café', 'cafe'],
  ['an accent in the query', 'At the cafe', 'café'],
  ['apostrophe style', 'The Lord’s day', "lord's"],
  ['formatting inside a word', 'Faith**ful**ness', 'faithfulness'],
  ['word order', 'Still waters', 'waters still'],
])('ignores %s', (_description, markdown, query) => {
  const records = [createJournalEntry('2027-01-08', markdown)];

  expect(findKeys(records, query)).toEqual(['journalEntry:2027-01-08']);
});

it.each([
  ['only one of two words', 'still pastures'],
  ['a stored tag', 'u'],
  ['punctuation alone', '.*'],
])('does not match %s', (_description, query) => {
  const records = [createJournalEntry('2027-01-08', '<u>Still</u> waters.')];

  expect(findKeys(records, query)).toEqual([]);
});

it('finds a request by its person and its notes together', () => {
  const request = createRequest('r1', {text: 'Healing', notes: 'Left knee'});

  expect(findKeys([PERSON, request], 'ana knee')).toEqual(['prayerRequest:r1']);
});

it('finds a request by the reference of its verse', () => {
  const request = createRequest('r1', {
    text: 'Peace',
    passage: {reference: 'Philippians 4:6'},
  });

  expect(findKeys([PERSON, request], 'phil 4')).toEqual(['prayerRequest:r1']);
});

it('leaves out a deleted request', () => {
  const request = createRequest('r1', {
    text: 'Healing',
    deletedAt: '2027-01-01T12:00:00.000Z',
  });

  expect(findKeys([PERSON, request], 'healing')).toEqual([]);
});

it('lists the newest entry first', () => {
  const records = [
    createJournalEntry('2018-05-01', 'Rain'),
    createJournalEntry('2026-05-01', 'Rain'),
  ];

  expect(findKeys(records, 'rain')).toEqual([
    'journalEntry:2026-05-01',
    'journalEntry:2018-05-01',
  ]);
});

describe('a type with five matches', () => {
  const records = ['2021', '2025', '2019', '2026', '2023'].map(year =>
    createJournalEntry(`${year}-05-01`, 'Rain'),
  );

  function searchEntries(expandedTypes) {
    const searchRecords = createRecordSearch(createSearchSources(records));
    return searchRecords('rain', expandedTypes)[0];
  }

  function getYears(result) {
    return result.records.map(record => getYear(record.date));
  }

  it('counts all of them', () => {
    expect(searchEntries([]).matchCount).toBe(5);
  });

  it('lists the newest three', () => {
    expect(getYears(searchEntries([]))).toEqual([2026, 2025, 2023]);
  });

  it('lists all of them, newest first, when it is expanded', () => {
    expect(getYears(searchEntries(['journalEntry']))).toEqual([
      2026, 2025, 2023, 2021, 2019,
    ]);
  });
});
