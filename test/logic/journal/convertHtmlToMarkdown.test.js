import {convertHtmlToMarkdown} from '../../../logic/journal/convertHtmlToMarkdown';

function convertBlocks(...blocks) {
  return convertHtmlToMarkdown(['<html>', ...blocks, '</html>'].join('\n'));
}

describe('formats', () => {
  it.each([
    ['<p>A <b>lamp</b></p>', 'A **lamp**'],
    ['<p>A <i>lamp</i></p>', 'A *lamp*'],
    ['<p>A <u>lamp</u></p>', 'A <u>lamp</u>'],
    ['<h1>A lamp</h1>', '# A lamp'],
    ['<ul>\n<li>Oil</li>\n<li>Wick</li>\n</ul>', '- Oil\n- Wick'],
    ['<blockquote>\n<p>A</p>\n<p>B</p>\n</blockquote>', '> A\n>\n> B'],
  ])('writes %j as %j', (html, expectedMarkdown) => {
    expect(convertBlocks(html)).toBe(expectedMarkdown);
  });

  it('writes tags where delimiters would need an encoded letter', () => {
    expect(convertBlocks('<p><b>Amen!</b>a</p>')).toBe('<b>Amen!</b>a');
  });
});

describe('HTML from iOS', () => {
  it('reads an empty editor as no text', () => {
    expect(convertBlocks('<p></p>')).toBe('');
  });

  it('reads non-ASCII text and repeated spaces as they are', () => {
    expect(convertBlocks('<p>Café  🙏</p>')).toBe('Café  🙏');
  });

  it('reads a style nested in another', () => {
    expect(convertBlocks('<p><b>a<u>b</u></b></p>')).toBe('**a**<u>**b**</u>');
  });

  it('keeps an empty line inside a quote', () => {
    expect(
      convertBlocks('<blockquote>\n<p>a</p>\n<br>\n<p>b</p>\n</blockquote>'),
    ).toBe('> a\n>\n> <br>\n>\n> b');
  });

  it('keeps an empty list item', () => {
    expect(convertBlocks('<ul>\n<li></li>\n<li>a</li>\n</ul>')).toBe(
      '- <br>\n- a',
    );
  });
});

describe('HTML from Android', () => {
  it('reads an empty editor as no text', () => {
    expect(convertHtmlToMarkdown('<html>\n</html>')).toBe('');
  });

  it('decodes numeric entities and repeated spaces', () => {
    expect(convertBlocks('<p>Caf&#233;&nbsp; &#128591;</p>')).toBe('Café  🙏');
  });

  it('reads tags that are reopened in any order at a style change', () => {
    expect(convertBlocks('<p><b>a</b><u><b>b</b></u></p>')).toBe(
      '**a**<u>**b**</u>',
    );
  });

  it('joins adjacent spans of one style', () => {
    expect(convertBlocks('<p><b>Am</b><b>en</b></p>')).toBe('**Amen**');
  });

  it('drops the line break after the last line', () => {
    expect(convertBlocks('<p>a</p>', '<br>')).toBe('a');
  });
});

describe('pasted content', () => {
  it.each([
    ['<p><a href="https://a.example">Sermon</a></p>', 'Sermon'],
    ['<p><span style="color: #f00;"><s>Red</s></span></p>', 'Red'],
    ['<codeblock>\n<p>a</p>\n<p>b</p>\n</codeblock>', 'a\n\nb'],
    ['<ol>\n<li>a</li>\n<li>b</li>\n</ol>', '1\\. a\n\n2\\. b'],
    ['<p>a<img src="https://a.example/a.png"/></p>', 'a'],
  ])('keeps only the text of %j', (html, expectedMarkdown) => {
    expect(convertBlocks(html)).toBe(expectedMarkdown);
  });

  it.each([
    '<b>Be</b> <i>still</i>',
    '<div><b>Be</b> <i>still</i></div>',
    '<p><b>Be</b>\n<i>still</i></p>',
  ])('keeps the space between the styled words of %j', html => {
    expect(convertBlocks(html)).toBe('**Be** *still*');
  });
});
