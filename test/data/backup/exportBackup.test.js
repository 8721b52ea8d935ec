import {ARRAY_NAMES_BY_TYPE} from '../../../logic/backup/backupFormat';
import {RECORD_TYPES} from '../../../logic/records/recordSchemas';
import {createRecord} from '../../factories/createRecord';
import {createBlessing} from '../../factories/prayerRecords';
import {
  exportFile,
  exportRecords,
  openVersion1Stores,
  readZipText,
} from './backupSteps';

const LATER = '2026-06-01T12:00:00.000Z';

async function readData(file) {
  return JSON.parse(await readZipText(file, 'data.json'));
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T09:00:00')});
});

describe('export', () => {
  it('has an array for every record type', () => {
    expect(Object.keys(ARRAY_NAMES_BY_TYPE).sort()).toEqual(
      [...RECORD_TYPES].sort(),
    );
  });

  it('writes each journal entry as a Markdown file', async () => {
    const file = await exportFile(await openVersion1Stores());

    expect(await readZipText(file, 'journal/2027-01-06.md')).toBe(
      'Written on the *other* phone, <u>at the café</u> 🙏\n',
    );
  });

  it.each([
    [
      'memoryVerses',
      {
        reference: 'John 11:35',
        status: 'learning',
        pinned: true,
        practiceCorrect: 0,
      },
    ],
    [
      'memoryVerses',
      {reference: 'Philippians 4:13', status: 'memorized', pinned: false},
    ],
    ['people', {name: 'Mom', sortOrder: 1}],
    [
      'prayerRequests',
      {
        text: 'Clear results from the scan',
        status: 'answered',
        answeredAt: '2027-01-04',
      },
    ],
    [
      'prayerRequests',
      {text: 'Good sleep this week', lastPrayedDate: '2027-01-08'},
    ],
    [
      'streaks',
      {kind: 'journal', current: 3, best: 20, lastDate: '2027-01-07'},
    ],
  ])('includes the computed fields of %s: %j', async (arrayName, fields) => {
    const data = await readData(await exportFile(await openVersion1Stores()));

    expect(data[arrayName]).toContainEqual(expect.objectContaining(fields));
  });

  it('includes every setting, defaults and the reminder too', async () => {
    const data = await readData(await exportFile(await openVersion1Stores()));

    expect(data.settings).toMatchObject({
      appTheme: 2,
      appearance: 'system',
      reminderTime: '06:45',
    });
  });

  it('leaves out deleted text', async () => {
    const file = await exportRecords([
      createBlessing('a', {text: 'Rain', deletedAt: LATER}),
    ]);

    expect(await readZipText(file, 'data.json')).not.toContain('Rain');
  });

  it('keeps a deleted person who still has a request', async () => {
    const file = await exportRecords([
      createRecord('person', 'mom', {name: 'Mom', deletedAt: LATER}),
      createRecord('prayerRequest', 'rest', {personId: 'mom', text: 'Rest'}),
    ]);

    expect((await readData(file)).people).toMatchObject([{name: 'Mom'}]);
  });
});
