import {fireEvent, screen} from '@testing-library/react-native';

import {addDays} from '../../logic/dates/localDates';
import {getJournalPrompt} from '../../logic/journal/getJournalPrompt';
import {createJournalEntry} from '../factories/createJournalEntry';
import {createRecord} from '../factories/createRecord';
import {getEntryInput} from '../journalDriver';
import {renderApp} from '../renderApp';

const YESTERDAY_ENTRY = createJournalEntry('2027-01-07', 'A quiet morning');

async function renderJournal(records) {
  const app = await renderApp({records});
  await app.openTab('Journal');
  return app;
}

function createDailyEntries(entryCount, fields) {
  return Array.from({length: entryCount}, (_, index) =>
    createJournalEntry(addDays('2027-01-07', -index), `Rain ${index}`, fields),
  );
}

describe('the entry list', () => {
  it('shows an entry written for a past date', async () => {
    const app = await renderJournal();

    await app.pressButton('Tuesday, January 5, 2027');
    await app.user.type(getEntryInput(), 'Snow');
    await app.pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Tuesday, January 5, 2027. Snow'}),
    ).toBeOnTheScreen();
  });

  it('reaches an entry behind pages of deleted ones', async () => {
    await renderJournal([
      ...createDailyEntries(100, {deletedAt: '2027-01-07T12:00:00.000Z'}),
      createJournalEntry('2020-05-01', 'Still here'),
    ]);

    expect(await screen.findByText('Still here')).toBeOnTheScreen();
  });

  it('loads on Try Again after a failed read', async () => {
    const app = await renderApp({records: [YESTERDAY_ENTRY]});
    await app.device.advanceTime(1000);
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const readSpy = jest
      .spyOn(app.services.storage.records, 'getMany')
      .mockRejectedValue(new Error('disk I/O error'));
    await app.openTab('Journal');
    readSpy.mockRestore();

    await app.pressButton('Try Again');

    expect(screen.getByText('A quiet morning')).toBeOnTheScreen();
  });

  it('opens a reference in the reader', async () => {
    const app = await renderJournal([
      createJournalEntry('2027-01-07', '> **Psalm 117:1 (WEB)**'),
    ]);

    await app.pressButton('Read Psalm 117:1');

    expect(await screen.findByText('Psalm 117')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it('marks a day that has an entry', async () => {
    await renderJournal([YESTERDAY_ENTRY]);

    expect(
      screen.getByLabelText('Thursday, January 7, 2027, has an entry'),
    ).toBeOnTheScreen();
  });

  it('moves the list to a month of another year', async () => {
    const app = await renderJournal([
      ...createDailyEntries(60),
      createJournalEntry('2018-03-14', 'Moving day'),
    ]);

    await app.pressButton('January 2027');
    await app.pressButton('Jump to a year');
    await app.pressControl('radio', '2018');
    await app.pressButton('March 2018');

    expect(screen.getByText('Moving day')).toBeOnTheScreen();
  });

  it('offers earlier years once the earliest is selected', async () => {
    const app = await renderJournal();
    await app.pressButton('January 2027');
    await app.pressButton('Jump to a year');

    await app.pressControl('radio', '2024');

    expect(screen.getByText('2020')).toBeOnTheScreen();
  });
});

describe('the prompt', () => {
  it('is shown until today has an entry', async () => {
    await renderJournal([YESTERDAY_ENTRY]);

    expect(screen.getByText(getJournalPrompt('2027-01-08'))).toBeOnTheScreen();
  });

  it('gives way to a plain invitation when switched off', async () => {
    await renderJournal([
      YESTERDAY_ENTRY,
      createRecord('setting', 'journalPromptsEnabled', {value: false}),
    ]);

    expect(screen.getByText('What is on your heart today?')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  async function writeAfterActiveDays(journal) {
    const app = await renderJournal([
      createRecord('monthlyActivity', '2027-01:other', {
        month: '2027-01',
        reading: [],
        prayer: [],
        journal,
      }),
    ]);
    await app.pressButton('Write today’s entry');
    await app.user.type(getEntryInput(), 'Joy');
    await app.pressButton('Back');
  }

  it('celebrates the third day in a row', async () => {
    await writeAfterActiveDays([6, 7]);

    expect(screen.getByText('3 days in a row')).toBeOnTheScreen();
  });

  it('does not celebrate the fourth', async () => {
    await writeAfterActiveDays([5, 6, 7]);

    expect(screen.queryByText(/days in a row/)).not.toBeOnTheScreen();
  });
});

describe('On This Day', () => {
  it('opens an entry from an earlier year', async () => {
    const app = await renderJournal([
      createJournalEntry('2024-01-08', 'Frost'),
    ]);

    await app.pressButton('On this day, 1 memory');
    await app.pressButton('Journal entry. Jan 8, 2024. Frost');

    expect(getEntryInput()).toHaveDisplayValue('Frost');
  });
});

describe('Search', () => {
  async function searchJournal(records, query) {
    const app = await renderJournal(records);
    await app.pressButton('Search');
    fireEvent.changeText(screen.getByLabelText('Search Lamplit'), query);
    return app;
  }

  it('shows an edit on returning from a result', async () => {
    const app = await searchJournal([YESTERDAY_ENTRY], 'quiet');

    await app.pressButton('Journal entry. Jan 7, 2027. A quiet morning');
    await app.user.type(getEntryInput(), '!');
    await app.pressButton('Back');

    expect(screen.getByTestId('recordRow')).toHaveTextContent(/morning!$/);
  });

  it('shows the whole group on request', async () => {
    const app = await searchJournal(createDailyEntries(5), 'rain');

    await app.pressButton('Show all 5 in Journal entries');

    expect(screen.getAllByTestId('recordRow')).toHaveLength(5);
  });

  it('lists entries first when opened from the Journal tab', async () => {
    const blessing = createRecord('blessing', 'b1', {
      text: 'A quiet house',
      date: '2027-01-08',
    });

    await searchJournal([blessing, YESTERDAY_ENTRY], 'quiet');

    const [firstRow] = await screen.findAllByTestId('recordRow');
    expect(firstRow).toHaveTextContent(/A quiet morning/);
  });

  it('says when nothing matches', async () => {
    await searchJournal([YESTERDAY_ENTRY], 'thunder');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
