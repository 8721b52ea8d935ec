import * as v from 'valibot';

import {createDate, isLocalDate} from '../dates/localDates';
import {WEEKDAYS} from '../prayer/schedules';
import {
  collectPrayerList,
  createImportedPerson,
  createImportedRequests,
} from './importedPrayers';
import {createSkippedRow} from './importResult';
import {cleanText, normalizeLineBreaks} from './textLines';

const WEEKDAY_SCHEDULING_MODE = 1;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)/;

const optionalText = v.fallback(v.string(), '');
const optionalNumber = v.fallback(v.pipe(v.unknown(), v.toNumber()), 0);
const CARD_SCHEMA = v.object({
  text: optionalText,
  archived: v.fallback(v.pipe(v.unknown(), v.toBoolean()), false),
  schedulingMode: optionalNumber,
  dayOfTheWeekMask: optionalNumber,
});
const SUBJECT_SCHEMA = v.object({
  name: v.pipe(optionalText, v.transform(cleanText)),
  createdDate: optionalText,
  lastPrayed: optionalText,
  cards: v.nullish(v.array(CARD_SCHEMA), []),
});
const EMPTY_CARD = v.parse(CARD_SCHEMA, {});

/** PrayerMate writes local times with no zone, as in `2017-09-27T16:29`. */
function parseDateTime(text) {
  const [, localDate, localTime] = DATE_TIME_PATTERN.exec(text) ?? [];
  return isLocalDate(localDate)
    ? {localDate, timestamp: createDate(localDate, localTime).toISOString()}
    : null;
}

function isScheduledOn({schedulingMode, dayOfTheWeekMask}, weekday) {
  // Bit 0 of the mask is Sunday.
  const isInMask = Math.floor(dayOfTheWeekMask / 2 ** weekday) % 2 === 1;
  return schedulingMode !== WEEKDAY_SCHEDULING_MODE || isInMask;
}

/** A schedule belongs to a person here, so it covers the days of every card. */
function getWeekdays(cards) {
  const weekdays = WEEKDAYS.filter(weekday =>
    cards.some(card => isScheduledOn(card, weekday)),
  );
  return weekdays.length % WEEKDAYS.length === 0 ? null : weekdays;
}

function createRequests(subject, person, card) {
  // A name that had to be shortened is kept whole in the request.
  const title = person.name === subject.name ? '' : subject.name;
  const text = normalizeLineBreaks(`${title}\n${card.text}`)
    .normalize('NFC')
    .trim();
  return createImportedRequests(person.id, text).map(request => ({
    ...request,
    createdAt: parseDateTime(subject.createdDate)?.timestamp,
    lastPrayedDate: parseDateTime(subject.lastPrayed)?.localDate ?? null,
  }));
}

function listOmissions({name, createdDate, lastPrayed}, archivedCards) {
  return [
    ...archivedCards.map(({text}) =>
      createSkippedRow({label: `${name}: ${text}`}, 'archived'),
    ),
    ...[createdDate, lastPrayed]
      .filter(value => value !== '' && !parseDateTime(value))
      .map(value => createSkippedRow({label: name}, 'invalidDate', {value})),
  ];
}

// Archived does not mean answered. A fully archived subject becomes a paused
// person; an archived card of an active subject has no equivalent.
function convertSubject(subject) {
  const allCards = subject.cards.length > 0 ? subject.cards : [EMPTY_CARD];
  const isPaused = allCards.every(card => card.archived);
  const cards = allCards.filter(card => isPaused || !card.archived);
  const omittedCards = allCards.filter(card => !cards.includes(card));
  const person = {
    ...createImportedPerson(subject.name, subject.createdDate),
    weekdays: getWeekdays(cards),
    isPaused,
  };
  return {
    person,
    requests: cards.flatMap(card => createRequests(subject, person, card)),
    skippedRows: listOmissions(subject, omittedCards),
  };
}

function parseSubject(json) {
  const {success, output} = v.safeParse(SUBJECT_SCHEMA, json);
  if (!success) {
    const label = v.parse(optionalText, json?.name);
    return {skippedRows: [createSkippedRow({label}, 'unreadable')]};
  }
  if (output.name === '') {
    const label = output.cards.map(card => card.text).join(' ');
    return {skippedRows: [createSkippedRow({label}, 'noName')]};
  }
  return convertSubject(output);
}

/** Reads the parsed JSON of a PrayerMate export. */
export function parsePrayerMateExport({Categories: categories}) {
  return collectPrayerList(
    categories.flatMap(category => category?.subjects ?? []).map(parseSubject),
  );
}
