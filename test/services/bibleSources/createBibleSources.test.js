import {createBibleSources} from '../../../services/bibleSources/createBibleSources';

const [webSource] = createBibleSources({csbFeedUrl: ''});

it.each([
  ['', ['WEB', 'KJV']],
  ['https://feed.example', ['CSB', 'WEB', 'KJV']],
])(
  'orders the translations for csbFeedUrl %j as %j',
  (csbFeedUrl, expectedIds) => {
    const bibleSources = createBibleSources({csbFeedUrl});

    expect(bibleSources.map(source => source.translation.id)).toEqual(
      expectedIds,
    );
  },
);

it('keeps the verse numbers around a verse that the WEB omits', async () => {
  const {verses} = await webSource.getPassage('Acts', 8, 36, 38);

  expect(verses.map(verse => verse.n)).toEqual([36, 38]);
});

it.each([
  ['Luke', 17, 36],
  ['Acts', 8, 37],
  ['Rom', 16, 25],
])('rejects %s %i:%i, which the WEB omits', async (book, chapter, verse) => {
  await expect(
    webSource.getPassage(book, chapter, verse, verse),
  ).rejects.toMatchObject({code: 'omittedVerse'});
});
