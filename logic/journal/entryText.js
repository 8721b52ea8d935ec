import {joinTextLines} from '../text/joinTextLines';

const LEADING_HEADING = /^#{1,6} /;
const MAX_EXCERPT_LENGTH = 320;
const MAX_EXCERPT_LINE_COUNT = 40;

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

/**
 * Like splitEntryTitle, with `text` as one short line of the user's own words.
 * An entry that has none gives the verses that it quotes.
 */
export function getEntryExcerpt(journalEntry) {
  const {title, text} = splitEntryTitle(journalEntry);
  const lineTexts = text.split('\n', MAX_EXCERPT_LINE_COUNT);
  const isCaption = index =>
    journalEntry.insertedRefs.some(reference =>
      lineTexts[index]?.startsWith(`${reference} (`),
    );
  const ownLineTexts = lineTexts.filter(
    (_, index) => !isCaption(index) && !isCaption(index + 1),
  );
  const verseTexts = lineTexts.filter((_, index) => isCaption(index + 1));
  const excerpt = joinTextLines(ownLineTexts) || joinTextLines(verseTexts);
  return {title, text: excerpt.slice(0, MAX_EXCERPT_LENGTH)};
}
