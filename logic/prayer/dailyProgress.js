import {compareCodeUnits} from '../text/compareCodeUnits';
import {getLastPrayedDate} from './prayerRequests';

function isRequestPrayedOn(requestId, activityMap, localDate) {
  return getLastPrayedDate(activityMap, requestId) === localDate;
}

export function getUnprayedRequestIds(person, activityMap, localDate) {
  return person.openRequests
    .map(request => request.id)
    .filter(id => !isRequestPrayedOn(id, activityMap, localDate));
}

export function hasUnprayedRequest(person, activityMap, localDate) {
  return getUnprayedRequestIds(person, activityMap, localDate).length > 0;
}

/** Returns the latest lastPrayedDate of any request of `person`, or null. */
export function getPersonLastPrayedDate(person, activityMap) {
  const prayedDates = person.requestIds
    .map(requestId => getLastPrayedDate(activityMap, requestId))
    .filter(date => date !== null);
  return prayedDates.sort().pop() ?? null;
}

/** One prayed request counts its person, even if it was answered afterwards. */
export function calculateDailyProgress(
  scheduledPeople,
  activityMap,
  localDate,
) {
  const personCount = scheduledPeople.length;
  const prayedCount = scheduledPeople.filter(person =>
    person.requestIds.some(id => isRequestPrayedOn(id, activityMap, localDate)),
  ).length;
  return {
    prayedCount,
    personCount,
    isComplete: personCount > 0 && prayedCount === personCount,
  };
}

/** Returns the people with an unprayed request, least recently prayed first. */
export function getPrayNowQueue(scheduledPeople, activityMap, localDate) {
  return scheduledPeople
    .filter(person => hasUnprayedRequest(person, activityMap, localDate))
    .map(person => ({
      person,
      sortKey: getPersonLastPrayedDate(person, activityMap) ?? '',
    }))
    .sort((first, second) => compareCodeUnits(first.sortKey, second.sortKey))
    .map(({person}) => person);
}
