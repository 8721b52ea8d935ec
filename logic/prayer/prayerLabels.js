import {formatDate, formatRelativeDate} from '../dates/formatDates';
import {countDaysBetween, getLocalDate} from '../dates/localDates';
import {translate} from '../localization/translate';
import {describeSchedule, getScheduleKind} from './schedules';

export function describeLastPrayed(lastPrayedDate, localDate) {
  if (lastPrayedDate === null) {
    return translate('prayer.lastPrayed.never');
  }
  const elapsedDays = countDaysBetween(lastPrayedDate, localDate);
  if (elapsedDays === 0) {
    return translate('prayer.prayedToday');
  }
  if (elapsedDays === 1) {
    return translate('prayer.lastPrayed.yesterday');
  }
  const date = formatRelativeDate(lastPrayedDate, localDate);
  return translate('prayer.lastPrayed.earlier', {date});
}

/** Returns the line under a name: the weekdays, the last prayer or a count. */
export function describePerson(person, lastPrayedDate, localDate) {
  const count = person.openRequests.length;
  if (count > 0 && getScheduleKind(person) === 'weekly') {
    return describeSchedule(person);
  }
  if (lastPrayedDate !== null && lastPrayedDate !== localDate) {
    return describeLastPrayed(lastPrayedDate, localDate);
  }
  return translate('prayer.requestCount', {count});
}

/** Returns the closing message of Pray now for the day's progress. */
export function describeSessionResult({prayedCount, personCount}) {
  if (prayedCount === personCount) {
    return translate('prayNowPage.summary.complete');
  }
  return prayedCount === 0
    ? translate('prayNowPage.summary.skipped')
    : translate('prayNowPage.summary.partial', {prayedCount, personCount});
}

export function describeCreationDate(request) {
  const date = formatDate(getLocalDate(request.createdAt), 'shortDate');
  return translate('prayer.createdOn', {date});
}

export function getInitial(name) {
  const [firstCharacter] = name.match(/[\p{L}\p{N}]/u) ?? name;
  return firstCharacter.toUpperCase();
}
