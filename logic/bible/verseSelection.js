// A selection is `{verseStart, verseEnd}`, or null.

export function includesVerse(selection, verseNumber) {
  return (
    selection !== null &&
    verseNumber >= selection.verseStart &&
    verseNumber <= selection.verseEnd
  );
}

export function listVerseNumbers({verseStart, verseEnd}) {
  return Array.from(
    {length: verseEnd - verseStart + 1},
    (_, index) => verseStart + index,
  );
}

/**
 * Returns the selection after a tap on `verseNumber`. A tap outside extends the
 * range, a tap on either end removes that verse, and a tap inside ends the range
 * there. `verseNumbers` holds the selectable numbers in order, and may have gaps.
 */
export function toggleVerse(selection, verseNumber, verseNumbers) {
  const {verseStart = verseNumber, verseEnd = verseNumber} = selection ?? {};
  if (!includesVerse(selection, verseNumber)) {
    return {
      verseStart: Math.min(verseStart, verseNumber),
      verseEnd: Math.max(verseEnd, verseNumber),
    };
  }
  if (verseNumber > verseStart && verseNumber < verseEnd) {
    return {verseStart, verseEnd: verseNumber};
  }
  const remainingNumbers = verseNumbers.filter(
    number => number !== verseNumber && includesVerse(selection, number),
  );
  return remainingNumbers.length === 0
    ? null
    : {
        verseStart: Math.min(...remainingNumbers),
        verseEnd: Math.max(...remainingNumbers),
      };
}
