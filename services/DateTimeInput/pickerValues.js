import {getTimeZone} from 'react-native-localize';

import {
  getZonedDate,
  getZonedTime,
  getZonedTimestamp,
} from '../../logic/dates/timeZones';

function createPickerDate(localDate, localTime) {
  return new Date(getZonedTimestamp(localDate, localTime, getTimeZone()));
}

/** Converts DateTimeRow's strings to the Date props of the native picker. */
export function createPickerProps({mode, value, maximumDate}) {
  return {
    mode,
    value:
      mode === 'time'
        ? createPickerDate(getZonedDate(Date.now(), getTimeZone()), value)
        : createPickerDate(value, '12:00'),
    maximumDate: maximumDate && createPickerDate(maximumDate, '23:59'),
  };
}

export function readPickerValue(mode, date) {
  return mode === 'time'
    ? getZonedTime(date, getTimeZone())
    : getZonedDate(date, getTimeZone());
}
