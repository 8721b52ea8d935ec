import {formatDate} from '../dates/formatDates';
import {addDays, getWeekday} from '../dates/localDates';
import {translate} from '../localization/translate';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const WEEKLY_SCHEDULE_OFFER_THRESHOLD = 15;
const REFERENCE_SUNDAY = '2023-01-01';

/** Returns the people with an open request whose schedule includes `localDate`. */
export function getScheduledPeople(people, localDate) {
  const weekday = getWeekday(localDate);
  return people.filter(
    person =>
      isActivePerson(person) && (person.weekdays?.includes(weekday) ?? true),
  );
}

function isActivePerson(person) {
  return !person.isPaused && person.openRequests.length > 0;
}

export function getDailyPeople(people) {
  return people.filter(
    person => isActivePerson(person) && person.weekdays === null,
  );
}

export function shouldOfferWeeklySchedule(people) {
  return getDailyPeople(people).length > WEEKLY_SCHEDULE_OFFER_THRESHOLD;
}

/**
 * Assigns each daily person to the weekday with the fewest people, counting
 * those who already have weekdays. Returns `[{personId, weekdays}]`.
 */
export function distributeDailyPeople(people) {
  const activePeople = people.filter(isActivePerson);
  const personCounts = WEEKDAYS.map(
    weekday =>
      activePeople.filter(person => person.weekdays?.includes(weekday)).length,
  );
  return getDailyPeople(people).map(person => {
    const weekday = personCounts.indexOf(Math.min(...personCounts));
    personCounts[weekday] += 1;
    return {personId: person.id, weekdays: [weekday]};
  });
}

/** Returns 'daily', 'weekly' or 'paused'. */
export function getScheduleKind({weekdays, isPaused}) {
  if (isPaused) {
    return 'paused';
  }
  return weekdays ? 'weekly' : 'daily';
}

/** A paused person keeps their weekdays, so that resuming restores them. */
export function createScheduleFields(scheduleKind, selectedWeekdays) {
  const weekdays = WEEKDAYS.filter(day => selectedWeekdays.includes(day));
  const isPartialWeek =
    weekdays.length > 0 && weekdays.length < WEEKDAYS.length;
  return {
    weekdays: scheduleKind !== 'daily' && isPartialWeek ? weekdays : null,
    isPaused: scheduleKind === 'paused',
  };
}

export function formatWeekday(weekday, formatName) {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), formatName);
}

export function describeSchedule(person) {
  const scheduleKind = getScheduleKind(person);
  if (scheduleKind !== 'weekly') {
    return translate(`prayer.schedules.${scheduleKind}`);
  }
  if (person.weekdays.length === 1) {
    const weekday = formatWeekday(person.weekdays[0], 'weekday');
    return translate('prayer.everyWeekday', {weekday});
  }
  return person.weekdays
    .map(weekday => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}
