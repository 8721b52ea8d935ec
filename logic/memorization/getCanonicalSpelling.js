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
  [/^(counsel|fulfil|marvel|travel)l/, '$1'],
  [/^(ful|skil|wil)l(?=ness|ful)/, '$1'],
  [/^worshipp/, 'worship'],
  [/^judgement/, 'judgment'],
];

const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh ' +
  'twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth ' +
  'nineteenth twentieth'
).split(' ');

/**
 * Maps the spellings of one word to the same string. Dictation writes numerals
 * and the keyboard's dialect, whatever the translation prints.
 */
export function getCanonicalSpelling(normalizedText) {
  if (/^\d{1,6}$/.test(normalizedText)) {
    return spellNumber(Number(normalizedText)).replaceAll(' ', '');
  }
  if (/^\d+(st|nd|rd|th)$/.test(normalizedText)) {
    return ORDINALS[parseInt(normalizedText, 10) - 1] ?? normalizedText;
  }
  return SPELLING_VARIANTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizedText,
  );
}
