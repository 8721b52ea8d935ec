import {createJournalDraft} from '../../../data/journal/createJournalDraft';
import {createJournalEntryFields} from '../../../logic/journal/createJournalEntryFields';
import {createLine, getPlainText} from '../../../logic/journal/lines';
import {getActiveDates} from '../../../logic/streaks/monthlyActivity';
import {createJournalEntry} from '../../factories/createJournalEntry';
import {createTestStorage} from '../../factories/createTestStorage';
import {createTestStores} from '../../factories/createTestStores';

const TODAY = '2027-01-08';

async function openDraft({localDate = TODAY, markdown} = {}) {
  const records = markdown ? [createJournalEntry(localDate, markdown)] : [];
  const storage = createTestStorage({records});
  const stores = await createTestStores({storage});
  const {recordStore} = stores;
  await recordStore.loadRecordTypes([
    'journalEntry',
    'monthlyActivity',
    'conflictCopy',
  ]);
  const draft = createJournalDraft(stores, localDate);
  return {
    draft,
    stores,
    writeSpy: jest.spyOn(storage.records, 'setMany'),
    setText: text => draft.setLines([createLine('p', text)]),
    getEntry: () => recordStore.getRecord('journalEntry', localDate),
    getActivityDates: () =>
      getActiveDates(recordStore.getRecords('monthlyActivity'), 'journal'),
    storeOtherVersion: body =>
      recordStore.writeRecords([
        {
          type: 'journalEntry',
          id: localDate,
          fields: createJournalEntryFields(localDate, body),
        },
      ]),
  };
}

async function typeEverySecond(setText, secondCount) {
  for (let second = 1; second <= secondCount; second += 1) {
    setText(`Second ${second}`);
    await jest.advanceTimersByTimeAsync(1000);
  }
}

beforeEach(() => jest.useFakeTimers({now: new Date(`${TODAY}T23:55`)}));
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('waits for 3 s of idle time', async () => {
    const {setText, getEntry} = await openDraft();

    setText('Grace');
    await jest.advanceTimersByTimeAsync(2999);

    expect(getEntry()).toBeNull();
  });

  it('saves a draft after 3 s of idle time', async () => {
    const {setText, getEntry} = await openDraft();

    setText('Grace');
    await jest.advanceTimersByTimeAsync(3000);

    expect(getEntry()).toMatchObject({body: 'Grace', isDraft: true});
  });

  it('saves every 10 s during a minute of typing with no pause', async () => {
    const {setText, getEntry, writeSpy} = await openDraft();

    await typeEverySecond(setText, 60);

    expect(writeSpy).toHaveBeenCalledTimes(6);
    expect(getEntry().body).toBe('Second 60');
  });
});

describe('leaving the editor', () => {
  it('clears isDraft', async () => {
    const {draft, setText, getEntry} = await openDraft();
    setText('Grace');
    await draft.saveDraft();

    await draft.finishDraft();

    expect(getEntry()).toMatchObject({body: 'Grace', isDraft: false});
  });

  it('deletes an entry whose text was removed', async () => {
    const {draft, setText, getEntry} = await openDraft({markdown: 'Grace'});

    setText(' ');
    await draft.finishDraft();

    expect(getEntry()).toBeNull();
  });

  it('keeps the last typed text in a deleted entry', async () => {
    const {draft, setText, stores} = await openDraft({markdown: 'Grace'});

    setText('Grace upon grace');
    await draft.deleteEntry();
    await draft.finishDraft();

    expect(
      stores.recordStore.getRecordMap('journalEntry').get(TODAY),
    ).toMatchObject({body: 'Grace upon grace', deletedAt: expect.any(String)});
  });
});

describe('journal activity', () => {
  it.each([
    ['one character today', TODAY, 'a', [TODAY]],
    ['whitespace', TODAY, ' ', []],
    ['a backdated entry', '2027-01-07', 'Grace', []],
  ])('after %s', async (_description, localDate, text, expectedDates) => {
    const {draft, setText, getActivityDates} = await openDraft({localDate});

    setText(text);
    await draft.finishDraft();

    expect(getActivityDates()).toEqual(expectedDates);
  });

  it('counts for the date on which the entry was opened', async () => {
    const {draft, setText, getActivityDates, stores} = await openDraft();
    jest.setSystemTime(new Date('2027-01-09T00:10'));
    stores.clockStore.getState().updateClock();

    setText('Grace');
    await draft.finishDraft();

    expect(getActivityDates()).toEqual([TODAY]);
  });
});

describe('a version that arrives while the editor is open', () => {
  it('does not replace the lines', async () => {
    const {draft, storeOtherVersion} = await openDraft({markdown: 'Mine'});

    await storeOtherVersion('Theirs');

    expect(getPlainText(draft.getState().lines)).toBe('Mine');
  });

  it('is kept as one conflict copy however often the editor saves', async () => {
    const {draft, setText, storeOtherVersion, stores} = await openDraft();
    await storeOtherVersion('Theirs');

    await typeEverySecond(setText, 25);
    await draft.finishDraft();

    expect(stores.recordStore.getRecords('conflictCopy')).toMatchObject([
      {recordFields: {body: 'Theirs'}},
    ]);
  });

  it('stays when the editor is left with no further change', async () => {
    const {draft, setText, storeOtherVersion, getEntry} = await openDraft();
    setText('Mine');
    await draft.saveDraft();
    await storeOtherVersion('Mine, continued');

    await draft.finishDraft();

    expect(getEntry().body).toBe('Mine, continued');
  });
});

describe('the length limit', () => {
  it.each([
    [100000, null],
    [100001, 'tooLong'],
  ])('with %i emoji sets errorCode to %s', async (emojiCount, errorCode) => {
    const {draft, setText} = await openDraft();

    setText('🙏'.repeat(emojiCount));
    await draft.saveDraft();

    expect(draft.getState().errorCode).toBe(errorCode);
  });
});
