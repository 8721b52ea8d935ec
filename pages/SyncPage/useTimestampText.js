import {useServices} from '../../data/AppContext';
import {useLocalDate} from '../../data/stores/clockStore';
import {formatRelativeDate, formatTime} from '../../logic/dates/formatDates';
import {getLocalDate, getLocalTime} from '../../logic/dates/localDates';
import {translate} from '../../logic/localization/translate';

/** Returns text such as "Yesterday at 9:35 PM", or null without a `timestamp`. */
export function useTimestampText(timestamp) {
  const {systemSettings} = useServices();
  const localDate = useLocalDate();
  if (!timestamp) {
    return null;
  }
  return translate('records.timestamp', {
    date: formatRelativeDate(getLocalDate(timestamp), localDate),
    time: formatTime(getLocalTime(timestamp), systemSettings.uses24HourClock()),
  });
}
