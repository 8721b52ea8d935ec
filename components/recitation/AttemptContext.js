import {createContext, useContext} from 'react';

export const AttemptContext = createContext(null);

/** Returns `{words, attempt, inputRef, insertText, showHint}`. */
export function useAttempt() {
  return useContext(AttemptContext);
}
