import {fromMarkdown} from 'mdast-util-from-markdown';

import {createLineBuilder, STYLE_TAG_BY_ELEMENT_NAME} from './lines';

const LINE_BREAK_HTML = /^\s*<br\s*\/?>\s*$/i;
const BARE_HTML_TAG = /^<(\/?)([a-z]+)>$/;

/**
 * Returns the lines of `markdown`. Syntax that the editor has no format for
 * (links, images, numbered lists, code, raw HTML) becomes plain text.
 */
export function parseMarkdown(markdown) {
  const builder = createLineBuilder();
  const root = fromMarkdown(markdown);
  appendBlocks(builder, root, {blockTag: 'p', styleTags: []});
  return builder.getLines();
}

function appendBlocks(builder, parent, context) {
  for (const node of parent.children) {
    if (node.type === 'blockquote') {
      appendBlocks(builder, node, {...context, blockTag: 'blockquote'});
    } else if (node.type === 'list') {
      appendList(builder, node, context);
    } else {
      appendLeafBlock(builder, node, context);
    }
  }
}

function appendLeafBlock(builder, node, parentContext) {
  const isHeading = node.type === 'heading' && parentContext.blockTag === 'p';
  const context = isHeading
    ? {...parentContext, blockTag: `h${node.depth}`}
    : parentContext;
  builder.appendBlock(context, () =>
    appendInlines(builder, node.children ?? [node], context),
  );
}

function appendList(builder, list, parentContext) {
  list.children.forEach((item, index) => {
    const {blockTag, marker} = getItemFormat(list, index, parentContext);
    const context = {...parentContext, blockTag};
    builder.appendBlock(
      context,
      () => appendBlocks(builder, item, context),
      marker,
    );
  });
}

// A line has one blockTag, so a number, or a bullet inside a quote, is text.
function getItemFormat(list, index, {blockTag}) {
  if (list.ordered) {
    return {blockTag, marker: `${list.start + index}. `};
  }
  return blockTag === 'blockquote'
    ? {blockTag, marker: '• '}
    : {blockTag: 'li', marker: ''};
}

function appendInlines(builder, nodes, parentContext) {
  let context = parentContext;
  for (const node of nodes) {
    // The opening and closing tags of `<u>…</u>` are siblings of their content.
    const {styleTag, isClosing} = parseStyleTag(node);
    if (!styleTag) {
      appendInline(builder, node, context);
    } else if (isClosing) {
      context = removeStyle(context, styleTag);
    } else {
      context = addStyle(context, styleTag);
    }
  }
}

function parseStyleTag(node) {
  const match = node.type === 'html' ? BARE_HTML_TAG.exec(node.value) : null;
  return {
    styleTag: STYLE_TAG_BY_ELEMENT_NAME.get(match?.[2]),
    isClosing: match?.[1] === '/',
  };
}

function appendInline(builder, node, context) {
  if (node.type === 'strong') {
    appendInlines(builder, node.children, addStyle(context, 'b'));
  } else if (node.type === 'emphasis') {
    appendInlines(builder, node.children, addStyle(context, 'i'));
  } else if (isLineBreak(node)) {
    builder.appendLineBreak(context);
  } else if (node.type === 'thematicBreak') {
    builder.appendText('---', context);
  } else if (node.children) {
    appendInlines(builder, node.children, context);
    appendMultilineText(builder, formatDestination(node), context);
  } else {
    const text = node.value ?? node.alt ?? node.label;
    appendMultilineText(builder, text + formatDestination(node), context);
  }
}

function isLineBreak(node) {
  return (
    node.type === 'break' ||
    (node.type === 'html' && LINE_BREAK_HTML.test(node.value))
  );
}

/** Returns ` (url title)` for a link, image or definition that hides them. */
function formatDestination({url, title, children}) {
  const visibleText = children?.[0]?.value;
  const isUrlVisible = url === visibleText || url === `mailto:${visibleText}`;
  const hiddenParts = (isUrlVisible ? [title] : [url, title]).filter(Boolean);
  return hiddenParts.length > 0 ? ` (${hiddenParts.join(' ')})` : '';
}

function appendMultilineText(builder, text, context) {
  text.split(/\r\n|\r|\n/).forEach((lineText, index) => {
    if (index > 0) {
      builder.appendLineBreak(context);
    }
    builder.appendText(lineText, context);
  });
}

function addStyle(context, styleTag) {
  return {...context, styleTags: [...context.styleTags, styleTag]};
}

function removeStyle(context, styleTag) {
  const styleTags = context.styleTags.filter(tag => tag !== styleTag);
  return {...context, styleTags};
}
