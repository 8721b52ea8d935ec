import {countDaysBetween} from '../../logic/dates/localDates';
import {
  addActiveDate,
  createMonthlyActivityId,
} from '../../logic/streaks/monthlyActivity';
import {SAMPLE_INSTALLATION_ID} from './createSampleContext';

// Opening today's verse extends the reading streak to 12 days.
const PAST_READING_STREAK_DAYS = 11;
const PAST_PRAYER_STREAK_DAYS = 7;
const READING_PROBABILITY = 0.97;
const PRAYER_PROBABILITY = 0.85;

/** Lists past active days, as days ago, that end in a streak of `streakDays`. */
function selectActiveDays(context, {historyDays, streakDays, probability}) {
  return Array.from({length: historyDays}, (_, index) => index + 1).filter(
    daysAgo =>
      daysAgo <= streakDays ||
      (daysAgo > streakDays + 1 && context.getRandomNumber() < probability),
  );
}

function createMonthlyActivities(context, datesByKind) {
  const fieldsById = new Map();
  for (const [kind, dates] of Object.entries(datesByKind)) {
    for (const date of dates) {
      const id = createMonthlyActivityId(date, SAMPLE_INSTALLATION_ID);
      const fields = fieldsById.get(id);
      fieldsById.set(id, {...fields, ...addActiveDate(fields, kind, date)});
    }
  }
  return Array.from(fieldsById, ([id, fields]) =>
    context.createRecord({type: 'monthlyActivity', id, daysAgo: 1}, fields),
  );
}

function createDailyVerse(context, daysAgo) {
  const date = context.getDate(daysAgo);
  return context.createRecord(
    {type: 'dailyVerse', id: date, daysAgo},
    {
      date,
      ...context.getDailyPassage(date),
      fetchedAt: context.getTimestamp(daysAgo),
    },
  );
}

/** Returns the monthlyActivity records and a dailyVerse for each past day. */
export function createSampleActivity(context, journalEntries) {
  const journalDates = journalEntries.map(entry => entry.date);
  const firstDate = journalDates[journalDates.length - 1];
  const historyDays = countDaysBetween(firstDate, context.getDate(0));
  const readingDays = selectActiveDays(context, {
    historyDays,
    streakDays: PAST_READING_STREAK_DAYS,
    probability: READING_PROBABILITY,
  });
  const prayerDays = selectActiveDays(context, {
    historyDays,
    streakDays: PAST_PRAYER_STREAK_DAYS,
    probability: PRAYER_PROBABILITY,
  });
  return [
    ...createMonthlyActivities(context, {
      reading: readingDays.map(context.getDate),
      prayer: [0, ...prayerDays].map(context.getDate),
      journal: journalDates,
    }),
    ...Array.from({length: historyDays}, (_, index) =>
      createDailyVerse(context, index + 1),
    ),
  ];
}
