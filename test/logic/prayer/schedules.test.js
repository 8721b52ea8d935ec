import {
  createScheduleFields,
  describeSchedule,
  distributeDailyPeople,
  getScheduledPeople,
  shouldOfferWeeklySchedule,
} from '../../../logic/prayer/schedules';
import {
  createPeopleWithRequests,
  createPerson,
  createPrayerList,
  createRequest,
} from '../../factories/prayerRecords';

const FRIDAY = '2027-01-08';

describe('getScheduledPeople', () => {
  it.each([
    ['includes a daily person', {}, 1],
    ['includes a person on one of their weekdays', {weekdays: [1, 5]}, 1],
    ['omits a person on another weekday', {weekdays: [1]}, 0],
    ['omits a paused person', {isPaused: true}, 0],
  ])('%s', (_, schedule, expectedCount) => {
    const people = createPrayerList([
      createPerson('mom', schedule),
      createRequest('sleep', 'mom'),
    ]);

    expect(getScheduledPeople(people, FRIDAY)).toHaveLength(expectedCount);
  });

  it('omits a person without an open request', () => {
    const people = createPrayerList([createPerson('mom')]);

    expect(getScheduledPeople(people, FRIDAY)).toEqual([]);
  });
});

describe('shouldOfferWeeklySchedule', () => {
  it.each([
    [15, false],
    [16, true],
  ])('with %i daily people is %s', (personCount, expected) => {
    const people = createPrayerList(createPeopleWithRequests(personCount));

    expect(shouldOfferWeeklySchedule(people)).toBe(expected);
  });
});

describe('distributeDailyPeople', () => {
  it('gives seven daily people a weekday each', () => {
    const people = createPrayerList(createPeopleWithRequests(7));

    const schedules = distributeDailyPeople(people);

    expect(schedules.flatMap(({weekdays}) => weekdays)).toEqual([
      0, 1, 2, 3, 4, 5, 6,
    ]);
  });

  it('fills the weekdays that existing schedules leave free', () => {
    const people = createPrayerList([
      createPerson('mom', {weekdays: [0, 1, 2]}),
      createRequest('sleep', 'mom'),
      createPerson('ben'),
      createRequest('job', 'ben'),
    ]);

    expect(distributeDailyPeople(people)).toEqual([
      {personId: 'ben', weekdays: [3]},
    ]);
  });
});

describe('createScheduleFields', () => {
  it.each([
    ['daily', [1], {weekdays: null, isPaused: false}],
    ['weekly', [5, 1], {weekdays: [1, 5], isPaused: false}],
    ['weekly', [0, 1, 2, 3, 4, 5, 6], {weekdays: null, isPaused: false}],
    ['paused', [1], {weekdays: [1], isPaused: true}],
    ['paused', [], {weekdays: null, isPaused: true}],
  ])('converts %s with weekdays %j', (scheduleKind, weekdays, expected) => {
    expect(createScheduleFields(scheduleKind, weekdays)).toEqual(expected);
  });
});

describe('describeSchedule', () => {
  it.each([
    [{weekdays: null, isPaused: false}, 'Every day'],
    [{weekdays: [2], isPaused: false}, 'Tuesdays'],
    [{weekdays: [0, 3], isPaused: false}, 'Sun, Wed'],
    [{weekdays: [2], isPaused: true}, 'Paused'],
  ])('describes %j as "%s"', (person, expected) => {
    expect(describeSchedule(person)).toBe(expected);
  });
});
