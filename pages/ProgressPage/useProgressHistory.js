import {useMemo} from 'react';

import {useAnswers} from '../../data/stores/prayerHooks';
import {useRecords} from '../../data/stores/recordHooks';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {selectProgressHistory} from '../../logic/progress/selectProgressHistory';

/** Returns the data of the charts, or undefined while it loads. */
export function useProgressHistory() {
  const monthlyActivities = useRecords('monthlyActivity');
  const memoryVerses = useMemoryVerses();
  const answers = useAnswers();

  return useMemo(
    () =>
      monthlyActivities &&
      memoryVerses &&
      answers &&
      selectProgressHistory({monthlyActivities, memoryVerses, answers}),
    [answers, memoryVerses, monthlyActivities],
  );
}
