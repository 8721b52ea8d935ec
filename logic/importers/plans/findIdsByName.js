import {isLiveRecord} from '../../records/recordFields';
import {normalizeSearchText} from '../../text/normalizeSearchText';

/** Maps the normalized name of each live person or collection to its id. */
export function findIdsByName(recordMap) {
  return new Map(
    Array.from(recordMap.values())
      .filter(isLiveRecord)
      .map(({id, name}) => [normalizeSearchText(name), id]),
  );
}
