import {
  claimDailyCelebration,
  prayForRequests,
  undoPrayers,
} from '../../../data/stores/prayerActions';
import {selectStreak} from '../../../logic/streaks/monthlyActivity';
import {createRecord} from '../../factories/createRecord';
import {createTestStorage} from '../../factories/createTestStorage';
import {createTestStores} from '../../factories/createTestStores';
import {createPrayerActivity} from '../../factories/prayerRecords';

const TODAY = '2027-01-31';

function getLastPrayedDate({recordStore}, requestId) {
  return recordStore.getRecord('prayerActivity', requestId).lastPrayedDate;
}

async function getPrayerStreak({recordStore}) {
  await recordStore.loadRecordTypes(['monthlyActivity']);
  return selectStreak(
    recordStore.getRecords('monthlyActivity'),
    'prayer',
    TODAY,
  );
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(`${TODAY}T07:05:00`)});
});

describe('prayForRequests', () => {
  it('sets lastPrayedDate on every request', async () => {
    const stores = await createTestStores();

    await prayForRequests(stores, ['sleep', 'surgery']);

    expect(getLastPrayedDate(stores, 'sleep')).toBe(TODAY);
    expect(getLastPrayedDate(stores, 'surgery')).toBe(TODAY);
  });

  it('counts the day toward the prayer streak', async () => {
    const stores = await createTestStores();

    await prayForRequests(stores, ['sleep']);

    expect(await getPrayerStreak(stores)).toMatchObject({current: 1});
  });

  it('writes nothing for a repeat on the same day', async () => {
    const stores = await createTestStores();
    await prayForRequests(stores, ['sleep']);

    expect(await prayForRequests(stores, ['sleep'])).toEqual([]);
  });

  it('writes under 2 KB on the last day of a fully active month', async () => {
    const uuid = '3f2b8c1e-5d47-4a90-b6e3-7c1d9e0a4f58';
    const days = Array.from({length: 30}, (_, index) => index + 1);
    const january = createRecord('monthlyActivity', `2027-01:${uuid}`, {
      month: '2027-01',
      reading: days,
      prayer: days,
      journal: days,
    });
    const storage = createTestStorage({records: [january]});
    const stores = await createTestStores({storage, installationId: uuid});
    const setMany = jest.spyOn(storage.records, 'setMany');

    await prayForRequests(stores, [uuid]);

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.lastCall).length).toBeLessThan(2000);
  });
});

describe('undoPrayers', () => {
  it('restores the previous lastPrayedDate', async () => {
    const stores = await createTestStores({
      records: [createPrayerActivity('sleep', '2027-01-04')],
    });
    await prayForRequests(stores, ['sleep']);

    await undoPrayers(stores, ['sleep']);

    expect(getLastPrayedDate(stores, 'sleep')).toBe('2027-01-04');
  });

  it('takes the day off the streak when it was the only prayer', async () => {
    const stores = await createTestStores();
    await prayForRequests(stores, ['sleep']);

    await undoPrayers(stores, ['sleep']);

    expect(await getPrayerStreak(stores)).toMatchObject({current: 0});
  });

  it('keeps a day that travel has repeated on the streak', async () => {
    const stores = await createTestStores();
    await prayForRequests(stores, ['sleep']);
    stores.clockStore.setState({localDate: '2027-02-01'});
    await prayForRequests(stores, ['sleep']);
    stores.clockStore.setState({localDate: TODAY});
    await prayForRequests(stores, ['sleep']);

    await undoPrayers(stores, ['sleep']);

    expect(await getPrayerStreak(stores)).toMatchObject({current: 2});
  });

  it('keeps the day on the streak when another prayer is still being saved', async () => {
    const stores = await createTestStores();
    await stores.recordStore.loadRecordTypes(['prayerActivity']);
    await prayForRequests(stores, ['sleep']);

    await Promise.all([
      prayForRequests(stores, ['surgery']),
      undoPrayers(stores, ['sleep']),
    ]);

    expect(await getPrayerStreak(stores)).toMatchObject({current: 1});
  });

  it('keeps the day on the streak when another request was prayed for', async () => {
    const stores = await createTestStores();
    await prayForRequests(stores, ['sleep', 'surgery']);

    await undoPrayers(stores, ['sleep']);

    expect(await getPrayerStreak(stores)).toMatchObject({current: 1});
  });
});

describe('claimDailyCelebration', () => {
  it('succeeds for only one of two simultaneous callers', async () => {
    const stores = await createTestStores();

    const results = await Promise.all([
      claimDailyCelebration(stores),
      claimDailyCelebration(stores),
    ]);

    expect(results).toEqual([true, false]);
  });

  it('succeeds again on the next day', async () => {
    const stores = await createTestStores({
      deviceValues: {prayerCelebrationDate: '2027-01-30'},
    });

    expect(await claimDailyCelebration(stores)).toBe(true);
  });
});
