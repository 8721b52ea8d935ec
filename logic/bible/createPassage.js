import {formatReference} from './formatReference';
import {includesVerse} from './verseSelection';

/** Verses are selected by `n`, because a translation can omit a number. */
export function selectVerses(verses, verseRange) {
  return verses.filter(verse => includesVerse(verseRange, verse.n));
}

/** Builds the passage for `verseRange` from `verses`, which may hold the whole chapter. */
export function createPassage(verseRange, translation, verses) {
  const {book, chapter, verseStart, verseEnd} = verseRange;
  const selectedVerses = selectVerses(verses, verseRange);
  return {
    reference: formatReference(verseRange),
    book,
    chapter,
    verseStart,
    verseEnd,
    translation,
    text: selectedVerses.map(verse => verse.text).join(' '),
    verses: selectedVerses,
  };
}

/** Returns the verses `verseStart` to `verseEnd` of `passage` as a passage of their own. */
export function slicePassage(passage, {verseStart, verseEnd}) {
  const {book, chapter, translation, verses} = passage;
  return createPassage(
    {book, chapter, verseStart, verseEnd},
    translation,
    verses,
  );
}
