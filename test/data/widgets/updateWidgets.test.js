import {saveSetting} from '../../../data/stores/settings';
import {
  deleteMemoryVerse,
  markMemorized,
  saveMemoryVerse,
} from '../../../data/stores/verseActions';
import {createWidgetUpdater} from '../../../data/widgets/createWidgetUpdater';
import {subscribeToWidgetRecords} from '../../../data/widgets/subscribeToWidgetRecords';
import {updateWidgets} from '../../../data/widgets/updateWidgets';
import {createFakeBackgroundTasks} from '../../../dev/fakes/createFakeBackgroundTasks';
import {createFakeSystemSettings} from '../../../dev/fakes/createFakeSystemSettings';
import {createFakeWidgets} from '../../../dev/fakes/createFakeWidgets';
import {getTheme} from '../../../styles/themes';
import {createRecord} from '../../factories/createRecord';
import {createTestStorage} from '../../factories/createTestStorage';
import {createTestStores} from '../../factories/createTestStores';
import {readWebPassage} from '../../factories/readWebPassage';
import {createFakeBibleSource} from '../../fakes/createFakeBibleSource';

const PASSAGE = readWebPassage('John 11:35');

async function createContext({errorCode, records} = {}) {
  const storage = createTestStorage({records});
  const services = {
    storage,
    backgroundTasks: createFakeBackgroundTasks(),
    bibleSources: [createFakeBibleSource({errorCode})],
    systemSettings: createFakeSystemSettings(),
    widgets: createFakeWidgets(),
  };
  return {services, stores: await createTestStores({storage}), getTheme};
}

function getFirstEntry({services}) {
  return services.widgets.getTimeline().entries[0];
}

async function pinPassage({stores}) {
  const verseId = await saveMemoryVerse(stores, PASSAGE, 'lookup');
  await saveSetting(stores, 'widgetPinnedVerseId', verseId);
  return verseId;
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:00')});
});

describe('updateWidgets', () => {
  it('publishes the pinned verse', async () => {
    const context = await createContext();
    await pinPassage(context);

    await updateWidgets(context);

    expect(getFirstEntry(context).verse.text).toBe('Jesus wept.');
  });

  it('returns to the daily verse when the pinned verse is deleted', async () => {
    const context = await createContext();
    await deleteMemoryVerse(context.stores, await pinPassage(context));

    await updateWidgets(context);

    expect(getFirstEntry(context).verse.caption).toBe('Psalm 119:105 · WEB');
  });

  it('offers a memorized verse for practice', async () => {
    const context = await createContext();
    await markMemorized(context.stores, PASSAGE, 'lookup');

    await updateWidgets(context);

    expect(getFirstEntry(context).practice.title).toBe('John 11:35');
  });

  it('uses the app theme', async () => {
    const context = await createContext();
    await saveSetting(context.stores, 'appTheme', 7);

    await updateWidgets(context);

    expect(context.services.widgets.getTimeline().darkPalette.accent).toBe(
      getTheme(7, 'dark').colors.accent,
    );
  });

  it('shows the last stored daily verse while offline', async () => {
    const date = '2027-01-07';
    const records = [
      createRecord('dailyVerse', date, {
        ...PASSAGE,
        date,
        fetchedAt: '2027-01-07T12:00:00.000Z',
      }),
    ];
    const context = await createContext({errorCode: 'offline', records});

    await updateWidgets(context);

    expect(getFirstEntry(context).verse.text).toBe('Jesus wept.');
  });

  it('shows a prefetched verse while offline on a later day', async () => {
    const context = await createContext();
    await updateWidgets(context);
    context.services.bibleSources[0].setErrorCode('offline');
    jest.setSystemTime(new Date('2027-01-09T00:00'));

    await updateWidgets(context);

    expect(getFirstEntry(context).verse.caption).toBe('1 Peter 2:24 · WEB');
  });

  it.each([
    [null, '2027-01-09T00:00'],
    ['offline', '2027-01-08T07:15'],
  ])('with errorCode %s runs again at %s', async (errorCode, expectedTime) => {
    const context = await createContext({errorCode});

    await updateWidgets(context);

    expect(context.services.backgroundTasks.scheduledTimes).toEqual([
      new Date(expectedTime),
    ]);
  });

  it('runs again at midnight in the new time zone after travel', async () => {
    const context = await createContext();
    context.services.systemSettings.setTimeZone('Asia/Tokyo');

    await updateWidgets(context);

    expect(context.services.backgroundTasks.scheduledTimes).toEqual([
      new Date('2027-01-09T00:00+09:00'),
    ]);
  });

  it('writes no record', async () => {
    const context = await createContext();

    await updateWidgets(context);

    expect(context.stores.recordStore.getState().writeCount).toBe(0);
  });
});

describe('createWidgetUpdater', () => {
  async function createUpdater() {
    const context = await createContext();
    const publish = jest.spyOn(context.services.widgets, 'publishTimeline');
    return {...createWidgetUpdater(context), publish};
  }

  it('merges consecutive requests into one update', async () => {
    const {requestUpdate, publish} = await createUpdater();

    requestUpdate();
    await jest.advanceTimersByTimeAsync(4000);
    requestUpdate();
    await jest.advanceTimersByTimeAsync(5000);

    expect(publish).toHaveBeenCalledTimes(1);
  });

  it('flushes nothing when no update was requested', async () => {
    const {flushUpdate, publish} = await createUpdater();

    await flushUpdate();

    expect(publish).not.toHaveBeenCalled();
  });

  it('repeats a failed update at the next flush', async () => {
    const {requestUpdate, flushUpdate, publish} = await createUpdater();
    publish.mockRejectedValueOnce(new Error('disk full'));
    requestUpdate();
    await flushUpdate();

    await flushUpdate();

    expect(publish).toHaveBeenCalledTimes(2);
  });
});

it('does not react to a pray tap', async () => {
  const {recordStore} = await createTestStores();
  const listener = jest.fn();
  subscribeToWidgetRecords(recordStore, listener);
  const fields = {lastPrayedDate: '2027-01-08', previousPrayedDate: null};

  await recordStore.writeRecords([{type: 'prayerActivity', id: 'id', fields}]);

  expect(listener).not.toHaveBeenCalled();
});
