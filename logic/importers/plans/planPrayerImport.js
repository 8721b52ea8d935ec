import {getLiveRecord} from '../../prayer/prayerRequests';
import {describeSchedule, getScheduleKind} from '../../prayer/schedules';
import {isLiveRecord} from '../../records/recordFields';
import {normalizeSearchText} from '../../text/normalizeSearchText';
import {findIdsByName} from './findIdsByName';
import {
  createMissingRecordEdit,
  getImportChange,
  joinPlans,
} from './importChanges';

/** Maps imported ids to people, giving someone already listed their stored id. */
function matchPeople(people, personMap) {
  const importedIds = new Set(people.map(person => person.id));
  const otherIdsByName = findIdsByName(
    Array.from(personMap.values()).filter(({id}) => !importedIds.has(id)),
  );
  return new Map(
    people.map(person => {
      if (getLiveRecord(personMap, person.id)) {
        return [person.id, person];
      }
      const name = normalizeSearchText(person.name);
      const id = otherIdsByName.get(name) ?? person.id;
      // Two imported people of one name stay two people.
      otherIdsByName.delete(name);
      return [person.id, {...person, id}];
    }),
  );
}

function planPerson({id, name, weekdays, isPaused}, creationTime, personMap) {
  const createdAt = new Date(creationTime).toISOString();
  const fields = {name, weekdays, isPaused, createdAt};
  return {
    edits: [createMissingRecordEdit('person', id, fields)],
    changes: [{type: 'person', change: getImportChange(personMap.get(id))}],
  };
}

function describeRequest({text}, person) {
  const isDaily = getScheduleKind(person) === 'daily';
  return {
    title: person.name,
    text,
    caption: isDaily ? '' : describeSchedule(person),
  };
}

function planRequest(request, importedPerson, recordMaps) {
  // Someone who is already listed keeps their name and schedule.
  const person =
    getLiveRecord(recordMaps.person, importedPerson.id) ?? importedPerson;
  const {id, text, notes, createdAt, lastPrayedDate} = request;
  const fields = {personId: person.id, text, notes, passage: null, createdAt};
  const activityFields = {lastPrayedDate, previousPrayedDate: null};
  const activityEdits = lastPrayedDate
    ? [createMissingRecordEdit('prayerActivity', id, activityFields)]
    : [];
  const change = getImportChange(recordMaps.prayerRequest.get(id));
  return {
    edits: [
      createMissingRecordEdit('prayerRequest', id, fields),
      ...activityEdits,
    ],
    changes: [
      {type: 'prayerRequest', change, ...describeRequest(request, person)},
    ],
  };
}

function getRequestKey(personId, {text, notes}) {
  return normalizeSearchText(`${personId}:${text}:${notes ?? ''}`);
}

function selectNewRequests(requests, peopleById, recordMaps) {
  const openRequests = Array.from(recordMaps.prayerRequest.values()).filter(
    request =>
      isLiveRecord(request) &&
      !getLiveRecord(recordMaps.prayerAnswer, request.id),
  );
  const activePersonIds = new Set(openRequests.map(({personId}) => personId));
  const openRequestKeys = new Set(
    openRequests.map(request => getRequestKey(request.personId, request)),
  );
  return requests.filter(request => {
    const personId = peopleById.get(request.personId).id;
    const isRedundant = request.isGeneral
      ? activePersonIds.has(personId)
      : openRequestKeys.has(getRequestKey(personId, request));
    return !isRedundant && !getLiveRecord(recordMaps.prayerRequest, request.id);
  });
}

/** Plans the import of people and requests, as planVerseImport does for verses. */
export function planPrayerImport({people, prayerRequests}, recordMaps, clock) {
  const peopleById = matchPeople(people, recordMaps.person);
  // People are listed by creation time, so 1 ms apart keeps the source's order.
  const personPlans = Array.from(peopleById.values())
    .filter(person => !getLiveRecord(recordMaps.person, person.id))
    .map((person, index) =>
      planPerson(
        person,
        Date.parse(clock.timestamp) + index,
        recordMaps.person,
      ),
    );
  const newRequests = selectNewRequests(prayerRequests, peopleById, recordMaps);
  const requestPlans = newRequests.map(request =>
    planRequest(request, peopleById.get(request.personId), recordMaps),
  );
  return joinPlans([...personPlans, ...requestPlans]);
}
