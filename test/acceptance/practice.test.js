import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {addPracticeCounts} from '../../logic/verses/memoryVerses';
import {
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderApp} from '../renderApp';

const VERSES = [
  createVerseRecord('John 11:35'),
  createVerseRecord('Psalm 46:1'),
];
const ANSWERS_BY_REFERENCE = {'John 11:35': 'Got it', 'Psalm 46:1': 'Missed'};

async function startPractice() {
  const app = await renderApp({
    records: VERSES.flatMap(verse => [verse, createMemorizationRecord(verse)]),
  });
  await app.openTab('Verses');
  await app.pressButton('Practice');
  await app.pressButton('All memorized, 2 verses');
  return app;
}

// The verses come in random order.
async function answerCurrentVerse(app) {
  const reference = screen.getByTestId('practicePage.reference').props.children;
  await app.pressButton('Reveal');
  await app.pressButton(ANSWERS_BY_REFERENCE[reference]);
}

async function readPracticeCounts(app) {
  const {recordStore} = await app.getStores();
  await recordStore.loadRecordTypes(['practiceStats']);
  const records = recordStore.getRecords('practiceStats');
  return VERSES.map(verse =>
    addPracticeCounts(
      verse,
      records.filter(({verseId}) => verseId === verse.id),
    ),
  );
}

describe('acceptance check 11: practicing two memorized verses', () => {
  it('shows the counts in the summary', async () => {
    const app = await startPractice();

    await answerCurrentVerse(app);
    await answerCurrentVerse(app);

    expect(screen.getByLabelText('Got it: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Missed: 1')).toBeOnTheScreen();
  });

  it('raises practiceCorrect or practiceMissed on each verse', async () => {
    const app = await startPractice();

    await answerCurrentVerse(app);
    await answerCurrentVerse(app);

    expect(await readPracticeCounts(app)).toMatchObject([
      {reference: 'John 11:35', practiceCorrect: 1, practiceMissed: 0},
      {reference: 'Psalm 46:1', practiceCorrect: 0, practiceMissed: 1},
    ]);
  });

  it.each([
    ['First letters', 'First letter of the next word'],
    ['Whole words', 'The verse from memory'],
  ])(
    'turns off the keyboard’s suggestions for %s',
    async (inputMode, inputLabel) => {
      const app = await startPractice();

      await app.pressControl('radio', inputMode);

      expect(screen.getByLabelText(inputLabel).props).toMatchObject({
        autoComplete: 'off',
        autoCorrect: false,
        spellCheck: false,
        keyboardType: Platform.select({
          android: 'visible-password',
          ios: 'default',
        }),
      });
    },
  );
});
