import {toMarkdown} from 'mdast-util-to-markdown';

import {areLinesEqual} from './lines';
import {parseMarkdown} from './parseMarkdown';

const NODE_TYPE_BY_STYLE_TAG = {b: 'strong', i: 'emphasis'};
const SEPARATOR_BY_BLOCK_TAG = {li: '\n', blockquote: '\n>\n'};

/**
 * Returns `lines` as CommonMark, one block per line. Underline is written as
 * `<u>` and an empty line as `<br>`, since Markdown has no syntax for them.
 */
export function serializeMarkdown(lines) {
  return lines
    .map(
      (line, index) =>
        serializeLine(line) + getSeparator(line, lines[index + 1]),
    )
    .join('');
}

function getSeparator(line, nextLine) {
  if (!nextLine) {
    return '';
  }
  const isSameBlock = line.blockTag === nextLine.blockTag;
  return (isSameBlock && SEPARATOR_BY_BLOCK_TAG[line.blockTag]) || '\n\n';
}

// CommonMark's delimiter rules cannot express every sequence of bold and
// italic. Such a line is written with `<b>` and `<i>`.
function serializeLine(line) {
  const markdown = serializeBlock(line, wrapInDelimiters);
  const isUnstyled = line.runs.every(run => run.styleTags.length === 0);
  return isUnstyled || isReadableAsLine(markdown, line)
    ? markdown
    : serializeBlock(line, wrapInHtmlTags);
}

// toMarkdown encodes a character that would disable a delimiter as `&#x…;`,
// which parses back but obscures the text in an exported file.
function isReadableAsLine(markdown, line) {
  return (
    !markdown.includes('&#x') && areLinesEqual(parseMarkdown(markdown), [line])
  );
}

function serializeBlock({blockTag, runs}, wrapNodes) {
  const inlineNodes = runs.flatMap(({text, styleTags}) =>
    styleTags.reduce(wrapNodes, [{type: 'text', value: text}]),
  );
  const children = runs.length > 0 ? inlineNodes : [createHtmlNode('<br>')];
  const block = createBlockNode(blockTag, children);
  return toMarkdown(block, {bullet: '-'}).replace(/\n$/, '');
}

function createBlockNode(blockTag, children) {
  const paragraph = {type: 'paragraph', children};
  switch (blockTag) {
    case 'p':
      return paragraph;
    case 'blockquote':
      return {type: 'blockquote', children: [paragraph]};
    case 'li':
      return {type: 'listItem', children: [paragraph]};
    default:
      return {type: 'heading', depth: Number(blockTag[1]), children};
  }
}

function wrapInDelimiters(nodes, styleTag) {
  const type = NODE_TYPE_BY_STYLE_TAG[styleTag];
  return type ? [{type, children: nodes}] : wrapInHtmlTags(nodes, styleTag);
}

function wrapInHtmlTags(nodes, styleTag) {
  return [
    createHtmlNode(`<${styleTag}>`),
    ...nodes,
    createHtmlNode(`</${styleTag}>`),
  ];
}

function createHtmlNode(value) {
  return {type: 'html', value};
}
