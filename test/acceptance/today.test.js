import {screen} from '@testing-library/react-native';

import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createFakeBibleSource} from '../fakes/createFakeBibleSource';
import {renderApp} from '../renderApp';

const DAILY_VERSE_TEXT =
  'Your word is a lamp to my feet, and a light for my path.';

describe('acceptance check 1: a fresh install', () => {
  async function completeOnboarding() {
    const app = await renderApp({deviceValues: {isOnboarded: false}});
    await app.pressButton('Continue');
    await app.pressButton('Begin');
    return app;
  }

  it('shows the verse of the current date on Today', async () => {
    await completeOnboarding();

    expect(await screen.findByText(DAILY_VERSE_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['Verses', 'Save a verse to start memorizing.'],
    ['Prayer', 'Add someone to pray for.'],
    ['Journal', 'Write your first entry.'],
  ])('shows the empty state of %s', async (tabName, sentence) => {
    const app = await completeOnboarding();

    await app.openTab(tabName);

    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  });
});

describe('acceptance check 2: Mark Memorized on the daily verse', () => {
  it('plays confetti', async () => {
    const app = await renderApp();

    await app.pressButton('Mark Memorized');

    expect(screen.getByTestId('celebration.confetti')).toBeOnTheScreen();
  });

  it('lists the verse in Verses with a checkmark', async () => {
    const app = await renderApp();

    await app.pressButton('Mark Memorized');
    await app.openTab('Verses');

    expect(
      await screen.findByRole('button', {name: /^Psalm 119:105.*memorized/}),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 3: Mark Memorized with reduce motion on', () => {
  it('shows a checkmark in place of confetti', async () => {
    const app = await renderApp({isMotionReduced: true});

    await app.pressButton('Mark Memorized');

    expect(screen.getByTestId('celebration.checkmark')).toBeOnTheScreen();
    expect(screen.queryByTestId('celebration.confetti')).toBeNull();
  });

  it('follows the setting when it changes while the app is open', async () => {
    const app = await renderApp();

    await app.device.setReduceMotion(true);
    await app.pressButton('Mark Memorized');

    expect(screen.queryByTestId('celebration.confetti')).toBeNull();
  });
});

describe('acceptance check 4: the first launch of the day in airplane mode', () => {
  async function renderOffline() {
    const remoteSource = createFakeBibleSource({errorCode: 'offline'});
    const [, kjvSource] = createBibleSources({csbFeedUrl: ''});
    const app = await renderApp({
      services: {bibleSources: [remoteSource, kjvSource]},
    });
    return {app, remoteSource};
  }

  it('shows an error with Try Again', async () => {
    await renderOffline();

    expect(await screen.findByTestId('passageError')).toHaveTextContent(
      /offline.*Try Again/,
    );
  });

  it('loads the verse on Try Again once online', async () => {
    const {app, remoteSource} = await renderOffline();

    remoteSource.setErrorCode(null);
    await app.pressButton('Try Again');

    expect(await screen.findByText(DAILY_VERSE_TEXT)).toBeOnTheScreen();
  });

  it('shows a built-in translation, by name, when the user asks for it', async () => {
    const {app} = await renderOffline();

    await app.pressButton(/KJV/);

    expect(await screen.findByText('Psalm 119:105 · KJV')).toBeOnTheScreen();
  });
});
