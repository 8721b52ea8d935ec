// A comma between digits (144,000) and a hyphen or apostrophe between letters
// stay inside a word. Every other symbol, dashes included, ends it.
const WORD_PATTERN =
  /\d+(?:,\d{3})+|[\p{L}\p{M}\p{N}]+(?:['‘’`´‐‑-][\p{L}\p{M}\p{N}]+)*/gu;
const OPENING_PUNCTUATION_PATTERN = /(?:[“‘([¿¡]\s?)+$|\s["']+$/;

/** Drops case, accents, apostrophes and hyphens: `Lord’s` becomes `lords`. */
function normalizeWord(text) {
  const lowerCaseText = text.toLowerCase();
  // Unicode normalization and property classes are slow on Hermes.
  if (/^[a-z]+$/.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .replaceAll('æ', 'ae')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]|ʼ/gu, '');
}

/** Returns the suffix of the word before `separator` and the prefix of the word after it. */
function splitSeparator(separator) {
  if (separator === ' ') {
    return [separator, ''];
  }
  const prefix = separator.match(OPENING_PUNCTUATION_PATTERN)?.[0] ?? '';
  const suffixLength = separator.length - prefix.trimStart().length;
  return [separator.slice(0, suffixLength), separator.slice(suffixLength)];
}

/**
 * Returns `[{index, prefix, text, suffix, normalizedText}]`. `prefix`
 * and `suffix` hold the punctuation and spaces around `text`, so joining the
 * three for every word restores `sourceText`.
 */
export function splitWords(sourceText) {
  const matches = [...sourceText.matchAll(WORD_PATTERN)];
  let nextPrefix = sourceText.slice(0, matches[0]?.index);
  return matches.map((match, index) => {
    const [text] = match;
    const nextMatch = matches[index + 1];
    const separator = sourceText.slice(
      match.index + text.length,
      nextMatch?.index,
    );
    const prefix = nextPrefix;
    const [suffix, openingPunctuation] = nextMatch
      ? splitSeparator(separator)
      : [separator, ''];
    nextPrefix = openingPunctuation;
    return {
      index,
      prefix,
      text,
      suffix,
      normalizedText: normalizeWord(text),
    };
  });
}

export function hasWords(text) {
  return text.search(WORD_PATTERN) !== -1;
}

export function joinWords(words) {
  return words
    .map(word => word.prefix + word.text + word.suffix)
    .join('')
    .trim();
}
