import {selectVerses} from '../bible/createPassage';
import {formatReference} from '../bible/formatReference';
import {toggleVerse} from '../bible/verseSelection';
import {splitSegments} from '../memorization/splitPassage';

// A segment is `{n, text}`: a verse or, in text without verse numbers, a
// sentence numbered from 1. A selection is a range of those numbers.

// Longer Scripture is too small to read on a card.
const MAX_PASSAGE_LENGTH = 900;

function joinSegments(segments, selection) {
  return selectVerses(segments, selection)
    .map(segment => segment.text)
    .join(' ');
}

export function fitsOnCard(text) {
  return text.length <= MAX_PASSAGE_LENGTH;
}

export function hasVerseNumbers(passage) {
  return Boolean(passage.verses ?? passage.verseBoundaries?.length);
}

export function getCardSegments(passage) {
  return (
    passage.verses ??
    splitSegments(passage).map(({verseNumber, text}, index) => ({
      n: verseNumber ?? index + 1,
      text,
    }))
  );
}

/** Like toggleVerse, but a range that would be empty or too long restarts at `number`. */
export function toggleSegment(selection, number, segments) {
  const numbers = segments.map(segment => segment.n);
  const nextSelection = toggleVerse(selection, number, numbers);
  return nextSelection && fitsOnCard(joinSegments(segments, nextSelection))
    ? nextSelection
    : {verseStart: number, verseEnd: number};
}

/** Returns `{reference, translation, text}` for the selected segments of `passage`. */
export function createCardExcerpt(passage, segments, selection) {
  const {reference, translation} = passage;
  const text = joinSegments(segments, selection);
  if (hasVerseNumbers(passage)) {
    return {
      reference: formatReference({...passage, ...selection}),
      translation,
      text,
    };
  }
  const prefix = selection.verseStart > 1 ? '… ' : '';
  const suffix = selection.verseEnd < segments.length ? ' …' : '';
  return {reference, translation, text: prefix + text + suffix};
}
