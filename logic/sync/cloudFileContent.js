import {findRecordIssue} from '../records/recordSchemas';

// Increase it when a release writes a record that earlier releases would reject.
const FORMAT_VERSION = 1;

export function serializeCloudFile(records) {
  return JSON.stringify({formatVersion: FORMAT_VERSION, records});
}

/** Returns `{records}`, or `{skipReason}` with `corrupt` or `newerFormat`. */
export function parseCloudFile(content) {
  try {
    const {formatVersion, records} = JSON.parse(content);
    if (formatVersion > FORMAT_VERSION) {
      return {skipReason: 'newerFormat'};
    }
    return records.some(findRecordIssue) ? {skipReason: 'corrupt'} : {records};
  } catch {
    return {skipReason: 'corrupt'};
  }
}
