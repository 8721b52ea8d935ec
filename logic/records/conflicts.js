import {createJournalEntryFields} from '../journal/createJournalEntryFields';
import {countCodePoints} from '../text/countCodePoints';
import {createConflictCopy} from './conflictCopies';
import {createDeletionEdit, createEraseEdits} from './deletionEdits';
import {hasSameTypedText} from './recordFields';
import {createDeterministicId} from './recordIds';
import {TEXT_LIMITS} from './textLimits';

// A conflict is `{conflictCopy, currentRecord}`. `currentRecord` is the live
// record that the copy belongs to, or null if that record is deleted.

// A date has one entry and a request has one answer, so their texts are joined.
const JOINED_TEXT_FIELDS = {
  journalEntry: {name: 'plainText', limit: TEXT_LIMITS.journalEntry},
  prayerAnswer: {name: 'answerText', limit: TEXT_LIMITS.answerText},
};

function joinTexts({conflictCopy, currentRecord}, fieldName) {
  return [currentRecord[fieldName], conflictCopy.recordFields[fieldName]]
    .filter(Boolean)
    .join('\n\n');
}

function createJoinedFields(conflict) {
  const {type, date} = conflict.currentRecord;
  return type === 'journalEntry'
    ? createJournalEntryFields(date, joinTexts(conflict, 'body'))
    : {answerText: joinTexts(conflict, 'answerText')};
}

/** A copy needs no decision while its record has the same text. */
export function isOpenConflict({conflictCopy, currentRecord}) {
  return (
    !currentRecord ||
    !hasSameTypedText(currentRecord, conflictCopy.recordFields)
  );
}

/** Returns `joined`, `separate` or `tooLong`, or null if there is only one text. */
export function getKeepBothMode(conflict) {
  if (!conflict.currentRecord) {
    return null;
  }
  const textField = JOINED_TEXT_FIELDS[conflict.currentRecord.type];
  if (!textField) {
    return 'separate';
  }
  const joinedLength = countCodePoints(joinTexts(conflict, textField.name));
  return joinedLength > textField.limit ? 'tooLong' : 'joined';
}

export function createKeepCurrentEdits({conflictCopy}) {
  return [createDeletionEdit(conflictCopy)];
}

/** The replaced text becomes a deleted copy, so that it can be restored. */
export function createKeepOtherEdits({conflictCopy, currentRecord}) {
  const {recordType: type, recordId: id, recordFields: fields} = conflictCopy;
  const edits = [
    {type, id, fields, baseRecord: currentRecord},
    ...createEraseEdits(conflictCopy),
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
      fields: replacedCopy,
    },
    createDeletionEdit(replacedCopy),
  ];
}

export function createKeepBothEdits(conflict) {
  const {conflictCopy, currentRecord} = conflict;
  const {type, id} = currentRecord;
  const edit = JOINED_TEXT_FIELDS[type]
    ? {
        type,
        id,
        fields: createJoinedFields(conflict),
        baseRecord: currentRecord,
      }
    : {
        type,
        id: createDeterministicId(conflictCopy.id),
        fields: conflictCopy.recordFields,
        baseRecord: null,
      };
  return [edit, ...createEraseEdits(conflictCopy)];
}
