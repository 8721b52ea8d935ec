import {parseHtml} from './parseHtml';
import {serializeMarkdown} from './serializeMarkdown';

export function convertHtmlToMarkdown(html) {
  return serializeMarkdown(parseHtml(html));
}
