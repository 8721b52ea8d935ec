import {addDays} from '../../dates/localDates';
import {
  createImportedSchedule,
  createMemorizedFields,
} from '../../memorization/reviewSchedule';

const MIN_SPREAD_DAYS = 21;
const MAX_SPREAD_VERSES_PER_DAY = 10;

function createSchedule(
  {intervalDays, daysUntilReview},
  spreadDays,
  localDate,
) {
  const daysUntilDue =
    daysUntilReview ?? 1 + (spreadDays % (intervalDays ?? Infinity));
  const dueDate = addDays(localDate, daysUntilDue);
  if (intervalDays === null) {
    return {dueDate};
  }
  // A shorter interval would put the last review in the future.
  return createImportedSchedule({
    intervalDays: Math.max(intervalDays, daysUntilDue),
    dueDate,
  });
}

/**
 * Returns the edits that mark imported `verses` as memorized. A verse keeps the
 * other app's schedule, and those with none are spread over the coming weeks.
 */
export function createMemorizationEdits(verses, {localDate, timestamp}) {
  const spreadDayCount = Math.max(
    MIN_SPREAD_DAYS,
    Math.ceil(verses.length / MAX_SPREAD_VERSES_PER_DAY),
  );
  return verses.map((verse, index) => {
    const fields = {
      ...createMemorizedFields(timestamp, localDate),
      ...createSchedule(verse, index % spreadDayCount, localDate),
    };
    return {
      type: 'memorization',
      id: verse.id,
      fields: stored => (stored?.status === 'memorized' ? null : fields),
    };
  });
}
