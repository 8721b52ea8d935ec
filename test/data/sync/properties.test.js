import fc from 'fast-check';

import {sumPracticeStats} from '../../../logic/memorization/practiceStats';
import {hasTypedText, isLiveRecord} from '../../../logic/records/recordFields';
import {calculateStreak} from '../../../logic/streaks/calculateStreak';
import {selectStreak} from '../../../logic/streaks/monthlyActivity';
import {ACTION_NAMES, runSchedule} from './simulation/runSchedule';
import {getWords} from './simulation/userActions';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 1000;
const DEVICE_COUNT = 3;
const HOUR_MS = 60 * 60 * 1000;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  actionName: fc.oneof(
    {weight: 3, arbitrary: fc.constantFrom(...ACTION_NAMES)},
    {weight: 2, arbitrary: fc.constantFrom('syncDevice', 'saveEditor')},
  ),
  choice: fc.nat(59),
  elapsedMs: fc.constantFrom(0, 1, HOUR_MS, 12 * HOUR_MS),
  killAfterWrites: fc.oneof(
    {weight: 5, arbitrary: fc.constant(null)},
    {weight: 1, arbitrary: fc.nat(20)},
  ),
});

const scheduleArbitrary = fc.record({
  clockSkews: fc.array(
    fc.integer({min: -48, max: 48}).map(hourCount => hourCount * HOUR_MS),
    {minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT},
  ),
  steps: fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
});

// The properties share a seed, so each schedule needs to run only once.
const resultsBySchedule = new Map();

function assertProperty(checkResult) {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
    const key = JSON.stringify(schedule);
    if (!resultsBySchedule.has(key)) {
      resultsBySchedule.set(key, await runSchedule(schedule));
    }
    checkResult(resultsBySchedule.get(key));
  });
  return fc.assert(property, {seed: SEED, numRuns: SCHEDULE_COUNT});
}

function filterByType(records, type) {
  return records.filter(record => record.type === type);
}

jest.useFakeTimers();
jest.setTimeout(SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS);

it('ends with every device up to date', () =>
  assertProperty(({statuses}) => {
    expect(statuses).toEqual(['upToDate', 'upToDate', 'upToDate']);
  }));

it('converges on the same records', () =>
  assertProperty(({recordsByDevice: [records, ...otherRecords]}) => {
    expect(otherRecords).toEqual([records, records]);
  }));

it('loses no typed text that the user did not discard', () =>
  assertProperty(({model, recordsByDevice: [records]}) => {
    const liveWords = records
      .filter(isLiveRecord)
      .filter(record => record.type === 'conflictCopy' || hasTypedText(record))
      .flatMap(getWords);

    expect([...liveWords, ...model.discardedWords]).toEqual(
      expect.arrayContaining(model.typedWords),
    );
  }));

it('counts every review once', () =>
  assertProperty(({model, recordsByDevice: [records]}) => {
    expect(
      sumPracticeStats(filterByType(records, 'practiceStats')),
    ).toMatchObject(model.counts);
  }));

it('derives the streak from every device’s prayers', () =>
  assertProperty(({model, recordsByDevice: [records]}) => {
    const activities = filterByType(records, 'monthlyActivity');
    const localDate = model.prayerDates.at(-1) ?? '2027-02-01';

    expect(selectStreak(activities, 'prayer', localDate)).toMatchObject(
      calculateStreak(model.prayerDates, localDate),
    );
  }));
