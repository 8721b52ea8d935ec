import {fetchPassage} from '../../../data/queries/fetchPassage';
import {removeExpiredPassages} from '../../../data/queries/passageCache';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';
import {createFakeBibleSource} from '../../fakes/createFakeBibleSource';
import {createFakeStorage} from '../../fakes/createFakeStorage';

const JOHN_11_35 = {book: 'John', chapter: 11, verseStart: 35, verseEnd: 35};
const CACHE_KEY = 'passage:WEB:John 11:35';

function createRemoteContext(cachedValues) {
  return {
    bibleSource: createFakeBibleSource(),
    cache: createFakeStorage(cachedValues),
  };
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T07:00')}));

it('joins the verses into a passage that names its translation', async () => {
  const verseRange = {book: '1Thess', chapter: 5, verseStart: 16, verseEnd: 17};

  expect(await fetchPassage(createRemoteContext(), verseRange)).toEqual({
    ...verseRange,
    reference: '1 Thessalonians 5:16–17',
    translation: 'WEB',
    text: 'Always rejoice. Pray without ceasing.',
    verses: [
      {n: 16, text: 'Always rejoice.'},
      {n: 17, text: 'Pray without ceasing.'},
    ],
  });
});

it('serves a fetched passage from the cache when offline', async () => {
  const context = createRemoteContext();
  await fetchPassage(context, JOHN_11_35);

  context.bibleSource.setErrorCode('offline');

  expect((await fetchPassage(context, JOHN_11_35)).text).toBe('Jesus wept.');
});

it('rejects when offline with an empty cache', async () => {
  const context = createRemoteContext();

  context.bibleSource.setErrorCode('offline');

  await expect(fetchPassage(context, JOHN_11_35)).rejects.toMatchObject({
    code: 'offline',
  });
});

it.each([
  ['2027-02-06T07:00', 1],
  ['2027-02-07T07:00', 2],
])(
  'with a cache lifetime of 30 days, has made by %s a total of %i requests',
  async (time, requestCount) => {
    const context = createRemoteContext();
    await fetchPassage(context, JOHN_11_35);

    jest.setSystemTime(new Date(time));
    await fetchPassage(context, JOHN_11_35);

    expect(context.bibleSource.requests).toHaveLength(requestCount);
  },
);

it('requests the passage when its cache entry is corrupt', async () => {
  const context = createRemoteContext({[CACHE_KEY]: '{"verses": ['});

  expect((await fetchPassage(context, JOHN_11_35)).text).toBe('Jesus wept.');
});

it('returns the passage when the cache cannot be written', async () => {
  const context = createRemoteContext();
  jest
    .spyOn(context.cache, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect((await fetchPassage(context, JOHN_11_35)).text).toBe('Jesus wept.');
});

it('does not cache built-in text', async () => {
  const [bibleSource] = createBibleSources({csbFeedUrl: ''});
  const cache = createFakeStorage();

  await fetchPassage({bibleSource, cache}, JOHN_11_35);

  expect(await cache.getAllKeys()).toEqual([]);
});

it('removes only the passages that are past the cache lifetime', async () => {
  const context = createRemoteContext({
    'passage:WEB:John 3:16': JSON.stringify({
      verses: [],
      fetchedAt: '2026-12-01T12:00:00Z',
    }),
  });
  await fetchPassage(context, JOHN_11_35);

  await removeExpiredPassages(context.cache, context.bibleSource.translation);

  expect(await context.cache.getAllKeys()).toEqual([CACHE_KEY]);
});
