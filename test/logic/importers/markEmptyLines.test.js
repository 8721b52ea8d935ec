import {markEmptyLines} from '../../../logic/importers/markEmptyLines';

it.each([
  ['two paragraphs', 'a\nb\n\nc', 'a\nb\n\n<br>\n\nc'],
  [
    'a code block and a paragraph',
    '```\na\n```\n\nb',
    '```\na\n```\n\n<br>\n\nb',
  ],
])('marks the empty line between %s', (_, markdown, expectedMarkdown) => {
  expect(markEmptyLines(markdown)).toBe(expectedMarkdown);
});

it.each([
  ['a heading and its text', '# a\n\nb'],
  ['a list directly under a paragraph', 'a\n- b'],
  ['a list item of two paragraphs', '- a\n\n  b'],
  ['a code block', '```\na\n\nb\n```'],
])('leaves %s unchanged', (_, markdown) => {
  expect(markEmptyLines(markdown)).toBe(markdown);
});
