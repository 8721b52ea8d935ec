import {
  createDate,
  getLocalDate,
  getLocalTime,
} from '../../logic/dates/localDates';

/** Converts DateTimeRow's strings to the Date props of the native picker. */
export function createPickerProps({mode, value, maximumDate}) {
  return {
    mode,
    value:
      mode === 'time'
        ? createDate(getLocalDate(Date.now()), value)
        : createDate(value, '12:00'),
    maximumDate: maximumDate && createDate(maximumDate, '23:59'),
  };
}

export function readPickerValue(mode, date) {
  return mode === 'time' ? getLocalTime(date) : getLocalDate(date);
}
