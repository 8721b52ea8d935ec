import {isTypo} from '../memorization/isTypo';
import {getWordStem} from './getWordStem';
import {findWordClass, isStopWord} from './queryWords';

const SIMILARITIES = {exact: 1, inflection: 0.9, prefix: 0.7, typo: 0.6};
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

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
  if (term.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  return vocabulary
    .filter(({word}) => word.startsWith(term))
    .map(({word}) => [word, SIMILARITIES.prefix]);
}

function findCorrections(term, vocabulary) {
  if (term.length < MIN_TYPO_LENGTH) {
    return [];
  }
  return vocabulary
    .filter(({word}) => word[0] === term[0] && isTypo(word, term))
    .map(({word}) => [word, SIMILARITIES.typo]);
}

/**
 * Returns `[word, similarity]` for each word of `vocabulary` (`[{word, stem}]`)
 * that `term` may stand for. Only an unknown term is corrected, and only the
 * last one, which may still be being typed, is completed.
 */
export function findSimilarWords(term, vocabulary, {isLastTerm}) {
  const inflections = findInflections(term, vocabulary);
  const wordClass = findWordClass(term);
  if (wordClass) {
    return [...inflections, [wordClass, SIMILARITIES.exact]];
  }
  if (inflections.length > 0 || isStopWord(term)) {
    return inflections;
  }
  return [
    ...findCorrections(term, vocabulary),
    ...(isLastTerm ? findCompletions(term, vocabulary) : []),
  ];
}
