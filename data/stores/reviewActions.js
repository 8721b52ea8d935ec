import {getMissedWordIndexes} from '../../logic/memorization/grades';
import {
  addAnswer,
  addMissedWords,
  sumPracticeStats,
} from '../../logic/memorization/practiceStats';
import {scheduleReview} from '../../logic/memorization/reviewSchedule';

function createStatsEdit({recordStore}, verseId, updateStats) {
  return {
    type: 'practiceStats',
    id: `${verseId}:${recordStore.installationId}`,
    fields: record => ({
      verseId,
      ...updateStats(sumPracticeStats(record ? [record] : [])),
    }),
  };
}

/** `answer` is `{isCorrect, grade}`; `grade` is null when nothing was typed. */
export function saveReviewAnswer(stores, verseId, answer) {
  const {localDate} = stores.clockStore.getState();
  return stores.recordStore.writeRecords([
    createStatsEdit(stores, verseId, stats => addAnswer(stats, answer)),
    {
      type: 'memorization',
      id: verseId,
      fields: memorization =>
        memorization?.status === 'memorized'
          ? scheduleReview(memorization, answer.isCorrect, localDate)
          : null,
    },
  ]);
}

/** Records the words missed in a lesson. It counts as no review. */
export async function saveLessonMistakes(
  stores,
  verseId,
  grade,
  firstWordIndex,
) {
  if (getMissedWordIndexes(grade).length > 0) {
    await stores.recordStore.writeRecords([
      createStatsEdit(stores, verseId, stats =>
        addMissedWords(stats, grade, firstWordIndex),
      ),
    ]);
  }
}

/** A null `position` clears it, so that Learn starts from the first step. */
export function saveLearnPosition({deviceStore}, verseId, position) {
  const positions = {
    ...deviceStore.getValue('learnPositions'),
    [verseId]: position,
  };
  if (!position) {
    delete positions[verseId];
  }
  return deviceStore.saveValue('learnPositions', positions);
}
