import {convertMarkdownToHtml} from '../../../logic/journal/convertMarkdownToHtml';

function wrapInDocument(content) {
  return `<html>\n${content}\n</html>`;
}

describe('the editor’s dialect', () => {
  it.each([
    ['an empty paragraph for no text', '', '<p></p>'],
    ['<b> and <i>', '**a** *b*', '<p><b>a</b> <i>b</i></p>'],
    ['three entities only', '"a" & \\<b>', '<p>"a" &amp; &lt;b&gt;</p>'],
    ['U+00A0 for a repeated space', 'a  b', '<p>a \u00a0b</p>'],
    ['U+00A0 across a style change', 'a <u> b</u>', '<p>a <u>\u00a0b</u></p>'],
    [
      'no <p> in a list item',
      '- a\n\n- b',
      '<ul>\n<li>a</li>\n<li>b</li>\n</ul>',
    ],
  ])('writes %s', (_description, markdown, expectedContent) => {
    expect(convertMarkdownToHtml(markdown)).toBe(
      wrapInDocument(expectedContent),
    );
  });
});

describe('Markdown beyond the editor’s formats', () => {
  it.each([
    ['a link', '[Talk](https://a.example)', '<p>Talk (https://a.example)</p>'],
    ['an autolink', '<https://a.example>', '<p>https://a.example</p>'],
    ['a link definition', '[a]: /b "c"', '<p>a (/b c)</p>'],
    ['an image', '![Sunrise](a.png)', '<p>Sunrise (a.png)</p>'],
    ['a numbered list', '3. a\n4. b', '<p>3. a</p>\n<p>4. b</p>'],
    ['a nested list', '- a\n  - b', '<ul>\n<li>a</li>\n<li>b</li>\n</ul>'],
    ['a list in a quote', '> - a', '<blockquote>\n<p>• a</p>\n</blockquote>'],
    ['a checklist', '- [x] a', '<ul>\n<li>[x] a</li>\n</ul>'],
    ['inline code', '`*a*`', '<p>*a*</p>'],
    ['a code block', '```\na\n\nb\n```', '<p>a</p>\n<br>\n<p>b</p>'],
    ['a table', '|a|\n|-|', '<p>|a|</p>\n<p>|-|</p>'],
    ['a rule', '***', '<p>---</p>'],
    ['a single line break', 'a\r\nb', '<p>a</p>\n<p>b</p>'],
    ['a word in angle brackets', 'a <sigh>', '<p>a &lt;sigh&gt;</p>'],
    ['raw HTML', '<img src="a">', '<p>&lt;img src="a"&gt;</p>'],
  ])('keeps the text of %s', (_description, markdown, expectedContent) => {
    expect(convertMarkdownToHtml(markdown)).toBe(
      wrapInDocument(expectedContent),
    );
  });
});
