// Each word has the first word of its group as its stem.
const EQUIVALENT_WORDS = [
  'my her his our their your',
  'not arent didnt doesnt dont hasnt havent isnt wasnt wont',
  'cant cannot couldnt unable',
  'nobody noone',
  'drink drank',
  'fall fell fallen',
  'fight fought',
  'find found',
  'forget forgot forgotten',
  'forgiv forgave',
  'get got',
  'give gave given',
  'go goes going went',
  'hear heard',
  'keep kept',
  'lose lost',
  'make made',
  'pay paid',
  'say said',
  'sleep slept',
  'take took taken',
  'talk speak speaking speaks spoke spoken',
  'tell told',
  'wake woke woken',
];

// Their endings are not inflections: `news` must not match `new`.
const UNINFLECTED_WORDS = [
  'caring',
  'evening',
  'fired',
  'news',
  'offering',
  'tired',
  'wronged',
];

const IRREGULAR_STEMS = new Map(
  [...EQUIVALENT_WORDS, ...UNINFLECTED_WORDS].flatMap(group => {
    const words = group.split(' ');
    return words.map(word => [word, words[0]]);
  }),
);

function removeVerbEnding(word) {
  const stem = word.match(/^(.{3,})(?:ing|ed)$/)?.[1];
  if (!stem) {
    return word;
  }
  const hasDroppedE = /^[^aeiou][aeiou][^aeiouwxy]$/.test(stem);
  return hasDroppedE ? `${stem}e` : stem.replace(/([bgmnpt])\1$/, '$1');
}

/** Removes an inflection: `forgives`, `forgave` and `forgive` give `forgiv`. */
export function getWordStem(word) {
  if (IRREGULAR_STEMS.has(word)) {
    return IRREGULAR_STEMS.get(word);
  }
  const singular = word
    .replace(/(?<=..)ie[sd]$/, 'y')
    .replace(/(?<=..[^s])s$/, '');
  return removeVerbEnding(singular).replace(/(?<=.{4})e$/, '');
}
