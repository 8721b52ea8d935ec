import {
  acceptWeeklySchedule,
  deletePerson,
} from '../../../data/stores/personActions';
import {addDays} from '../../../logic/dates/localDates';
import {getPrayNowQueue} from '../../../logic/prayer/dailyProgress';
import {getScheduledPeople} from '../../../logic/prayer/schedules';
import {createTestStores} from '../../factories/createTestStores';
import {
  createAnswer,
  createPeopleWithRequests,
  createPerson,
  createRequest,
  loadPrayerList,
} from '../../factories/prayerRecords';

async function getWeeklyQueues(personCount) {
  const stores = await createTestStores({
    records: createPeopleWithRequests(personCount),
  });
  await acceptWeeklySchedule(stores, await loadPrayerList(stores));
  const people = await loadPrayerList(stores);
  return Array.from({length: 7}, (_, offset) => {
    const date = addDays('2027-01-08', offset);
    return getPrayNowQueue(getScheduledPeople(people, date), new Map(), date);
  });
}

describe('acceptWeeklySchedule', () => {
  it('brings all of 60 people up in Pray now within seven days', async () => {
    const queues = await getWeeklyQueues(60);

    expect(new Set(queues.flat().map(person => person.id)).size).toBe(60);
  });

  it('gives each day eight or nine of 60 people', async () => {
    const queues = await getWeeklyQueues(60);

    expect(new Set(queues.map(queue => queue.length))).toEqual(new Set([8, 9]));
  });
});

describe('deletePerson', () => {
  it('removes a person with open and answered requests, and nobody else', async () => {
    const stores = await createTestStores({
      records: [
        createPerson('ben'),
        createRequest('exam', 'ben'),
        createRequest('job', 'ben'),
        createAnswer('job'),
        createPerson('mom'),
      ],
    });
    const [ben] = await loadPrayerList(stores);

    await deletePerson(stores, ben);

    expect(await loadPrayerList(stores)).toMatchObject([{id: 'mom'}]);
  });
});
