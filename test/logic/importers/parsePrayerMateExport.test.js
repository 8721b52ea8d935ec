import {parseImportFile} from '../../../logic/importers/parseImportFile';
import {parsePrayerMateExport} from '../../../logic/importers/parsePrayerMateExport';
import {readFixture} from '../../readFixture';

const file = readFixture('imports/prayermate.json');
const result = parseImportFile(file);

function parseSubject(subject) {
  return parsePrayerMateExport({Categories: [{subjects: [subject]}]});
}

it('keeps the weekdays of a subject', () => {
  expect(result.people.map(person => person.weekdays)).toEqual([
    [0, 6],
    null,
    null,
  ]);
});

it('keeps when a request began and when it was last prayed for', () => {
  expect(result.prayerRequests[0]).toMatchObject({
    personId: result.people[0].id,
    text: 'A settled first term',
    createdAt: '2017-09-27T20:29:00.000Z',
    lastPrayedDate: '2024-03-02',
  });
});

it('gives a subject with only a name a general request', () => {
  expect(result.prayerRequests[1].text).toBe('God’s care and blessing');
});

it('pauses an archived subject', () => {
  expect(result.people[2].isPaused).toBe(true);
});

it('leaves the request of an archived subject unanswered', () => {
  expect(result.prayerRequests[2].status).toBe('open');
});

it('reads the UTF-16 file of iOS like the UTF-8 file of Android', () => {
  const text = `\ufeff${Buffer.from(file.bytes)}`;
  const bytes = new Uint8Array(Buffer.from(text, 'utf16le'));

  expect(parseImportFile({fileName: 'export.json', bytes})).toEqual(result);
});

it('continues text past 500 characters in the notes, between words', () => {
  const text = `${'word '.repeat(99)}overflowing text`;

  expect(
    parseSubject({name: 'Mom', cards: [{text}]}).prayerRequests,
  ).toMatchObject([
    {text: 'word '.repeat(99).trim(), notes: 'overflowing text'},
  ]);
});

it('continues text past the notes in another request', () => {
  const text = '🙏'.repeat(10501);

  expect(
    parseSubject({name: 'Mom', cards: [{text}]}).prayerRequests,
  ).toMatchObject([
    {text: '🙏'.repeat(500), notes: '🙏'.repeat(10000)},
    {text: '🙏', notes: null},
  ]);
});

it('keeps a name that is too long in the request', () => {
  const name =
    'Everyone who teaches the children at church on Sunday mornings in term time';

  expect(parseSubject({name})).toMatchObject({
    people: [{name: 'Everyone who teaches the children at church on Sunday'}],
    prayerRequests: [{text: name}],
  });
});

it('reports an archived card of an active subject', () => {
  const cards = [{text: 'Exams', archived: true}, {text: 'A job'}];

  expect(parseSubject({name: 'Ben', cards})).toMatchObject({
    prayerRequests: [{text: 'A job'}],
    skippedRows: [
      {label: 'Ben: Exams', reason: 'This card is archived in PrayerMate.'},
    ],
  });
});
