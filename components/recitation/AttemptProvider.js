import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {
  EMPTY_ATTEMPT,
  applyHint,
  applyInsertedText,
  gradeAttempt,
} from '../../logic/memorization/firstLetterAttempt';
import {splitWords} from '../../logic/memorization/splitWords';
import {AttemptContext} from './AttemptContext';

function describeLastWord({position, missedPositions}, words) {
  const word = words[position - 1].text;
  return missedPositions.includes(position - 1)
    ? translate('recitation.mistakes.missed', {word})
    : word;
}

/** Holds a first-letter attempt, so that a key renders only the parts that read it. */
export default function AttemptProvider({text, onComplete, children}) {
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

  // useAnnouncement would skip a repeated word, as in `holy, holy, holy`.
  useEffect(() => {
    if (attempt.position > 0) {
      AccessibilityInfo.announceForAccessibility(
        describeLastWord(attempt, words),
      );
    }
  }, [attempt, words]);

  useEffect(() => {
    if (attempt.position === words.length) {
      onComplete(gradeAttempt(attempt, words));
    }
  }, [attempt, onComplete, words]);

  return (
    <AttemptContext value={{words, attempt, inputRef, insertText, showHint}}>
      {children}
    </AttemptContext>
  );
}
