import {act, fireEvent, screen} from '@testing-library/react-native';

import {deleteMemoryVerse} from '../../data/stores/verseActions';
import {addDays} from '../../logic/dates/localDates';
import {createImportedSchedule} from '../../logic/memorization/reviewSchedule';
import {
  createCollectionRecords,
  createDailyVerseRecord,
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderRoute} from '../renderRoute';

const learningVerse = createVerseRecord('John 11:35', {
  createdAt: '2027-01-05T12:00:00.000Z',
});
const dueVerse = createVerseRecord('Psalm 46:1');
const schedule = createImportedSchedule({
  intervalDays: 3,
  dueDate: '2027-01-08',
});
const SAVED_RECORDS = [
  learningVerse,
  dueVerse,
  createMemorizationRecord(dueVerse, schedule),
];
const LEARNING_LABEL = 'John 11:35, Learning';
const DUE_LABEL = 'Psalm 46:1, memorized, Due today';

function renderVersesTab(records = SAVED_RECORDS) {
  return renderRoute({name: 'VersesHome'}, {records});
}

function renderVerseDetail({id: verseId}) {
  return renderRoute(
    {name: 'VerseDetail', params: {verseId}},
    {records: SAVED_RECORDS},
  );
}

function getRowLabels(testID = 'versesPage.savedVerse') {
  return screen
    .queryAllByTestId(testID)
    .map(row => row.props.accessibilityLabel);
}

describe('the list', () => {
  it('counts the verses that are due', async () => {
    await renderVersesTab();

    expect(screen.getByText('1 due today')).toBeOnTheScreen();
  });

  it.each([
    ['Learning', LEARNING_LABEL],
    ['Memorized', DUE_LABEL],
  ])(
    'shows only matching verses under %s',
    async (filterName, expectedLabel) => {
      const app = await renderVersesTab();

      await app.pressControl('radio', filterName);

      expect(getRowLabels()).toEqual([expectedLabel]);
    },
  );

  it('keeps the chosen sort order after a relaunch', async () => {
    const app = await renderVersesTab();

    await app.pressButton('Sort by: Date added');
    await app.pressControl('radio', 'Bible order');
    await screen.unmountAsync();
    await renderRoute({name: 'VersesHome'}, {services: app.services});

    expect(getRowLabels()).toEqual([DUE_LABEL, LEARNING_LABEL]);
  });

  it.each([
    ['Delete', [DUE_LABEL]],
    ['Cancel', [LEARNING_LABEL, DUE_LABEL]],
  ])(
    'obeys %s after the delete accessibility action',
    async (answer, expectedLabels) => {
      const app = await renderVersesTab();

      fireEvent(screen.getByLabelText(LEARNING_LABEL), 'accessibilityAction', {
        nativeEvent: {actionName: 'delete'},
      });
      await app.pressButton(answer);

      expect(getRowLabels()).toEqual(expectedLabels);
    },
  );
});

describe('previous daily verses', () => {
  const dailyVerse = createDailyVerseRecord('2027-01-07', 'Psalm 46:1', {
    translation: 'KJV',
  });

  it('leaves out today’s verse', async () => {
    await renderVersesTab([
      dailyVerse,
      createDailyVerseRecord('2027-01-08', 'John 1:1'),
    ]);

    expect(getRowLabels('versesPage.dailyVerse')).toEqual([
      'Psalm 46:1, Yesterday',
    ]);
  });

  it('checks a reference that is memorized in another translation', async () => {
    await renderVersesTab([...SAVED_RECORDS, dailyVerse]);

    expect(getRowLabels('versesPage.dailyVerse')).toEqual([
      'Psalm 46:1, memorized, Yesterday',
    ]);
  });

  it('reaches a verse that is older than a page of tombstones', async () => {
    const tombstones = Array.from({length: 40}, (_, index) =>
      createDailyVerseRecord(addDays('2026-11-01', index), 'John 1:1', {
        deletedAt: '2027-01-02T12:00:00.000Z',
      }),
    );

    await renderVersesTab([
      ...tombstones,
      createDailyVerseRecord('2026-01-01', 'Psalm 46:1'),
    ]);

    expect(
      await screen.findByLabelText('Psalm 46:1, Jan 1, 2026'),
    ).toBeOnTheScreen();
  });

  it('saves one from its detail screen', async () => {
    const app = await renderVersesTab([dailyVerse]);
    await app.pressButton('Psalm 46:1, Yesterday');

    await app.pressButton('Save to memory');
    await app.pressButton('Back');

    expect(getRowLabels()).toEqual(['Psalm 46:1, Learning']);
  });
});

