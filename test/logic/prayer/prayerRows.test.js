import {
  createPeopleRows,
  createPersonDetailRows,
} from '../../../logic/prayer/prayerRows';
import {
  createAnswer,
  createPerson,
  createPrayerList,
  createRequest,
} from '../../factories/prayerRecords';

const FRIDAY = '2027-01-08';

describe('createPeopleRows', () => {
  it('lists today’s people first and groups the others under headings', () => {
    const people = createPrayerList([
      createPerson('ana'),
      createPerson('ben', {isPaused: true}),
      createRequest('job', 'ben'),
      createPerson('dad', {weekdays: [1]}),
      createRequest('travel', 'dad'),
      createPerson('mom'),
      createRequest('sleep', 'mom'),
    ]);

    expect(createPeopleRows(people, FRIDAY).map(row => row.id)).toEqual([
      'mom',
      'sleep',
      'otherDays',
      'dad',
      'travel',
      'paused',
      'ben',
      'job',
      'noRequests',
      'ana',
    ]);
  });
});

describe('createPersonDetailRows', () => {
  it('lists only the answers of that person', () => {
    const answers = [createAnswer('job'), createAnswer('sleep')];
    const [mom] = createPrayerList([
      createPerson('mom'),
      createRequest('sleep', 'mom'),
      ...answers,
    ]);

    expect(createPersonDetailRows(mom, answers)).toMatchObject([
      {type: 'heading', count: 1},
      {type: 'prayerAnswer', id: 'sleep'},
    ]);
  });
});
