import {selectPrayerList} from '../../logic/prayer/people';
import {createRecord} from './createRecord';

export function createPerson(id, fields) {
  return createRecord('person', id, {
    name: id,
    weekdays: null,
    isPaused: false,
    ...fields,
  });
}

export function createRequest(id, personId, fields) {
  return createRecord('prayerRequest', id, {
    personId,
    text: id,
    notes: null,
    passage: null,
    ...fields,
  });
}

export function createAnswer(requestId, fields) {
  return createRecord('prayerAnswer', requestId, {
    answerText: 'It went well',
    answeredAt: '2027-01-05',
    ...fields,
  });
}

export function createPrayerActivity(requestId, lastPrayedDate) {
  return createRecord('prayerActivity', requestId, {
    lastPrayedDate,
    previousPrayedDate: null,
  });
}

export function createBlessing(id, fields) {
  return createRecord('blessing', id, {
    text: id,
    date: '2027-01-05',
    ...fields,
  });
}

/** Returns `personCount` daily people and one open request for each. */
export function createPeopleWithRequests(personCount) {
  return Array.from({length: personCount}, (_, index) => [
    createPerson(`person-${index}`),
    createRequest(`request-${index}`, `person-${index}`),
  ]).flat();
}

export function createPrayerMaps(records) {
  const createMap = type =>
    new Map(
      records
        .filter(record => record.type === type)
        .map(record => [record.id, record]),
    );
  return {
    personMap: createMap('person'),
    requestMap: createMap('prayerRequest'),
    answerMap: createMap('prayerAnswer'),
    activityMap: createMap('prayerActivity'),
  };
}

export function createPrayerList(records, personOrder = []) {
  return selectPrayerList({...createPrayerMaps(records), personOrder});
}

export async function loadPrayerList({recordStore}) {
  const types = ['person', 'prayerRequest', 'prayerAnswer'];
  await recordStore.loadRecordTypes(types);
  return createPrayerList(
    types.flatMap(type => [...recordStore.getRecordMap(type).values()]),
  );
}
