import {selectAnswers} from '../../logic/prayer/answeredPrayers';
import {
  calculateDailyProgress,
  getPersonLastPrayedDate,
  getPrayNowQueue,
  getUnprayedRequestIds,
  hasUnprayedRequest,
} from '../../logic/prayer/dailyProgress';
import {getPersonName, selectPrayerList} from '../../logic/prayer/people';
import {
  getRequestText,
  isRequestVisible,
  selectPrayerRequest,
} from '../../logic/prayer/prayerRequests';
import {getScheduledPeople} from '../../logic/prayer/schedules';
import {useLocalDate} from './clockStore';
import {memoizeLastCall} from './memoizeLastCall';
import {
  useRecord,
  useRecordMap,
  useRecords,
  useRecordsById,
} from './recordHooks';
import {useSetting} from './settings';

// Unless noted, a hook returns undefined while its records load.

const getCachedPrayerList = memoizeLastCall(
  (personMap, requestMap, answerMap, personOrder) =>
    selectPrayerList({personMap, requestMap, answerMap, personOrder}),
);
const getCachedScheduledPeople = memoizeLastCall(getScheduledPeople);
const getCachedDailyProgress = memoizeLastCall(calculateDailyProgress);
const getCachedPrayNowQueue = memoizeLastCall(getPrayNowQueue);
const getCachedAnswers = memoizeLastCall(selectAnswers);

export function usePrayerList() {
  const personMap = useRecordMap('person');
  const requestMap = useRecordMap('prayerRequest');
  const answerMap = useRecordMap('prayerAnswer');
  const personOrder = useSetting('personOrder');
  const isLoaded = personMap && requestMap && answerMap;
  return (
    isLoaded &&
    getCachedPrayerList(personMap, requestMap, answerMap, personOrder)
  );
}

export function useScheduledPeople() {
  const people = usePrayerList();
  const localDate = useLocalDate();
  return people && getCachedScheduledPeople(people, localDate);
}

function useDailySelector(selector) {
  const people = useScheduledPeople();
  const activityMap = useRecordMap('prayerActivity');
  const localDate = useLocalDate();
  return people && activityMap && selector(people, activityMap, localDate);
}

/** Returns `{prayedCount, personCount, isComplete}`. */
export function useDailyProgress() {
  return useDailySelector(getCachedDailyProgress);
}

/** Returns today's people who still have a request to pray for. */
export function usePrayNowQueue() {
  return useDailySelector(getCachedPrayNowQueue);
}

/** Returns whether the Pray now queue has anyone in it, without sorting it. */
export function useCanPrayNow() {
  return useDailySelector((people, activityMap, localDate) =>
    people.some(person => hasUnprayedRequest(person, activityMap, localDate)),
  );
}

/** Returns today's progress for one person. Nothing counts as prayed while it loads. */
export function usePersonProgress(person) {
  // Reading by id leaves other people's rows unaffected by a pray tap.
  const activities = useRecordsById('prayerActivity', person.requestIds);
  const activityMap = new Map(
    person.requestIds.map((id, index) => [id, activities?.[index]]),
  );
  const localDate = useLocalDate();
  const unprayedRequestIds = getUnprayedRequestIds(
    person,
    activityMap,
    localDate,
  );
  const requestCount = person.openRequests.length;
  return {
    requestCount,
    prayedCount: requestCount - unprayedRequestIds.length,
    unprayedRequestIds,
    lastPrayedDate: getPersonLastPrayedDate(person, activityMap),
  };
}

/** Returns the prayerAnswer records, most recently answered first. */
export function useAnswers() {
  const answers = useRecords('prayerAnswer');
  const requestMap = useRecordMap('prayerRequest');
  return answers && requestMap && getCachedAnswers(answers, requestMap);
}

/** Returns the request with its answer and `personName`, or null if it is gone. */
export function usePrayerRequest(requestId) {
  const personMap = useRecordMap('person');
  const requestMap = useRecordMap('prayerRequest');
  const answerMap = useRecordMap('prayerAnswer');
  // Reading by id leaves other requests unaffected by a pray tap.
  const activity = useRecord('prayerActivity', requestId);
  if (!personMap || !requestMap || !answerMap || activity === undefined) {
    return undefined;
  }
  const request = requestMap.get(requestId);
  if (!request || !isRequestVisible(request, answerMap)) {
    return null;
  }
  const activityMap = new Map([[requestId, activity]]);
  return {
    ...selectPrayerRequest(request, {answerMap, activityMap}),
    text: getRequestText(request),
    personName: getPersonName(personMap.get(request.personId)),
  };
}
