import {fromMarkdown} from 'mdast-util-from-markdown';

/**
 * Adds `<br>` where an empty line separates the blocks of another app's
 * `markdown`. The editor has no paragraph spacing, so they would run together.
 */
export function markEmptyLines(markdown) {
  const blocks = fromMarkdown(markdown).children;
  let markedText = '';
  let offset = 0;
  blocks.forEach(({type, position: {end}}, index) => {
    const nextStart = blocks[index + 1]?.position.start;
    if (type !== 'heading' && nextStart?.line > end.line + 1) {
      markedText += `${markdown.slice(offset, end.offset)}\n\n<br>`;
      offset = end.offset;
    }
  });
  return markedText + markdown.slice(offset);
}
