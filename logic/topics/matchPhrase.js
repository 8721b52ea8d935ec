import {isStopWord} from './queryWords';

const MAX_INTERVENING_WORD_COUNT = 2;

function containsInOrder(phrase, wordMatches) {
  return wordMatches
    .get(phrase[0])
    ?.termIndexes.some(startIndex =>
      phrase.every((word, offset) =>
        wordMatches.get(word)?.termIndexes.includes(startIndex + offset),
      ),
    );
}

function containsNearby(words, wordMatches) {
  const indexes = words.map(word => wordMatches.get(word).termIndexes[0]);
  const spanLength = Math.max(...indexes) - Math.min(...indexes) + 1;
  return spanLength <= words.length + MAX_INTERVENING_WORD_COUNT;
}

/**
 * Returns the words of `phrase` that a query matches: all of them in order,
 * else its two or more content words near each other, else none. `wordMatches`
 * maps a word to the `termIndexes` at which the query has it.
 */
export function matchPhrase(phrase, wordMatches) {
  if (!phrase.every(word => wordMatches.has(word) || isStopWord(word))) {
    return [];
  }
  if (containsInOrder(phrase, wordMatches)) {
    return phrase;
  }
  const contentWords = phrase.filter(word => !isStopWord(word));
  const isMatch =
    contentWords.length >= 2 && containsNearby(contentWords, wordMatches);
  return isMatch ? contentWords : [];
}
