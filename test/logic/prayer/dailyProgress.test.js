import {
  calculateDailyProgress,
  getPrayNowQueue,
} from '../../../logic/prayer/dailyProgress';
import {
  createAnswer,
  createPerson,
  createPrayerActivity,
  createPrayerList,
  createPrayerMaps,
  createRequest,
} from '../../factories/prayerRecords';

const TODAY = '2027-01-08';
const MOM_AND_BEN = [
  createPerson('mom'),
  createRequest('sleep', 'mom'),
  createRequest('surgery', 'mom'),
  createPerson('ben'),
  createRequest('job', 'ben'),
];

function getProgress(records) {
  const {activityMap} = createPrayerMaps(records);
  return calculateDailyProgress(createPrayerList(records), activityMap, TODAY);
}

function getQueuedIds(records) {
  const {activityMap} = createPrayerMaps(records);
  const people = createPrayerList(records, ['mom', 'ben']);
  return getPrayNowQueue(people, activityMap, TODAY).map(person => person.id);
}

describe('calculateDailyProgress', () => {
  it('counts a person once any of their requests is prayed today', () => {
    const progress = getProgress([
      ...MOM_AND_BEN,
      createPrayerActivity('sleep', TODAY),
    ]);

    expect(progress).toEqual({
      prayedCount: 1,
      personCount: 2,
      isComplete: false,
    });
  });

  it('does not count a prayer from yesterday', () => {
    const progress = getProgress([
      ...MOM_AND_BEN,
      createPrayerActivity('sleep', '2027-01-07'),
    ]);

    expect(progress.prayedCount).toBe(0);
  });

  it('still counts a request that was prayed and then answered', () => {
    const progress = getProgress([
      ...MOM_AND_BEN,
      createPrayerActivity('surgery', TODAY),
      createAnswer('surgery'),
    ]);

    expect(progress.prayedCount).toBe(1);
  });

  it('is complete when every person is counted', () => {
    const progress = getProgress([
      ...MOM_AND_BEN,
      createPrayerActivity('sleep', TODAY),
      createPrayerActivity('job', TODAY),
    ]);

    expect(progress.isComplete).toBe(true);
  });

  it('is not complete without people', () => {
    expect(getProgress([]).isComplete).toBe(false);
  });
});

describe('getPrayNowQueue', () => {
  it('puts the least recently prayed person first', () => {
    const queuedIds = getQueuedIds([
      ...MOM_AND_BEN,
      createPrayerActivity('sleep', '2027-01-01'),
      createPrayerActivity('surgery', '2027-01-07'),
      createPrayerActivity('job', '2027-01-04'),
    ]);

    expect(queuedIds).toEqual(['ben', 'mom']);
  });

  it('puts a person who was never prayed for first', () => {
    const queuedIds = getQueuedIds([
      ...MOM_AND_BEN,
      createPrayerActivity('sleep', '2020-01-01'),
    ]);

    expect(queuedIds).toEqual(['ben', 'mom']);
  });

  it('omits a person whose requests are all prayed today', () => {
    const queuedIds = getQueuedIds([
      ...MOM_AND_BEN,
      createPrayerActivity('job', TODAY),
    ]);

    expect(queuedIds).toEqual(['mom']);
  });
});
