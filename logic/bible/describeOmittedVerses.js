import {translate} from '../localization/translate';
import {listVerseNumbers} from './verseSelection';

/** Returns the user's explanation of the verse numbers that `passage` lacks, or null. */
export function describeOmittedVerses(passage) {
  const {book, chapter, translation, verses} = passage;
  const presentNumbers = new Set(verses.map(verse => verse.n));
  const omittedNumbers = listVerseNumbers(passage).filter(
    number => !presentNumbers.has(number),
  );
  if (omittedNumbers.length === 0) {
    return null;
  }
  if (translation === 'WEB' && book === 'Rom' && chapter === 16) {
    return translate('references.movedDoxology');
  }
  return translate('references.omittedVerses', {
    translation,
    count: omittedNumbers.length,
    verses: omittedNumbers.join(', '),
  });
}
