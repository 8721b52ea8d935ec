import {getCopiedRecordKey} from '../../logic/records/conflictCopies';
import {isOpenConflict} from '../../logic/records/conflicts';
import {compareCodeUnits} from '../../logic/text/compareCodeUnits';
import {useRecords, useRecordsByKey} from './recordHooks';

function useMatchingConflicts(matchesCopy) {
  const conflictCopies = useRecords('conflictCopy')?.filter(matchesCopy);
  const currentRecords = useRecordsByKey(
    (conflictCopies ?? []).map(getCopiedRecordKey),
  );
  if (!conflictCopies || !currentRecords) {
    return undefined;
  }
  return conflictCopies
    .map((conflictCopy, index) => ({
      conflictCopy,
      currentRecord: currentRecords[index],
    }))
    .filter(isOpenConflict)
    .sort((first, second) =>
      compareCodeUnits(
        second.conflictCopy.createdAt,
        first.conflictCopy.createdAt,
      ),
    );
}

/** Returns the open conflicts, latest first. */
export function useConflicts() {
  return useMatchingConflicts(() => true);
}

export function useRecordConflicts(type, id) {
  return useMatchingConflicts(
    ({recordType, recordId}) => recordType === type && recordId === id,
  );
}

/** Returns null once the conflict is resolved. */
export function useConflict(conflictCopyId) {
  const conflicts = useMatchingConflicts(({id}) => id === conflictCopyId);
  return conflicts && (conflicts[0] ?? null);
}
