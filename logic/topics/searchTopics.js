import {getSearchTerms} from '../text/searchTerms';
import {findSimilarWords} from './findSimilarWords';
import {getWordStem} from './getWordStem';
import {matchPhrase} from './matchPhrase';
import {getWordWeight} from './queryWords';

const MAX_TERM_COUNT = 40;
const MAX_RESULT_COUNT = 6;
const MIN_SHARE_OF_BEST_SCORE = 0.35;
const TOPIC_NAME_BONUS = 0.05;
// One generic word is no match for a sentence: "the Bible on tattoos" has no topic.
const MIN_SENTENCE_TERM_COUNT = 4;
const MIN_SENTENCE_SCORE = 0.4;

const phraseIndexCache = new WeakMap();

// A phrase is the words of a topic's name or of one keyword. The name is first.
function createPhraseIndex(topicIndex) {
  const entries = topicIndex.map(topic => ({
    topic,
    phrases: [topic.name, ...topic.keywords].map(getSearchTerms),
  }));
  const words = new Set(entries.flatMap(({phrases}) => phrases.flat()));
  const vocabulary = [...words].map(word => ({word, stem: getWordStem(word)}));
  return {entries, vocabulary};
}

function getPhraseIndex(topicIndex) {
  if (!phraseIndexCache.has(topicIndex)) {
    phraseIndexCache.set(topicIndex, createPhraseIndex(topicIndex));
  }
  return phraseIndexCache.get(topicIndex);
}

/** Returns a Map from each vocabulary word in `terms` to `{termIndexes, score}`. */
function matchTerms(terms, vocabulary) {
  const wordMatches = new Map();
  terms.forEach((term, termIndex) => {
    const isLastTerm = termIndex === terms.length - 1;
    const similarWords = findSimilarWords(term, vocabulary, {isLastTerm});
    for (const [word, similarity] of similarWords) {
      const {termIndexes = [], score = 0} = wordMatches.get(word) ?? {};
      const weight = Math.min(getWordWeight(term), getWordWeight(word));
      wordMatches.set(word, {
        termIndexes: [...termIndexes, termIndex],
        score: Math.max(score, similarity * weight),
      });
    }
  });
  return wordMatches;
}

// Each term of the query counts once, however many phrases it matches.
function scoreTopic(phrases, wordMatches) {
  const matchedPhrases = phrases.map(phrase =>
    matchPhrase(phrase, wordMatches),
  );
  const termScores = [];
  for (const word of matchedPhrases.flat()) {
    const {
      termIndexes: [termIndex],
      score,
    } = wordMatches.get(word);
    termScores[termIndex] = Math.max(termScores[termIndex] ?? 0, score);
  }
  const nameBonus = matchedPhrases[0].length > 0 ? TOPIC_NAME_BONUS : 0;
  return termScores.reduce((total, score) => total + score, nameBonus);
}

/** Returns the topics of `topicIndex` that `query` is about, best first. */
export function searchTopics(query, topicIndex) {
  const {entries, vocabulary} = getPhraseIndex(topicIndex);
  const terms = getSearchTerms(query).slice(0, MAX_TERM_COUNT);
  const wordMatches = matchTerms(terms, vocabulary);
  const minScore =
    terms.length >= MIN_SENTENCE_TERM_COUNT ? MIN_SENTENCE_SCORE : 0;
  const results = entries
    .map(({topic, phrases}) => ({
      topic,
      score: scoreTopic(phrases, wordMatches),
    }))
    .filter(({score}) => score > 0 && score >= minScore)
    .sort((first, second) => second.score - first.score);
  const isTopResult = (score, index) =>
    index < MAX_RESULT_COUNT &&
    score >= results[0].score * MIN_SHARE_OF_BEST_SCORE;
  // A crisis topic is never dropped, because it shows the note on getting help.
  return results
    .filter(
      ({topic, score}, index) => topic.isCrisis || isTopResult(score, index),
    )
    .map(({topic}) => topic);
}
