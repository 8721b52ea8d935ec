import {getInsertedText} from '../../../logic/memorization/keyboardInput';

it.each([
  ['a key', 'fg', 'fgs', 's'],
  ['a repeated key', 'ft', 'ftt', 't'],
  ['keys batched into one event', 'f', 'fgsl', 'gsl'],
  ['a key after the caret was moved', 'fgs', 'flgs', 'l'],
  ['a repeated composition event', 'fg', 'fg', ''],
  ['a backspace', 'fgs', 'fg', ''],
  ['an autocorrection', 'fgsl', 'fossil ', ''],
  ['a change of case', 'i', 'I ', ''],
  ['an accent composed on the last letter', 'fe', 'fé', ''],
  ['a letter composed with a dead key', 'f´', 'fé', 'é'],
  ['a double space that becomes a period', 'f ', 'f. ', '.'],
])('finds the insertion of %s', (_, previousText, nextText, expectedText) => {
  expect(getInsertedText(previousText, nextText)).toBe(expectedText);
});
