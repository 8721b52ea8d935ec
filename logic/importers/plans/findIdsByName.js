import {isLiveRecord} from '../../records/recordFields';
import {normalizeSearchText} from '../../text/normalizeSearchText';

/** Maps the normalized name of each live person or collection to its id. */
export function findIdsByName(records) {
  return new Map(
    records
      .filter(isLiveRecord)
      .map(({id, name}) => [normalizeSearchText(name), id]),
  );
}
