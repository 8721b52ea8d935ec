import {isStopWord, isWordClass} from './queryWords';

const MAX_INTERVENING_WORD_COUNT = 2;

function getTermIndexes(word, wordMatches) {
  return wordMatches.get(word)?.termIndexes ?? [];
}

/** `maxGap` is the number of other terms that may stand between `words` in total. */
function containsInOrder(words, wordMatches, maxGap) {
  const findNextIndex = (previousIndex, word) =>
    getTermIndexes(word, wordMatches).find(index => index > previousIndex) ??
    Infinity;
  return getTermIndexes(words[0], wordMatches).some(startIndex => {
    const endIndex = words.slice(1).reduce(findNextIndex, startIndex);
    return endIndex - startIndex < words.length + maxGap;
  });
}

function containsNearby(words, wordMatches) {
  const indexLists = words.map(word => getTermIndexes(word, wordMatches));
  const windowLength = words.length + MAX_INTERVENING_WORD_COUNT;
  return indexLists.flat().some(startIndex => {
    const isInWindow = index =>
      index >= startIndex && index < startIndex + windowLength;
    return indexLists.every(termIndexes => termIndexes.some(isInWindow));
  });
}

// A final stop word carries meaning: "can’t go on" is not "can’t go to church".
function containsEnding(phrase, wordMatches) {
  return (
    !isStopWord(phrase[phrase.length - 1]) ||
    containsInOrder(phrase.slice(-2), wordMatches, 0)
  );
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
  // Order and stop words give a person's role: "scared for" is not "scared of".
  if (phrase.some(isWordClass)) {
    return containsInOrder(phrase, wordMatches, MAX_INTERVENING_WORD_COUNT)
      ? phrase
      : [];
  }
  if (containsInOrder(phrase, wordMatches, 0)) {
    return phrase;
  }
  const contentWords = phrase.filter(word => !isStopWord(word));
  const isMatch =
    contentWords.length >= 2 &&
    containsNearby(contentWords, wordMatches) &&
    containsEnding(phrase, wordMatches);
  return isMatch ? contentWords : [];
}
