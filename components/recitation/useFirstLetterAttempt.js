import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {
  EMPTY_ATTEMPT,
  applyHint,
  applyInsertedText,
  gradeAttempt,
} from '../../logic/memorization/firstLetterAttempt';
import {splitWords} from '../../logic/memorization/splitWords';

export function useFirstLetterAttempt(text, onComplete) {
  const inputRef = useRef(null);
  const words = useMemo(() => splitWords(text), [text]);
  const [attempt, setAttempt] = useState(EMPTY_ATTEMPT);

  const insertText = useCallback(
    insertedText =>
      setAttempt(current => applyInsertedText(current, words, insertedText)),
    [words],
  );
  const showHint = useCallback(() => {
    setAttempt(current => applyHint(current, words));
    inputRef.current.focus();
  }, [words]);

  useEffect(() => {
    if (attempt.position === words.length) {
      onComplete(gradeAttempt(attempt, words));
    }
  }, [attempt, onComplete, words]);

  return {words, attempt, inputRef, insertText, showHint};
}
