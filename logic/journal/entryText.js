import {joinTextLines} from '../text/joinTextLines';

const LEADING_HEADING = /^#{1,6} /;
const MAX_EXCERPT_LENGTH = 320;

/**
 * Returns `{title, text}` without parsing the Markdown. `title` is the heading
 * that starts the entry, or ''.
 */
export function splitEntryTitle({body, plainText}) {
  if (!LEADING_HEADING.test(body)) {
    return {title: '', text: plainText};
  }
  const [title] = plainText.split('\n', 1);
  return {title: title.trim(), text: plainText.slice(title.length + 1)};
}

/** Like splitEntryTitle, with `text` as one short line without verse captions. */
export function getEntryExcerpt(journalEntry) {
  const {title, text} = splitEntryTitle(journalEntry);
  const isCaption = lineText =>
    journalEntry.insertedRefs.some(reference =>
      lineText.startsWith(`${reference} (`),
    );
  const lineTexts = text.slice(0, MAX_EXCERPT_LENGTH).split('\n');
  return {
    title,
    text: joinTextLines(lineTexts.filter(lineText => !isCaption(lineText))),
  };
}