describe('the verse detail screen', () => {
  it('celebrates a verse that is marked memorized', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressButton('Mark Memorized');

    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  });

  it('asks before unmarking discards a review schedule', async () => {
    const app = await renderVerseDetail(dueVerse);

    await app.pressButton('Memorized');

    expect(
      screen.getByText('Move Psalm 46:1 back to learning?'),
    ).toBeOnTheScreen();
  });

  it('pins the verse to the widget', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressControl('switch', 'Pin to widget');

    expect(screen.getByRole('switch', {name: 'Pin to widget'})).toBeChecked();
  });

  it('says so when the open verse is deleted elsewhere', async () => {
    const {stores} = await renderVerseDetail(learningVerse);

    await act(() => deleteMemoryVerse(stores, learningVerse.id));

    expect(
      await screen.findByText('This verse is no longer saved'),
    ).toBeOnTheScreen();
  });

  it('returns to the list without a deleted verse', async () => {
    const app = await renderVersesTab();
    await app.pressButton(LEARNING_LABEL);

    await app.pressButton('Delete verse');
    await app.pressButton('Delete');

    expect(getRowLabels()).toEqual([DUE_LABEL]);
  });
});

describe('own wording', () => {
  async function typeOwnWording() {
    const app = await renderVerseDetail(learningVerse);
    await app.pressButton('Use my own wording');
    fireEvent.changeText(screen.getByLabelText('Translation'), 'Mine');
    fireEvent.changeText(
      screen.getByLabelText('Verse text'),
      'Jesus <b>cried</b>.',
    );
    return app;
  }

  it('offers no other reference for a saved verse from the Bible', async () => {
    await typeOwnWording();

    expect(screen.queryByLabelText('Reference')).not.toBeOnTheScreen();
  });

  it('shows the saved wording as typed', async () => {
    const app = await typeOwnWording();

    await app.pressButton('Save');

    expect(await screen.findByText('Jesus <b>cried</b>.')).toBeOnTheScreen();
  });

  it('keeps the typed wording when the write fails', async () => {
    const app = await typeOwnWording();
    jest
      .spyOn(app.services.storage.records, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await app.pressButton('Save');

    expect(screen.getByLabelText('Verse text')).toHaveDisplayValue(
      'Jesus <b>cried</b>.',
    );
  });
});

describe('collections', () => {
  function renderCollection() {
    return renderRoute(
      {name: 'Collection', params: {collectionId: 'Comfort'}},
      {
        records: [
          ...SAVED_RECORDS,
          ...createCollectionRecords('Comfort', [dueVerse]),
        ],
      },
    );
  }

  it('opens a collection that is created empty', async () => {
    const app = await renderRoute({name: 'CollectionEditor'});

    fireEvent.changeText(screen.getByLabelText('Name'), 'Advent');
    await app.pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'Advent'}),
    ).toBeOnTheScreen();
  });

  it('adds a verse to a collection that is created from it', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressButton('Collections, None');
    await app.pressButton('New collection');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Short');
    await app.pressButton('Save');

    expect(await screen.findByRole('checkbox', {name: 'Short'})).toBeChecked();
  });

  it('lists a verse that is chosen for the collection', async () => {
    const app = await renderCollection();

    await app.pressButton('Choose verses');
    await app.pressControl('checkbox', 'John 11:35');
    await app.pressButton('Done');

    expect(getRowLabels()).toContain(LEARNING_LABEL);
  });

  it('renames a collection', async () => {
    const app = await renderCollection();

    await app.pressButton('Collection options');
    await app.pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Refuge');
    await app.pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'Refuge'}),
    ).toBeOnTheScreen();
  });

  it('saves every verse of a starter set', async () => {
    const app = await renderRoute({name: 'Collections'});

    await app.pressButton('The “I Am” Sayings');
    await app.pressButton('Add all 7 verses');

    expect(
      await screen.findByText('0 memorized · 7 learning'),
    ).toBeOnTheScreen();
  });
});
