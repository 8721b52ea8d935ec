import {splitWords} from './splitWords';

// A phone's QWERTY layout; `offset` is the row's indent in key widths.
const KEY_ROWS = [
  {keys: 'qwertyuiop', offset: 0},
  {keys: 'asdfghjkl', offset: 0.5},
  {keys: 'zxcvbnm', offset: 1.5},
];

const KEY_POSITIONS = new Map(
  KEY_ROWS.flatMap(({keys, offset}, y) =>
    [...keys].map((key, index) => [key, {x: index + offset, y}]),
  ),
);

export function isSameOrAdjacentKey(expectedKey, typedKey) {
  const expected = KEY_POSITIONS.get(expectedKey);
  const typed = KEY_POSITIONS.get(typedKey);
  if (!expected || !typed) {
    return expectedKey === typedKey;
  }
  return (
    Math.abs(expected.x - typed.x) <= 1 && Math.abs(expected.y - typed.y) <= 1
  );
}

/**
 * Returns the text that one change of an input inserted. Android keyboards send
 * no reliable key events, only the new text. A change that removes letters is a
 * backspace, an autocorrection or an accent being composed, and inserts nothing.
 */
export function getInsertedText(previousText, nextText) {
  if (nextText.startsWith(previousText)) {
    return nextText.slice(previousText.length);
  }
  let start = 0;
  while (previousText[start] === nextText[start]) {
    start += 1;
  }
  const previousTail = previousText.slice(start);
  const nextTail = nextText.slice(start);
  if (nextTail.endsWith(previousTail)) {
    return nextTail.slice(0, -previousTail.length);
  }
  return splitWords(previousTail).length === 0 ? nextTail : '';
}
