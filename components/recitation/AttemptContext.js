import {createContext, useContext, useDeferredValue} from 'react';

export const AttemptContext = createContext(null);

/** Returns `{words, attempt, inputRef, insertText, showHint}`. */
export function useAttempt() {
  return useContext(AttemptContext);
}

/** The position for memoized indicators, which then render after the revealed word. */
export function useDeferredPosition() {
  return useDeferredValue(useAttempt().attempt.position);
}
