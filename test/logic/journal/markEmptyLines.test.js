import {markEmptyLines} from '../../../logic/journal/markEmptyLines';

it('marks the empty line between two paragraphs', () => {
  expect(markEmptyLines('a\nb\n\nc')).toBe('a\nb\n\n<br>\n\nc');
});

it.each([
  ['a heading and its text', '# a\n\nb'],
  ['a list directly under a paragraph', 'a\n- b'],
  ['a code block', '```\na\n\nb\n```'],
])('leaves %s unchanged', (_description, markdown) => {
  expect(markEmptyLines(markdown)).toBe(markdown);
});
