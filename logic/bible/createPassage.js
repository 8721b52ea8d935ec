import {formatReference} from './formatReference';

/** Verses are selected by `n`, because a translation can omit a number. */
export function selectVerses(verses, {verseStart, verseEnd}) {
  return verses.filter(({n}) => n >= verseStart && n <= verseEnd);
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
