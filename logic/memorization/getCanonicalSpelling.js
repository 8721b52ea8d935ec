import {spellNumber} from './spellNumber';

const SPELLING_VARIANTS = [
  [/^oh$/, 'o'],
  // neighbour, Saviour
  [/(?<=.{2}[^f])our/, 'or'],
  // defence, offence
  [/(?<=de|of)fenc/, 'fens'],
  // sceptre, sepulchre
  [/(?<=t|ch)re(?=s?$)/, 'er'],
  [/^shew/, 'show'],
];

/**
 * Maps the spellings of one word to the same string. Dictation writes numerals
 * and the keyboard's dialect, whatever the translation prints.
 */
export function getCanonicalSpelling(normalizedText) {
  if (/^\d{1,6}$/.test(normalizedText)) {
    return spellNumber(Number(normalizedText)).replaceAll(' ', '');
  }
  return SPELLING_VARIANTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizedText,
  );
}
