import {getDayOfYear} from '../dates/localDates';
import {parseFormattedReference} from './parseFormattedReference';

export function getDailyVerseRange(dailyReferences, localDate) {
  return parseFormattedReference(dailyReferences[getDayOfYear(localDate) - 1]);
}
