import {parseDocument} from 'htmlparser2';

import {createLineBuilder, STYLE_TAG_BY_ELEMENT_NAME} from './lines';

const STYLED_BLOCK_NAME = /^(blockquote|li|h[1-6])$/;
const PLAIN_BLOCK_NAME = /^(p|div|pre|codeblock|tr|td|th)$/;
const CONTAINER_NAME = /^(html|body|ul|ol|blockquote|codeblock|div|table|tr)$/;
const INLINE_NAME = /^(a|b|code|em|i|s|span|strong|u)$/;

/** Returns the lines of the editor's `html`. Unknown elements keep their text. */
export function parseHtml(html) {
  const builder = createLineBuilder();
  appendChildren(builder, parseDocument(html), {blockTag: 'p', styleTags: []});
  return builder.getLines();
}

function appendChildren(builder, parent, context) {
  for (const node of parent.children) {
    if (node.type === 'tag') {
      appendElement(builder, node, context);
    } else if (node.type === 'text' && !isSpaceBetweenBlocks(node)) {
      builder.appendText(node.data.replace(/[\r\n]+/g, ' '), context);
    }
  }
}

function isInlineElement(node) {
  return node?.type === 'tag' && INLINE_NAME.test(node.name);
}

function isSpaceBetweenBlocks({data, parent, prev, next}) {
  if (data.trim() !== '' || (isInlineElement(prev) && isInlineElement(next))) {
    return false;
  }
  const isInContainer =
    parent.type === 'root' || CONTAINER_NAME.test(parent.name);
  return isInContainer || data.includes('\n');
}

function appendElement(builder, element, context) {
  const {name} = element;
  if (name === 'br') {
    builder.appendLineBreak(context);
  } else if (name === 'li' && element.parent.name === 'ol') {
    appendBlockElement(builder, element, context, getNumberMarker(element));
  } else if (STYLED_BLOCK_NAME.test(name)) {
    appendBlockElement(builder, element, {...context, blockTag: name});
  } else if (PLAIN_BLOCK_NAME.test(name)) {
    appendBlockElement(builder, element, context);
  } else if (STYLE_TAG_BY_ELEMENT_NAME.has(name)) {
    const styleTag = STYLE_TAG_BY_ELEMENT_NAME.get(name);
    const styleTags = [...context.styleTags, styleTag];
    appendChildren(builder, element, {...context, styleTags});
  } else {
    appendChildren(builder, element, context);
  }
}

function appendBlockElement(builder, element, context, marker) {
  builder.appendBlock(
    context,
    () => appendChildren(builder, element, context),
    marker,
  );
}

function getNumberMarker(item) {
  const items = item.parent.children.filter(node => node.name === 'li');
  return `${items.indexOf(item) + 1}. `;
}
