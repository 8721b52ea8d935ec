import {fireEvent, screen} from '@testing-library/react-native';
import {addDays} from '../../logic/dates/localDates';
import {createDailyVerseRecord} from '../factories/verseRecords';
import {renderRoute} from '../renderRoute';
import {
  DUE_LABEL,
  getRowLabels,
  LEARNING_LABEL,
  renderVersesTab,
  SAVED_RECORDS,
} from '../savedVerses';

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
