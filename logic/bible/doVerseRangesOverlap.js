export function doVerseRangesOverlap(first, second) {
  return (
    first.book === second.book &&
    first.chapter === second.chapter &&
    first.verseStart <= second.verseEnd &&
    second.verseStart <= first.verseEnd
  );
}
