import starterSets from '../../../data/content/starterSets.json';
import topicIndex from '../../../data/content/topics.json';
import {selectVerses} from '../../../logic/bible/createPassage';
import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';

function hasEveryVerse(bibleSource, reference) {
  const verseRange = parseFormattedReference(reference);
  const {book, chapter, verseStart, verseEnd} = verseRange;
  const chapterVerses = bibleSource.getBookChapters(book)[chapter - 1];
  return (
    selectVerses(chapterVerses, verseRange).length === verseEnd - verseStart + 1
  );
}

it('has at least 150 topics with distinct names', () => {
  expect(
    new Set(topicIndex.map(topic => topic.name)).size,
  ).toBeGreaterThanOrEqual(150);
});

it('gives each topic 10 to 20 references', () => {
  const invalidTopics = topicIndex.filter(
    ({references}) => references.length < 10 || references.length > 20,
  );

  expect(invalidTopics).toEqual([]);
});

it('repeats no reference within a topic or starter set', () => {
  const invalidLists = [...topicIndex, ...starterSets].filter(
    ({references}) => new Set(references).size < references.length,
  );

  expect(invalidLists).toEqual([]);
});

it.each(createBibleSources({csbFeedUrl: ''}))(
  'has $translation.id text for every reference',
  bibleSource => {
    const references = [...topicIndex, ...starterSets].flatMap(
      list => list.references,
    );

    expect(
      references.filter(reference => !hasEveryVerse(bibleSource, reference)),
    ).toEqual([]);
  },
);
