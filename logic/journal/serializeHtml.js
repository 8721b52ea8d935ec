import {getLineText} from './lines';

const CONTAINER_TAG_BY_BLOCK_TAG = {li: 'ul', blockquote: 'blockquote'};

// A space at either end of a line or after another space. HTML parsers collapse
// these unless they are U+00A0.
const COLLAPSIBLE_SPACE = /^ | $|(?<= ) /g;

/** Returns `lines` in the HTML dialect that the editor accepts on each platform. */
export function serializeHtml(lines) {
  const rows = lines.flatMap((line, index) => {
    const containerTag = CONTAINER_TAG_BY_BLOCK_TAG[line.blockTag];
    const isFirst = lines[index - 1]?.blockTag !== line.blockTag;
    const isLast = lines[index + 1]?.blockTag !== line.blockTag;
    return [
      ...(containerTag && isFirst ? [`<${containerTag}>`] : []),
      serializeLine(line),
      ...(containerTag && isLast ? [`</${containerTag}>`] : []),
    ];
  });
  return `<html>\n${rows.join('\n') || '<p></p>'}\n</html>`;
}

function serializeLine(line) {
  const tag = line.blockTag === 'blockquote' ? 'p' : line.blockTag;
  if (tag === 'p' && line.runs.length === 0) {
    return '<br>';
  }
  return wrapInTag(serializeRuns(line), tag);
}

function serializeRuns(line) {
  const lineText = getLineText(line).replace(COLLAPSIBLE_SPACE, '\u00a0');
  let html = '';
  let offset = 0;
  for (const run of line.runs) {
    const text = lineText.slice(offset, offset + run.text.length);
    html += run.styleTags.reduceRight(wrapInTag, escapeText(text));
    offset += text.length;
  }
  return html;
}

function wrapInTag(html, tag) {
  return `<${tag}>${html}</${tag}>`;
}

// iOS decodes no other named entity.
function escapeText(text) {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
