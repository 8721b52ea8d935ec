import {
  findCaretLineIndex,
  getLineStartOffset,
} from '../../../logic/journal/caret';
import {parseMarkdown} from '../../../logic/journal/parseMarkdown';

const LINES = parseMarkdown('ab\n\n- <br>\n\ncd\n\nef');

it.each([
  [0, 0],
  [2, 0],
  [3, 1],
  [6, 2],
  [7, 3],
])('finds offset %i in line %i', (caretOffset, expectedIndex) => {
  expect(findCaretLineIndex(LINES, caretOffset, false)).toBe(expectedIndex);
});

it('counts the placeholder of an empty list item in an offset from iOS', () => {
  expect(findCaretLineIndex(LINES, 7, true)).toBe(2);
});

it('returns the line count for an offset past the text', () => {
  expect(findCaretLineIndex(LINES, 10, false)).toBe(4);
});

it('counts one character for each line break before a line', () => {
  expect(getLineStartOffset(LINES, 3)).toBe(7);
});
