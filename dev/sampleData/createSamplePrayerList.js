import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import prayerText from './text/prayer.json';

const PEOPLE_PER_YEAR = 30;
const REQUESTS_PER_YEAR = 150;
const BLESSINGS_PER_YEAR = 200;
const DAYS_PER_WEEK = 7;
// Of the people after the closest five, one in this many is paused.
const PAUSED_PERSON_PERIOD = 12;

function getCyclicItem(items, index) {
  return items[index % items.length];
}

/** Everyone but the closest people has one weekday and one open request. */
function describeOtherPerson(context, index) {
  const {otherNames, firstNames, lastNames, requests} = prayerText;
  const fullName = [firstNames, lastNames]
    .map(names => getCyclicItem(names, index))
    .join(' ');
  return {
    name: otherNames[index] ?? fullName,
    weekdays: [index % DAYS_PER_WEEK],
    isPaused: (index + 1) % PAUSED_PERSON_PERIOD === 0,
    requests: [
      {
        text: getCyclicItem(requests, index).text,
        prayedDaysAgo: context.getRandomInteger(1, DAYS_PER_WEEK),
      },
    ],
  };
}

function createRequest(context, daysAgo, {personId, text, notes, reference}) {
  const passage = reference
    ? context.getPassageFields(parseFormattedReference(reference))
    : null;
  return context.createRecord(
    {type: 'prayerRequest', id: context.createId(), daysAgo},
    {personId, text, notes: notes ?? null, passage},
  );
}

function createPrayerActivity(context, requestId, prayedDaysAgo) {
  return context.createRecord(
    {type: 'prayerActivity', id: requestId, daysAgo: prayedDaysAgo + 1},
    {
      lastPrayedDate: context.getDate(prayedDaysAgo),
      previousPrayedDate: context.getDate(prayedDaysAgo + 1),
    },
  );
}

function createPersonRecords(context, personId, description) {
  const {name, weekdays = null, isPaused = false, requests} = description;
  const person = context.createRecord(
    {type: 'person', id: personId, daysAgo: context.dayCount},
    {name, weekdays, isPaused},
  );
  const requestRecords = requests.flatMap((fields, index) => {
    const daysAgo = context.getRandomInteger(20, 29) - 10 * index;
    const request = createRequest(context, daysAgo, {...fields, personId});
    return [
      request,
      createPrayerActivity(context, request.id, fields.prayedDaysAgo),
    ];
  });
  return [person, ...requestRecords];
}

function createAnsweredRequests(context, personIds, requestCount) {
  return Array.from({length: requestCount}).flatMap((_, index) => {
    const {text, answer} = getCyclicItem(prayerText.requests, index + 1);
    const daysAgo = Math.ceil(((index + 1) / requestCount) * context.dayCount);
    const request = createRequest(
      context,
      daysAgo + context.getRandomInteger(4, 90),
      {personId: getCyclicItem(personIds, index + 5), text},
    );
    const prayerAnswer = context.createRecord(
      {type: 'prayerAnswer', id: request.id, daysAgo},
      {answerText: answer, answeredAt: context.getDate(daysAgo)},
    );
    const activity = createPrayerActivity(context, request.id, daysAgo + 1);
    return [request, prayerAnswer, activity];
  });
}

function createBlessing(context, daysAgo, text) {
  return context.createRecord(
    {type: 'blessing', id: context.createId(), daysAgo},
    {text, date: context.getDate(daysAgo)},
  );
}

function createBlessings(context) {
  const blessingCount = context.yearCount * BLESSINGS_PER_YEAR;
  return Array.from({length: blessingCount}, (_, index) =>
    createBlessing(
      context,
      1 + Math.floor((index / blessingCount) * context.dayCount),
      getCyclicItem(prayerText.blessings, index),
    ),
  );
}

function createTombstone(record, deletedAt) {
  const versionVector = {[record.updatedBy]: deletedAt};
  return {...record, updatedAt: deletedAt, versionVector, deletedAt};
}

function createRecentTombstones(context, personId) {
  const {deletedRequest, deletedBlessing} = prayerText;
  const request = createRequest(context, 14, {personId, text: deletedRequest});
  const blessing = createBlessing(context, 10, deletedBlessing);
  return [
    createTombstone(request, context.getTimestamp(2)),
    createTombstone(blessing, context.getTimestamp(9)),
  ];
}

function createSetting(context, name, value) {
  return context.createRecord({type: 'setting', id: name, daysAgo: 1}, {value});
}

/** Returns people, open and answered requests, blessings and two tombstones. */
export function createSamplePrayerList(context) {
  const {closePeople} = prayerText;
  const otherPeople = Array.from(
    {length: context.yearCount * PEOPLE_PER_YEAR - closePeople.length},
    (_, index) => describeOtherPerson(context, index),
  );
  const people = [...closePeople, ...otherPeople];
  const personIds = people.map(context.createId);
  const openCount = people.flatMap(person => person.requests).length;
  const answeredCount = context.yearCount * REQUESTS_PER_YEAR - openCount;
  return [
    ...people.flatMap((description, index) =>
      createPersonRecords(context, personIds[index], description),
    ),
    ...createAnsweredRequests(context, personIds, answeredCount),
    ...createBlessings(context),
    ...createRecentTombstones(context, personIds[1]),
    createSetting(context, 'personOrder', personIds),
    createSetting(context, 'hasOfferedWeeklySchedule', true),
  ];
}
