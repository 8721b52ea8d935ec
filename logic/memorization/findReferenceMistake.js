import {parseReferences} from '../bible/parseReferences';

/**
 * Returns the first part of `typedText` that differs from the passage's
 * reference (`unrecognized`, `book`, `chapter` or `verse`), or null.
 */
export function findReferenceMistake(passage, typedText) {
  const {references, errors} = parseReferences(typedText, passage.translation);
  const typedRange = references[0] ?? errors[0];
  if (!typedRange?.book) {
    return 'unrecognized';
  }
  if (typedRange.book !== passage.book) {
    return 'book';
  }
  if (typedRange.chapter !== passage.chapter) {
    return 'chapter';
  }
  // `John 3:16,17` is parsed as two ranges.
  const isSameRange =
    typedRange.verseStart === passage.verseStart &&
    references[references.length - 1]?.verseEnd === passage.verseEnd;
  return isSameRange ? null : 'verse';
}
