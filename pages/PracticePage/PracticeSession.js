import {useRef, useState} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {saveReviewAnswer} from '../../data/stores/reviewActions';
import {translate} from '../../logic/localization/translate';
import ReviewExercise from './ReviewExercise';

/**
 * Reviews `initialVerses` in order. It saves each answer at once and passes it
 * to `onAnswer({verseId, isCorrect})`, then calls `onFinish` after the last.
 */
export default function PracticeSession({initialVerses, onAnswer, onFinish}) {
  const stores = useStores();
  const {haptics} = useServices();
  const runAction = useAction();
  // Answers change which verses are due, so the queue is fixed at the start.
  const [verses] = useState(initialVerses);
  const [verseIndex, setVerseIndex] = useState(0);
  const isSaving = useRef(false);
  const memoryVerse = verses[verseIndex];
  const positionLabel = translate('practicePage.position', {
    position: verseIndex + 1,
    verseCount: verses.length,
  });

  async function saveAnswer(answer) {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    const isSaved = await runAction(() =>
      saveReviewAnswer(stores, memoryVerse.id, answer),
    );
    isSaving.current = false;
    if (isSaved) {
      haptics.playTap();
      onAnswer?.({verseId: memoryVerse.id, isCorrect: answer.isCorrect});
      advanceQueue();
    }
  }

  function advanceQueue() {
    if (verseIndex === verses.length - 1) {
      onFinish();
    } else {
      setVerseIndex(verseIndex + 1);
    }
  }

  return (
    <ReviewExercise
      key={memoryVerse.id}
      memoryVerse={memoryVerse}
      positionLabel={positionLabel}
      onAnswer={saveAnswer}
    />
  );
}
