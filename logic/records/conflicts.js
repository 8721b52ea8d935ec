import {createJournalEntryFields} from '../journal/createJournalEntryFields';
import {countCodePoints} from '../text/countCodePoints';
import {createConflictCopy} from './conflictCopies';
import {getRecordFields, hasSameTypedText} from './recordFields';
import {createDeterministicId} from './recordIds';
import {TEXT_LIMITS} from './textLimits';

// A conflict is `{conflictCopy, currentRecord}`. `currentRecord` is the live
// record that the copy belongs to, or null if that record is deleted.

// A date has one entry and a request has one answer, so their texts are joined.
const JOIN_FUNCTIONS = {
  journalEntry(currentRecord, otherFields) {
    const body = `${currentRecord.body}\n\n${otherFields.body}`;
    const fields = createJournalEntryFields(currentRecord.date, body);
    return countCodePoints(fields.plainText) > TEXT_LIMITS.journalEntry
      ? null
      : fields;
  },
  prayerAnswer(currentRecord, otherFields) {
    const answerText =
      `${currentRecord.answerText}\n\n${otherFields.answerText}`.trim();
    return countCodePoints(answerText) > TEXT_LIMITS.answerText
      ? null
      : {answerText};
  },
};

/** A copy needs no decision while its record has the same text. */
export function isOpenConflict({conflictCopy, currentRecord}) {
  return (
    !currentRecord ||
    !hasSameTypedText(currentRecord, conflictCopy.recordFields)
  );
}

export function isJoinedType(recordType) {
  return recordType in JOIN_FUNCTIONS;
}

function createDeletionEdit({type, id}) {
  return {type, id, isDeleted: true};
}

/** For a copy whose text lives on in a record, and so is not listed as deleted. */
function createRemovalEdits({type, id}) {
  return [createDeletionEdit({type, id}), {type, id, isPurged: true}];
}

export function createKeepCurrentEdits({conflictCopy}) {
  return [createDeletionEdit(conflictCopy)];
}

/** The replaced text becomes a deleted copy, so that it can be restored. */
export function createKeepOtherEdits({conflictCopy, currentRecord}) {
  const {recordType: type, recordId: id, recordFields: fields} = conflictCopy;
  const edits = [
    {type, id, fields, baseRecord: currentRecord},
    ...createRemovalEdits(conflictCopy),
  ];
  if (!currentRecord) {
    return edits;
  }
  const replacedCopy = createConflictCopy(currentRecord);
  return [
    ...edits,
    {
      type: replacedCopy.type,
      id: replacedCopy.id,
      fields: getRecordFields(replacedCopy),
    },
    createDeletionEdit(replacedCopy),
  ];
}

/** Returns null if the joined text would exceed its limit. */
export function createKeepBothEdits({conflictCopy, currentRecord}) {
  const {recordType: type, recordId, recordFields} = conflictCopy;
  const edit = isJoinedType(type)
    ? {
        type,
        id: recordId,
        fields: JOIN_FUNCTIONS[type](currentRecord, recordFields),
        baseRecord: currentRecord,
      }
    : {
        type,
        id: createDeterministicId(conflictCopy.id),
        fields: recordFields,
        baseRecord: null,
      };
  return edit.fields && [edit, ...createRemovalEdits(conflictCopy)];
}
