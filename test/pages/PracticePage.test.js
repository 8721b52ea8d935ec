import {screen} from '@testing-library/react-native';

import {
  createCollectionRecords,
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderApp} from '../renderApp';
import {typeFirstLetters} from '../typeFirstLetters';

const VERSE = createVerseRecord('1 Thessalonians 5:17');

async function startReview() {
  const app = await renderApp({
    records: [VERSE, createMemorizationRecord(VERSE)],
  });
  await app.pressButton('Start review');
  return app;
}

async function enterWholeWords(app, text) {
  await app.pressControl('radio', 'Whole words');
  await app.user.paste(screen.getByLabelText('The verse from memory'), text);
}

it('is ready for typing after one tap on Today', async () => {
  await startReview();

  expect(screen.getByLabelText('First letter of the next word')).toHaveProp(
    'autoFocus',
    true,
  );
});

it('hides the text until it is revealed', async () => {
  await startReview();

  expect(
    screen.queryByText(/ceasing/, {includeHiddenElements: true}),
  ).toBeNull();
});

it.each([
  ['pwc', 'That looks right, but you decide.'],
  ['pwm', 'That looks like a miss, but you decide.'],
])('follows the keys %s with the suggestion "%s"', async (keys, suggestion) => {
  await startReview();

  await typeFirstLetters(keys);

  expect(screen.getByText(suggestion)).toBeOnTheScreen();
});

it('describes the mistakes in dictated text', async () => {
  const app = await startReview();

  await enterWholeWords(app, 'Always pray without stopping.');
  await app.pressButton('Check');

  expect(
    screen.getByLabelText('Extra: Always. Pray without ceasing, not stopping.'),
  ).toBeOnTheScreen();
});

it('asks before closing over typed words', async () => {
  const app = await startReview();

  await enterWholeWords(app, 'Pray');
  await app.pressButton('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('keeps typed words through a change of input mode', async () => {
  const app = await startReview();
  await enterWholeWords(app, 'Pray');

  await app.pressControl('radio', 'Aloud');
  await app.pressControl('radio', 'Whole words');

  expect(screen.getByLabelText('The verse from memory')).toHaveDisplayValue(
    'Pray',
  );
});

it('remembers the input mode after a relaunch', async () => {
  const app = await startReview();
  await app.pressControl('radio', 'Aloud');

  const relaunchedApp = await app.relaunchApp();
  await relaunchedApp.pressButton('Start review');

  expect(screen.getByRole('radio', {name: 'Aloud'})).toBeChecked();
});

it('stays on the verse when its answer cannot be saved', async () => {
  const app = await startReview();
  await app.pressButton('Reveal');
  jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await app.pressButton('Got it');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Got it'})).toBeOnTheScreen();
});

it('repeats a missed verse from the summary', async () => {
  const app = await startReview();
  await app.pressButton('Reveal');
  await app.pressButton('Missed');

  await app.pressButton('Try the missed verse again');

  expect(screen.getByTestId('practicePage.reference')).toHaveTextContent(
    VERSE.reference,
  );
});

it('lists a missed word on the verse’s detail screen', async () => {
  const app = await startReview();
  await typeFirstLetters('pwm');
  await app.pressButton('Got it');
  await app.pressButton('Done');

  await app.openTab('Verses');
  await app.pressButton(/^1 Thessalonians 5:17/);

  expect(screen.getByLabelText('ceasing, missed once')).toBeOnTheScreen();
});

it('practices only the chosen collection', async () => {
  const otherVerse = createVerseRecord('John 11:35');
  const app = await renderApp({
    records: [
      ...[VERSE, otherVerse].flatMap(verse => [
        verse,
        createMemorizationRecord(verse),
      ]),
      ...createCollectionRecords('Short', [otherVerse]),
    ],
  });
  await app.openTab('Verses');
  await app.pressButton('Practice');

  await app.pressButton('Short, 1 verse');

  expect(screen.getByText('1 of 1 · WEB')).toBeOnTheScreen();
});

it('shows the empty state when nothing is memorized', async () => {
  const app = await renderApp({records: [VERSE]});
  await app.openTab('Verses');

  await app.pressButton('Practice');

  expect(screen.getByText('Nothing to practice yet')).toBeOnTheScreen();
});
