import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeTopicAI} from '../../dev/fakes/createFakeTopicAI';
import {BibleSourceError} from '../../logic/bible/BibleSourceError';
import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createFakeBibleSource} from '../fakes/createFakeBibleSource';
import {renderRoute} from '../renderRoute';

function renderResults(query, services) {
  return renderRoute({name: 'TopicSearch', params: {query}}, {services});
}

function findSaveButton(reference) {
  return screen.findByRole('button', {name: `Save ${reference}`});
}

describe('preset topics', () => {
  it('lists the verses of a topic that is chosen from its group', async () => {
    const app = await renderResults('');

    await app.pressButton(/^All \d+, Hard times/);
    await app.pressButton('Sleep');

    expect(await findSaveButton('Psalm 4:8')).toBeOnTheScreen();
  });

  it('saves a result with the source topic', async () => {
    const app = await renderResults('can’t sleep');

    await app.pressButton('Save Psalm 4:8');

    const {recordStore} = app.stores;
    await act(() => recordStore.loadRecordTypes(['memoryVerse']));
    expect(recordStore.getRecords('memoryVerse')).toMatchObject([
      {reference: 'Psalm 4:8', source: 'topic'},
    ]);
  });

  it('starts learning a result', async () => {
    const app = await renderResults('sleep');

    await app.pressButton('Learn Psalm 4:8');

    expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('points to emergency help for a crisis topic', async () => {
    await renderResults('suicidal');

    expect(
      await screen.findByText(/call your local emergency number/),
    ).toBeOnTheScreen();
  });
});

describe('when one verse fails to load', () => {
  function renderFailedVerse() {
    const remoteSource = createFakeBibleSource();
    const [, kjvSource] = createBibleSources({csbFeedUrl: ''});
    jest
      .spyOn(remoteSource, 'getPassage')
      .mockRejectedValueOnce(
        new BibleSourceError('timeout', 'request timed out'),
      );
    return renderResults('Anxiety', {bibleSources: [remoteSource, kjvSource]});
  }

  it('lists the other verses', async () => {
    await renderFailedVerse();

    expect(await findSaveButton('1 Peter 5:7')).toBeOnTheScreen();
  });

  it('loads that verse after Try Again', async () => {
    const app = await renderFailedVerse();

    await app.pressButton('Try Again');

    expect(await findSaveButton('Philippians 4:6–7')).toBeOnTheScreen();
  });
});

describe('free text', () => {
  it('gets the preset topics with a note when TopicAI is unavailable', async () => {
    await renderResults('beekeeping');

    expect(
      screen.getByText(/AI suggestions aren’t available/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Anxiety'})).toBeOnTheScreen();
  });

  it('gets the Bible’s text for the valid suggestions only', async () => {
    const references = ['Proverbs 16:24', 'Hezekiah 4:12'];

    await renderResults('beekeeping', {
      topicAI: createFakeTopicAI({status: 'available', references}),
    });

    expect(
      await screen.findByTestId('topicSearchPage.result'),
    ).toHaveTextContent(/Pleasant words are a honeycomb/);
  });

  it('goes to TopicAI once, after typing pauses', async () => {
    const topicAI = createFakeTopicAI({status: 'available'});
    jest.spyOn(topicAI, 'suggestReferences');
    await renderResults('beekeep', {topicAI});

    fireEvent.changeText(
      screen.getByLabelText('Search a topic or feeling'),
      'beekeeping',
    );
    await findSaveButton('Isaiah 41:10');

    expect(topicAI.suggestReferences.mock.calls).toEqual([['beekeeping']]);
  });

  it('gets suggestions after a failure and Try Again', async () => {
    const topicAI = createFakeTopicAI({status: 'failing'});
    const app = await renderResults('beekeeping', {topicAI});
    await screen.findByText('No suggestions this time');
    topicAI.status = 'available';

    await app.pressButton('Try Again');

    expect(await findSaveButton('Isaiah 41:10')).toBeOnTheScreen();
  });
});

describe('Bible words', () => {
  it('highlights adjacent matching words as one phrase', async () => {
    const app = await renderResults('green pastures');

    await app.pressControl('radio', 'Bible words');

    expect(screen.getAllByTestId('highlightedText.match')[0]).toHaveTextContent(
      'green pastures',
    );
  });

  it('highlights only the words that match', async () => {
    const app = await renderResults('green still');

    await app.pressControl('radio', 'Bible words');

    const [firstMatch, secondMatch] = screen.getAllByTestId(
      'highlightedText.match',
    );
    expect([...firstMatch.children, ...secondMatch.children]).toEqual([
      'green',
      'still',
    ]);
  });

  it('searches the other built-in translation on request', async () => {
    const app = await renderResults('suffereth vaunteth');
    await app.pressControl('radio', 'Bible words');

    await app.pressButton('Search the KJV');

    expect(await findSaveButton('1 Corinthians 13:4')).toBeOnTheScreen();
  });
});
