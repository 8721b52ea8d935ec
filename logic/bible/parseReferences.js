import {hasCommaAfterChapter, parseCommaNotation} from './commaNotation';
import {normalizeReferenceText} from './normalizeReferenceText';
import {parseReferenceLine} from './parseReferenceLine';

const MISTYPED_COLON_PATTERN = /^\d?\D+\d+;\d+(-\d+)?\D*$/;

// `John 3;16` is a verse, but `Psalm 23;91` can only be two chapters.
function correctMistypedColon(line) {
  if (!MISTYPED_COLON_PATTERN.test(line)) {
    return line;
  }
  const correctedLine = line.replace(';', ':');
  return parseReferenceLine(correctedLine).errors.length === 0
    ? correctedLine
    : line;
}

/**
 * Reads references as a user types them. `references` holds one verse range per
 * chapter, and `errors` holds a `{code, text, ...details}` for each invalid
 * one. The optional `translationId` decides where a whole chapter ends.
 */
export function parseReferences(text, translationId) {
  const results = normalizeReferenceText(text)
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(correctMistypedColon)
    .flatMap(line =>
      hasCommaAfterChapter(line)
        ? parseCommaNotation(line, translationId)
        : parseReferenceLine(line, translationId),
    );
  return {
    references: results.flatMap(result => result.references),
    errors: results.flatMap(result => result.errors),
  };
}
