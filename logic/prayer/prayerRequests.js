import {translate} from '../localization/translate';
import {isLiveRecord} from '../records/recordFields';

/** `recordMap` holds one type's records by id, tombstones included. */
export function getLiveRecord(recordMap, id) {
  const record = recordMap.get(id);
  return isLiveRecord(record) ? record : null;
}

/** A deleted request stays visible while it has a live answer. */
export function isRequestVisible(request, answerMap) {
  return isLiveRecord(request) || isLiveRecord(answerMap.get(request.id));
}

export function getVisibleRequests({requestMap, answerMap}) {
  return [...requestMap.values()].filter(request =>
    isRequestVisible(request, answerMap),
  );
}

/** A purged `request` has no text, yet an answer from a stale device keeps it visible. */
export function getRequestText(request) {
  return request.text || translate('prayer.deletedRequest');
}

export function getLastPrayedDate(activityMap, requestId) {
  return getLiveRecord(activityMap, requestId)?.lastPrayedDate ?? null;
}

/** Joins a prayerRequest record with its prayerAnswer and prayerActivity. */
export function selectPrayerRequest(request, {answerMap, activityMap}) {
  const answer = getLiveRecord(answerMap, request.id);
  return {
    ...request,
    status: answer ? 'answered' : 'open',
    answerText: answer?.answerText ?? null,
    answeredAt: answer?.answeredAt ?? null,
    lastPrayedDate: getLastPrayedDate(activityMap, request.id),
  };
}

export function selectPrayerRequests({requestMap, answerMap, activityMap}) {
  return getVisibleRequests({requestMap, answerMap}).map(request =>
    selectPrayerRequest(request, {answerMap, activityMap}),
  );
}
