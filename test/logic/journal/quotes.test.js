import {parseMarkdown} from '../../../logic/journal/parseMarkdown';
import {
  appendQuote,
  createPassageQuote,
  insertQuote,
  isVerseRangeQuoted,
} from '../../../logic/journal/quotes';
import {serializeMarkdown} from '../../../logic/journal/serializeMarkdown';

const QUOTE = createPassageQuote({
  reference: 'John 11:35',
  translation: 'WEB',
  text: 'Jesus wept.',
});
const QUOTE_MARKDOWN = '> Jesus wept.\n>\n> **John 11:35 (WEB)**\n\n<br>';

function insertIntoMarkdown(markdown, lineIndex) {
  const {lines} = insertQuote(parseMarkdown(markdown), QUOTE, lineIndex);
  return serializeMarkdown(lines);
}

it('inserts after the given paragraph', () => {
  expect(insertIntoMarkdown('a\n\nb', 0)).toBe(
    `a\n\n<br>\n\n${QUOTE_MARKDOWN}\n\nb`,
  );
});

it('appends when lineIndex is past the last line', () => {
  expect(insertIntoMarkdown('a', 1)).toBe(`a\n\n<br>\n\n${QUOTE_MARKDOWN}`);
});

it('replaces an empty paragraph', () => {
  expect(insertIntoMarkdown('<br>\n\nb', 0)).toBe(`${QUOTE_MARKDOWN}\n\nb`);
});

it('does not split a quote block', () => {
  expect(insertIntoMarkdown('> a\n>\n> b', 0)).toBe(
    `> a\n>\n> b\n\n<br>\n\n${QUOTE_MARKDOWN}`,
  );
});

it('stays apart from a quote block that ends the entry', () => {
  expect(insertIntoMarkdown('> a', 1)).toBe(`> a\n\n<br>\n\n${QUOTE_MARKDOWN}`);
});

it('puts the caret on the line after the quote', () => {
  expect(insertQuote(parseMarkdown('a\n\nb'), QUOTE, 0).caretLineIndex).toBe(4);
});

it('does not append a quote that the entry already holds', () => {
  const lines = parseMarkdown(QUOTE_MARKDOWN);

  expect(appendQuote(lines, QUOTE)).toBe(lines);
});

it.each([
  ['John 3:16', true],
  ['John 3:14–18', true],
  ['John 3:1', false],
  ['1 John 3:16', false],
  ['Unknown 3:16', false],
])('a quote of %s quotes John 3:16: %s', (reference, expected) => {
  const verseRange = {book: 'John', chapter: 3, verseStart: 16, verseEnd: 16};

  expect(isVerseRangeQuoted({insertedRefs: [reference]}, verseRange)).toBe(
    expected,
  );
});
