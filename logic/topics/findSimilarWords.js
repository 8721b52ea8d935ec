import {calculateEditDistance} from '../text/calculateEditDistance';
import {getWordStem, isStopWord} from './queryWords';

const SIMILARITIES = {exact: 1, inflection: 0.9, prefix: 0.7, typo: 0.6};
const MIN_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

function isTypoOf(term, word) {
  const maxDistance = term.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  return (
    term[0] === word[0] &&
    word.length >= MIN_LENGTH_FOR_ONE_TYPO &&
    Math.abs(term.length - word.length) <= maxDistance &&
    calculateEditDistance(term, word) <= maxDistance
  );
}

function findInflections(term, vocabulary) {
  const termStem = getWordStem(term);
  return vocabulary
    .filter(({stem}) => stem === termStem)
    .map(({word}) => [
      word,
      word === term ? SIMILARITIES.exact : SIMILARITIES.inflection,
    ]);
}

function findCompletions(term, vocabulary) {
  return vocabulary
    .filter(
      ({word}) => term.length >= MIN_PREFIX_LENGTH && word.startsWith(term),
    )
    .map(({word}) => [word, SIMILARITIES.prefix]);
}

function findCorrections(term, vocabulary) {
  return vocabulary
    .filter(({word}) => isTypoOf(term, word))
    .map(({word}) => [word, SIMILARITIES.typo]);
}

/**
 * Returns a Map from each word of `vocabulary` (`[{word, stem}]`) that `term`
 * may stand for to its similarity. Only an unknown term is corrected, and only
 * the last one, which may still be being typed, is completed.
 */
export function findSimilarWords(term, vocabulary, {isLastTerm}) {
  const inflections = findInflections(term, vocabulary);
  if (inflections.length > 0 || isStopWord(term)) {
    return new Map(inflections);
  }
  return new Map([
    ...findCorrections(term, vocabulary),
    ...(isLastTerm ? findCompletions(term, vocabulary) : []),
  ]);
}
