import {translate} from '../localization/translate';
import {isLiveRecord} from '../records/recordFields';
import {compareCodeUnits} from '../text/compareCodeUnits';
import {getVisibleRequests} from './prayerRequests';

function compareByCreation(first, second) {
  return (
    compareCodeUnits(first.createdAt, second.createdAt) ||
    compareCodeUnits(first.id, second.id)
  );
}

function groupRequestsByPerson({requestMap, answerMap}) {
  const requestsByPersonId = new Map();
  // A request that was unreadable when it was erased has no personId.
  const assignedRequests = getVisibleRequests({requestMap, answerMap}).filter(
    request => request.personId,
  );
  for (const request of assignedRequests) {
    const requests = requestsByPersonId.get(request.personId) ?? [];
    requests.push(request);
    requestsByPersonId.set(request.personId, requests);
  }
  return requestsByPersonId;
}

/** People missing from `personOrder` follow the others, oldest first. */
function sortPeople(people, personOrder) {
  const indexById = new Map(personOrder.map((id, index) => [id, index]));
  const getIndex = person => indexById.get(person.id) ?? personOrder.length;
  return [...people].sort(
    (first, second) =>
      getIndex(first) - getIndex(second) || compareByCreation(first, second),
  );
}

/** A deleted person stays visible while they have a visible request. */
function getVisiblePeople(personMap, requestsByPersonId) {
  return [...personMap.values()].filter(
    person => isLiveRecord(person) || requestsByPersonId.has(person.id),
  );
}

/** Sync can deliver a request before the record of its person. */
function createMissingPeople(personMap, requestsByPersonId) {
  return [...requestsByPersonId]
    .filter(([id]) => !personMap.has(id))
    .map(([id, requests]) => ({id, createdAt: requests[0].createdAt}));
}

/** Returns the visible person records in display order, with `sortOrder`. */
export function selectPeople({personMap, requestMap, answerMap, personOrder}) {
  const requestsByPersonId = groupRequestsByPerson({requestMap, answerMap});
  const people = getVisiblePeople(personMap, requestsByPersonId);
  return sortPeople(people, personOrder).map((person, sortOrder) => ({
    ...person,
    sortOrder,
  }));
}

/** `person` has no name once purged, and is undefined until it has synced. */
export function getPersonName(person) {
  return person?.name || translate('prayer.unnamedPerson');
}

/**
 * Returns the people in display order, each with their requests. It does not
 * depend on prayerActivity, so a pray tap does not invalidate it.
 */
export function selectPrayerList({
  personMap,
  requestMap,
  answerMap,
  personOrder,
}) {
  const requestsByPersonId = groupRequestsByPerson({requestMap, answerMap});
  const people = [
    ...getVisiblePeople(personMap, requestsByPersonId),
    ...createMissingPeople(personMap, requestsByPersonId),
  ];
  return sortPeople(people, personOrder).map(person => {
    const requests = requestsByPersonId.get(person.id) ?? [];
    return {
      id: person.id,
      name: getPersonName(person),
      weekdays: person.weekdays ?? null,
      isPaused: person.isPaused ?? false,
      requestIds: requests.map(request => request.id),
      openRequests: requests
        .filter(request => !isLiveRecord(answerMap.get(request.id)))
        .sort(compareByCreation),
    };
  });
}

export function movePerson(personIds, personId, targetIndex) {
  const reorderedIds = personIds.filter(id => id !== personId);
  reorderedIds.splice(targetIndex, 0, personId);
  return reorderedIds;
}
