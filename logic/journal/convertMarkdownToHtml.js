import {parseMarkdown} from './parseMarkdown';
import {serializeHtml} from './serializeHtml';

export function convertMarkdownToHtml(markdown) {
  return serializeHtml(parseMarkdown(markdown));
}
