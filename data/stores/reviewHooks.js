import {useMemo} from 'react';

import {sumPracticeStats} from '../../logic/memorization/practiceStats';
import {getDueVerses} from '../../logic/memorization/reviewSchedule';
import {useLocalDate} from './clockStore';
import {useDeviceValue} from './deviceStore';
import {useRecordIds, useRecordsById} from './recordHooks';
import {useMemoryVerses} from './verseHooks';

/** Returns today's remaining reviews, or undefined while they load. */
export function useDueVerses() {
  const memoryVerses = useMemoryVerses();
  const localDate = useLocalDate();
  return useMemo(
    () => memoryVerses && getDueVerses(memoryVerses, localDate),
    [memoryVerses, localDate],
  );
}

/** Returns `{lessonIndex, step}`, or null if the verse is not in progress. */
export function useLearnPosition(verseId) {
  return useDeviceValue('learnPositions')?.[verseId] ?? null;
}

export function useLearnStep(verseId) {
  return useLearnPosition(verseId)?.step ?? null;
}

/** Returns the stats of all installations summed, or undefined while they load. */
export function usePracticeStats(verseId) {
  const allIds = useRecordIds('practiceStats');
  const ids = useMemo(
    () => allIds?.filter(id => id.startsWith(`${verseId}:`)),
    [allIds, verseId],
  );
  const records = useRecordsById('practiceStats', ids ?? []);
  return ids && records && sumPracticeStats(records.filter(Boolean));
}
