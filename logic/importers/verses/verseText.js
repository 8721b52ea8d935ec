const MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT = 10;
const MIN_VERSE_WORD_COUNT = 5;
// As in `16 For`, `16For`, `[16] For` and `¹⁶ For`.
const VERSE_NUMBER = /(?<=^|[ “"])\[?(\p{N}{1,3})\]? ?(?=[\p{L}“‘"'(])/gu;
// As in `loved[a]`, `[b]only` and `world(A)`. A supplied word has spaces around it.
const FOOTNOTE_MARK = /(?<=\S)(\[[a-z]\]|\([A-Z]{1,2}\))|\[[a-z]\](?=\S)/g;
// A quotation's changed first letter, as in `[a]nd we know`.
const BRACKETED_INITIAL = /^[“‘"']?\[[a-z]\](?=[a-z])/;

export function removeFootnoteMarks(text) {
  const [initial = ''] = BRACKETED_INITIAL.exec(text) ?? [];
  return initial + text.slice(initial.length).replace(FOOTNOTE_MARK, '');
}

function countWords(text) {
  return text.split(' ').length;
}

/** Distinguishes a verse from a title, which can be several words long. */
export function isSentence(text) {
  const isPunctuated = /[.,;!?][”’"')]*$/.test(removeFootnoteMarks(text));
  const minWordCount = isPunctuated ? 2 : MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT;
  return countWords(text) >= minWordCount;
}

/** Distinguishes a verse from a label beside its reference, such as `Week 1`. */
export function isVerseText(text) {
  return isSentence(text) || countWords(text) >= MIN_VERSE_WORD_COUNT;
}

/** Removes the verse numbers from a `text` that starts with `verseStart`. */
export function removeVerseNumbers(text, {verseStart, verseEnd}) {
  if (!/^[“"[]*\p{N}/u.test(text)) {
    return text;
  }
  let expectedNumber = verseStart;
  return text.replace(VERSE_NUMBER, (match, digits) => {
    const number = Number(digits.normalize('NFKC'));
    if (number !== expectedNumber || number > verseEnd) {
      return match;
    }
    expectedNumber += 1;
    return '';
  });
}
