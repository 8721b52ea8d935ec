import {joinWords, splitWords} from './splitWords';

/** Keeps the punctuation: `“For God so loved,` becomes `“F G s l,`. */
export function getFirstLetters(text) {
  return joinWords(
    splitWords(text).map(word => ({...word, text: [...word.text][0]})),
  );
}
