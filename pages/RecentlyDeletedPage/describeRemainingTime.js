import {translate} from '../../logic/localization/translate';
import {countRemainingDays} from '../../logic/records/deletedItems';

export function describeRemainingTime(tombstone, localDate) {
  const count = countRemainingDays(tombstone, localDate);
  return count > 0
    ? translate('recentlyDeletedPage.remainingDays', {count})
    : translate('recentlyDeletedPage.lastDay');
}
