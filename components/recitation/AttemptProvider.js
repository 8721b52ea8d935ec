import {useMemo, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {
  applyHint,
  applyInsertedText,
  gradeAttempt,
} from '../../logic/memorization/firstLetterAttempt';
import {splitWords} from '../../logic/memorization/splitWords';
import {AttemptContext} from './AttemptContext';
import {createAttemptStore} from './attemptStore';

function describeLastWord({position, missedPositions}, words) {
  const word = words[position - 1].text;
  return missedPositions.includes(position - 1)
    ? translate('recitation.mistakes.missed', {word})
    : word;
}

/** Holds a first-letter attempt at `text`, and calls `onComplete(grade)` after its last word. */
export default function AttemptProvider({text, onComplete, children}) {
  const inputRef = useRef(null);
  const words = useMemo(() => splitWords(text), [text]);
  const [attemptStore] = useState(createAttemptStore);

  function setAttempt(attempt) {
    const hasAdvanced = attempt.position > attemptStore.getState().position;
    attemptStore.setState(attempt);
    if (!hasAdvanced) {
      return;
    }
    // useAnnouncement would skip a repeated word, as in `holy, holy, holy`.
    AccessibilityInfo.announceForAccessibility(
      describeLastWord(attempt, words),
    );
    if (attempt.position === words.length) {
      onComplete(gradeAttempt(attempt, words));
    }
  }

  function insertText(insertedText) {
    setAttempt(applyInsertedText(attemptStore.getState(), words, insertedText));
  }

  function showHint() {
    inputRef.current.focus();
    setAttempt(applyHint(attemptStore.getState(), words));
  }

  return (
    <AttemptContext
      value={{words, attemptStore, inputRef, insertText, showHint}}>
      {children}
    </AttemptContext>
  );
}
