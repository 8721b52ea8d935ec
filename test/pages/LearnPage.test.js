import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {deleteMemoryVerse} from '../../data/stores/verseActions';
import {createFakeLinks} from '../../dev/fakes/createFakeLinks';
import {createFakeSpeech} from '../../dev/fakes/createFakeSpeech';
import {createRecord} from '../factories/createRecord';
import {createVerseRecord} from '../factories/verseRecords';
import {createFakeBibleSource} from '../fakes/createFakeBibleSource';
import {renderApp} from '../renderApp';
import {typeFirstLetters} from '../typeFirstLetters';

// God is our refuge and strength, a very present help in trouble.
const VERSE = createVerseRecord('Psalm 46:1');
const PHRASES = [
  'God is our refuge and strength,',
  'a very present help in trouble.',
];

async function openStep(step, {verse = VERSE, records = [], services} = {}) {
  const app = await renderApp({
    records: [verse, ...records],
    deviceValues: {learnPositions: {[verse.id]: {lessonIndex: 0, step}}},
    services: {
      links: createFakeLinks({initialUrl: `lamplit://verse/${verse.id}`}),
      ...services,
    },
  });
  await app.pressButton('Continue learning');
  return app;
}

describe('listening', () => {
  it('starts over after the last phrase while Repeat is on', async () => {
    const app = await openStep(1);
    const {speech} = app.services;
    await app.pressButton('Listen');
    await app.pressControl('switch', 'Repeat');

    await act(speech.finishUtterance);
    await act(speech.finishUtterance);

    expect(speech.spokenTexts).toEqual([...PHRASES, PHRASES[0]]);
  });

  it('ends after the last phrase while Repeat is off', async () => {
    const app = await openStep(1);
    const {speech} = app.services;
    await app.pressButton('Listen');

    await act(speech.finishUtterance);
    await act(speech.finishUtterance);

    expect(speech.spokenTexts).toEqual(PHRASES);
  });

  it('stops the voice when the step is left', async () => {
    const app = await openStep(1);
    const stopSpeaking = jest.spyOn(app.services.speech, 'stopSpeaking');
    await app.pressButton('Listen');

    await app.pressButton('Skip');

    expect(stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it('explains a voice that fails', async () => {
    const app = await openStep(1, {
      services: {speech: createFakeSpeech({isFailing: true})},
    });

    await app.pressButton('Listen');

    expect(screen.getByText(/couldn’t read this aloud/)).toBeOnTheScreen();
  });

  it('is not offered for a translation that forbids speech', async () => {
    const source = createFakeBibleSource();
    const translation = {...source.translation, allowsSpeech: false};

    await openStep(1, {services: {bibleSources: [{...source, translation}]}});

    expect(screen.queryByRole('button', {name: 'Listen'})).toBeNull();
  });
});

it('hides first the word that the user tends to miss', async () => {
  const verse = createVerseRecord('1 Thessalonians 5:17');
  const stats = createRecord('practiceStats', `${verse.id}:tablet`, {
    verseId: verse.id,
    correctCount: 0,
    missedCount: 1,
    missedWordCounts: {1: 1},
  });
  const app = await openStep(2, {verse, records: [stats]});

  await app.pressButton('Hidden word');

  expect(screen.getByRole('button', {name: 'without'})).toBeExpanded();
});

it.each([0, 1, 2])('accepts tile %i of three identical tiles', async index => {
  const verse = createVerseRecord('John 14:6', {
    text: 'the way, the truth, the life',
  });
  const app = await openStep(3, {verse});

  await app.user.press(screen.getAllByRole('button', {name: 'the'})[index]);

  expect(screen.getByText('1 of 6 words')).toBeOnTheScreen();
});

it('announces the word that a wrong key reveals', async () => {
  await openStep(4);

  await typeFirstLetters('p');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Missed: God.',
  );
});

describe('recall', () => {
  it('celebrates a recall above 90 percent and its reference', async () => {
    const app = await openStep(5);
    await typeFirstLetters('giomasavphit');
    await app.pressButton('Continue');

    await app.user.paste(
      screen.getByLabelText('Book, chapter and verse'),
      'ps 46 1',
    );
    await app.pressButton('Check');

    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  });

  it('does not go on below 90 percent', async () => {
    await openStep(5);

    await typeFirstLetters('giomasavphim');

    expect(screen.getByText('83% · Keep going')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
  });

  it('moves to the next verse of a passage', async () => {
    const app = await openStep(5, {
      verse: createVerseRecord('1 Thessalonians 5:16–17'),
    });
    await typeFirstLetters('ar');

    await app.pressButton('Continue');

    expect(screen.getByText('Verse 17')).toBeOnTheScreen();
  });
});

it('explains that a text without words cannot be learned', async () => {
  await openStep(1, {verse: createVerseRecord('John 11:35', {text: '🙏'})});

  expect(screen.getByText(/has no words yet/)).toBeOnTheScreen();
});

it('explains that a verse was deleted while it is open', async () => {
  const app = await openStep(4);
  const stores = await app.getStores();

  await act(() => deleteMemoryVerse(stores, VERSE.id));

  expect(screen.getByText(/Save it again to keep learning/)).toBeOnTheScreen();
});

it('resumes after a relaunch at the step that was reached', async () => {
  const app = await openStep(2);
  await app.pressButton('Skip');

  const relaunchedApp = await app.relaunchApp();
  await relaunchedApp.pressButton('Continue learning');

  expect(screen.getByText('Tap the words in order')).toBeOnTheScreen();
});
