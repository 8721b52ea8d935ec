import fc from 'fast-check';

import {convertHtmlToMarkdown} from '../../../logic/journal/convertHtmlToMarkdown';
import {convertMarkdownToHtml} from '../../../logic/journal/convertMarkdownToHtml';
import {createLineBuilder} from '../../../logic/journal/lines';
import {parseHtml} from '../../../logic/journal/parseHtml';
import {serializeHtml} from '../../../logic/journal/serializeHtml';

const PROPERTY_OPTIONS = {seed: 119105, numRuns: 500};
const TEXT_FRAGMENTS = [
  ...'*_`#>-+=[]()!\\&<|~:."\' \t',
  ...['a', 'Amen', 'é', '’', '主', '🙏', '👨‍👩‍👧', '  ', '**', '1. ', '---'],
  ...['<b>', '</u>', '<br>', '&amp;', '&#32;', '```', 'https://a.example'],
];

const textArbitrary = fc
  .array(fc.constantFrom(...TEXT_FRAGMENTS), {maxLength: 5})
  .map(fragments => fragments.join(''));

const lineArbitrary = fc.record({
  blockTag: fc.constantFrom('p', 'li', 'blockquote', 'h1', 'h3'),
  runs: fc.array(
    fc.record({text: textArbitrary, styleTags: fc.subarray(['b', 'i', 'u'])}),
    {maxLength: 4},
  ),
});

function normalizeLines(lines) {
  const builder = createLineBuilder();
  for (const {blockTag, runs} of lines) {
    for (const {text, styleTags} of runs) {
      builder.appendText(text, {blockTag, styleTags});
    }
    builder.appendLineBreak({blockTag, styleTags: []});
  }
  return builder.getLines();
}

function saveAndReopen(html) {
  return convertMarkdownToHtml(convertHtmlToMarkdown(html));
}

it('keeps the text and formats of any document', () => {
  const documentArbitrary = fc
    .array(lineArbitrary, {maxLength: 6})
    .map(normalizeLines);

  fc.assert(
    fc.property(documentArbitrary, lines => {
      expect(parseHtml(saveAndReopen(serializeHtml(lines)))).toEqual(lines);
    }),
    PROPERTY_OPTIONS,
  );
});

it('reopens any imported Markdown as it was first shown', () => {
  const markdownArbitrary = fc
    .array(textArbitrary, {maxLength: 8})
    .map(rows => rows.join('\n'));

  fc.assert(
    fc.property(markdownArbitrary, markdown => {
      const html = convertMarkdownToHtml(markdown);

      expect(saveAndReopen(html)).toBe(html);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['literal asterisks', '<p>*a*</p>'],
  ['a literal number sign', '<p># a</p>'],
  ['a literal list number', '<p>1. a</p>'],
  ['a literal tag', '<p>&lt;b&gt;</p>'],
  ['a literal entity', '<p>&amp;amp;</p>'],
  ['bold punctuation directly before a letter', '<p><b>Amen!</b>a</p>'],
  ['emoji', '<p><b>🙏</b>👨‍👩‍👧</p>'],
  ['blank lines', '<br>\n<p>a</p>\n<br>\n<br>\n<p>b</p>'],
])('leaves %s unchanged after save and reopen', (_description, content) => {
  const html = `<html>\n${content}\n</html>`;

  expect(saveAndReopen(html)).toBe(html);
});
