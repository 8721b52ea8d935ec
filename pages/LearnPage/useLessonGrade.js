import {useCallback, useState} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveLessonMistakes} from '../../data/stores/reviewActions';

/** Holds the grade of the current attempt, and records the words that it missed. */
export function useLessonGrade(verseId, {firstWordIndex}) {
  const stores = useStores();
  const runAction = useAction();
  const [grade, setGrade] = useState(null);

  const saveGrade = useCallback(
    nextGrade => {
      setGrade(nextGrade);
      runAction(() =>
        saveLessonMistakes(stores, verseId, nextGrade, firstWordIndex),
      );
    },
    [firstWordIndex, runAction, stores, verseId],
  );

  return {grade, saveGrade, clearGrade: () => setGrade(null)};
}
