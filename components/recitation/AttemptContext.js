import {createContext, useContext} from 'react';

export const AttemptContext = createContext(null);

/** Returns `{words, attemptStore, inputRef, insertText, showHint}`. */
export function useAttempt() {
  return useContext(AttemptContext);
}
