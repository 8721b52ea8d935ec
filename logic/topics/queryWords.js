function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

const STOP_WORDS = createWordSet(`
  a about am an and are at be been by do does feel feeling feels for from had
  has have having her him his how i if im in is it its ive just me my of on or
  our really so that the their them they this to too very was we what when with
  you your
`);

// These name who or where. In "my dad has dementia", the topic is the dementia.
const CONTEXT_WORDS = createWordSet(`
  baby bible boss boyfriend brother child children church college coworker dad
  daughter faith family father friend friends girlfriend god gods grandma
  grandpa help home husband jesus job kids kind life lord mind mom mother mum
  neighbor night parents phone pray prayer praying problems relationship school
  scripture sister son spouse struggle struggling teen teenager time tomorrow
  trouble wife work
`);

// One stem for all of them lets "lost his job" match the keyword "lost my job".
const POSSESSIVES = createWordSet('her his my our their your');

const MIN_STEM_LENGTH = 4;

export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

/** Returns how much `word` says about a query's topic, from 0 to 1. */
export function getWordWeight(word) {
  if (isStopWord(word)) {
    return 0.1;
  }
  return CONTEXT_WORDS.has(word) ? 0.5 : 1;
}

/** Removes an inflection: `forgives`, `forgiving` and `forgive` give `forgiv`. */
export function getWordStem(word) {
  if (POSSESSIVES.has(word)) {
    return 'my';
  }
  const stem = word.replace(/ie[sd]$/, 'y').replace(/(ing|ed|es|e|s)$/, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word.replace(/s$/, '');
}
