export const ENTRY_DATE = '2027-01-08';

export function createEntryFields(text, date = ENTRY_DATE) {
  return {date, body: text, plainText: text, insertedRefs: [], isDraft: false};
}

export function createEntryEdit(text, date = ENTRY_DATE) {
  return {
    type: 'journalEntry',
    id: date,
    fields: createEntryFields(text, date),
  };
}

export function createBlessingEdit(id, text = id) {
  return {type: 'blessing', id, fields: {text, date: ENTRY_DATE}};
}

export function createBlessingEdits(editCount) {
  return Array.from({length: editCount}, (_, index) =>
    createBlessingEdit(`blessing-${index}`),
  );
}

export function createAnswerEdit(requestId, answerText) {
  return {
    type: 'prayerAnswer',
    id: requestId,
    fields: {answerText, answeredAt: ENTRY_DATE},
  };
}
