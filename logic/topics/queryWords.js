function splitWordList(text) {
  return text.trim().split(/\s+/);
}

const STOP_WORDS = new Set(
  splitWordList(`
    a about am an and are at be been by do does even feel feeling feels for from
    had has have having her him his how i if im in is it its ive just me my of on
    or our really so that the their them they this to too very was we what when
    with you your
  `),
);

// These occur in queries about any topic.
const GENERIC_WORDS = new Set(
  splitWordList(`
    all being best bible cannot cant didnt doesnt dont get getting give go god
    gods going got help isnt keep kind know life like lord more need no not one
    scripture should still stop time want wants wont
  `),
);

// A keyword such as "lost my <relative>" matches any word of the class.
const WORD_CLASSES = {
  '<body>': splitWordList(`
    ankle arm back body bone chest ear feet foot hand head hip joint knee leg neck
    rib shoulder stomach tooth wrist
  `),
  '<child>': splitWordList(`
    baby child children daughter kid son teen teenager toddler
  `),
  '<partner>': splitWordList('bf boyfriend fiance fiancee gf girlfriend'),
  '<relative>': splitWordList(`
    aunt brother cousin dad daddy father friend granddaughter grandfather grandma
    grandmother grandpa grandson granny mama mom mother mum nana nephew niece papa
    parent sister uncle
  `),
  '<spouse>': splitWordList('hubby husband partner spouse wife'),
};

// These name who, where or when. In "my dad has dementia", the topic is the dementia.
const CONTEXT_WORDS = new Set([
  ...Object.values(WORD_CLASSES).flat(),
  ...splitWordList(`
    anniversary birthday boss business christ christmas church class college
    coworker faith family food future home jesus job marriage men mind morning
    neighbor night office pastor phone plan pray prayer praying problem
    relationship roommate school season struggle struggling teacher test thinking
    together tomorrow trouble woman women work
  `),
]);

function getSingular(word) {
  return word.replace(/s$/, '');
}

export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

export function isWordClass(word) {
  return word.startsWith('<');
}

/** Returns the class of `word`, such as `'<spouse>'` for `wife`, or undefined. */
export function findWordClass(word) {
  return Object.keys(WORD_CLASSES).find(wordClass =>
    WORD_CLASSES[wordClass].includes(getSingular(word)),
  );
}

/** Returns how much `word` says about a query's topic, from 0 to 1. */
export function getWordWeight(word) {
  if (isStopWord(word)) {
    return 0.1;
  }
  if (GENERIC_WORDS.has(word)) {
    return 0.3;
  }
  const isContext =
    CONTEXT_WORDS.has(word) || CONTEXT_WORDS.has(getSingular(word));
  return isContext ? 0.5 : 1;
}
