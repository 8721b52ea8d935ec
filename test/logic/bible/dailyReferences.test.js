import dailyReferences from '../../../data/content/dailyReferences.json';
import {selectVerses} from '../../../logic/bible/createPassage';
import {formatReference} from '../../../logic/bible/formatReference';
import {getDailyVerseRange} from '../../../logic/bible/getDailyVerseRange';
import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';

const verseRanges = dailyReferences.map(parseFormattedReference);
const bibleSources = createBibleSources({csbFeedUrl: ''});

function countVerses({verseStart, verseEnd}) {
  return verseEnd - verseStart + 1;
}

function readVerses(bibleSource, verseRange) {
  const chapters = bibleSource.getBookChapters(verseRange.book);
  return selectVerses(chapters[verseRange.chapter - 1], verseRange);
}

it('has a reference for every day of a leap year', () => {
  expect(verseRanges.filter(Boolean)).toHaveLength(366);
});

it('uses no verse twice', () => {
  const verses = verseRanges.flatMap(range =>
    readVerses(bibleSources[0], range),
  );

  expect(new Set(verses).size).toBe(verses.length);
});

it('has at most three verses a day', () => {
  expect(verseRanges.filter(range => countVerses(range) > 3)).toEqual([]);
});

it.each(bibleSources)(
  'has text for every verse in the $translation.id',
  bibleSource => {
    const incompleteRanges = verseRanges.filter(
      range => readVerses(bibleSource, range).length !== countVerses(range),
    );

    expect(incompleteRanges).toEqual([]);
  },
);

it.each([
  ['2027-01-01', 'Lamentations 3:22–23'],
  ['2027-01-08', 'Psalm 119:105'],
  ['2027-12-25', 'Luke 2:10–11'],
  ['2028-12-25', 'Luke 2:13–14'],
  ['2028-12-31', 'Hebrews 13:8'],
])('gives %s the verse %s', (localDate, reference) => {
  expect(formatReference(getDailyVerseRange(dailyReferences, localDate))).toBe(
    reference,
  );
});
