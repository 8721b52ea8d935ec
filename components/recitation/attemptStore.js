import {startTransition, useEffect, useState} from 'react';
import {createStore} from 'zustand/vanilla';

import {EMPTY_ATTEMPT} from '../../logic/memorization/firstLetterAttempt';

/** Each word subscribes to this store, so a key renders only the words that change. */
export function createAttemptStore() {
  return createStore(() => EMPTY_ATTEMPT);
}

/** Returns the position in a transition, which renders after the revealed word. */
export function useDeferredPosition(attemptStore) {
  const [position, setPosition] = useState(attemptStore.getState().position);
  useEffect(
    () =>
      attemptStore.subscribe(attempt =>
        startTransition(() => setPosition(attempt.position)),
      ),
    [attemptStore],
  );
  return position;
}
