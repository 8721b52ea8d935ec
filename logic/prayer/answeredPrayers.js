import {formatDate} from '../dates/formatDates';
import {countDaysBetween, getLocalDate} from '../dates/localDates';
import {translate} from '../localization/translate';
import {compareCodeUnits} from '../text/compareCodeUnits';

const DURATION_UNITS = [
  {name: 'years', dayCount: 365},
  {name: 'months', dayCount: 365 / 12},
  {name: 'weeks', dayCount: 7},
];

/** Returns the answers whose request has synced, most recently answered first. */
export function selectAnswers(answers, requestMap) {
  return answers
    .filter(answer => requestMap.has(answer.id))
    .sort(
      (first, second) =>
        compareCodeUnits(second.answeredAt, first.answeredAt) ||
        compareCodeUnits(second.createdAt, first.createdAt),
    );
}

/** Describes the time until the answer in the largest unit that fits twice. */
export function describePrayerDuration({createdAt, answeredAt}) {
  const dayCount = countDaysBetween(getLocalDate(createdAt), answeredAt);
  if (dayCount < 0) {
    return null;
  }
  if (dayCount === 0) {
    return translate('prayer.durations.sameDay');
  }
  const unit = DURATION_UNITS.find(
    candidate => dayCount >= 2 * candidate.dayCount,
  ) ?? {name: 'days', dayCount: 1};
  return translate(`prayer.durations.${unit.name}`, {
    count: Math.floor(dayCount / unit.dayCount),
  });
}

/** Returns the `quote` parameter of the journal editor. */
export function createAnswerQuote({text, answerText, answeredAt, personName}) {
  return {
    text: [text, answerText].filter(Boolean).join('\n'),
    caption: translate('prayer.answerQuoteCaption', {
      name: personName,
      date: formatDate(answeredAt, 'longDate'),
    }),
  };
}
