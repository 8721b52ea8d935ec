import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {getTimeZone} from 'react-native-localize';

import {getUpcomingTimestamps} from '../../logic/dates/getUpcomingTimestamps';
import {TODAY_LINK} from '../../logic/links/appLinks';
import {translate} from '../../logic/localization/translate';

// Notifee throws for a timestamp that has passed by the time of the call.
const SCHEDULING_MARGIN_MS = 2000;

function convertToPermissionStatus({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

export async function requestPermission() {
  return convertToPermissionStatus(await notifee.requestPermission());
}

export async function getPermissionStatus() {
  return convertToPermissionStatus(await notifee.getNotificationSettings());
}

export function getReminderTimestamps(localTime, count) {
  return getUpcomingTimestamps({
    localTime,
    timeZone: getTimeZone(),
    now: Date.now() + SCHEDULING_MARGIN_MS,
    count,
  });
}

/** The text is fixed, because a notification shows on the lock screen. */
export function createReminderNotification() {
  return {
    title: translate('reminder.notificationTitle'),
    body: translate('reminder.notificationBody'),
    data: {url: TODAY_LINK},
  };
}
