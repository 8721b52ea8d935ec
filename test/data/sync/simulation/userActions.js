import {
  purgeDeletedItems,
  readDeletedItems,
  restoreDeletedItem,
} from '../../../../data/stores/deletionActions';
import {prayForRequests} from '../../../../data/stores/prayerActions';
import {saveReviewAnswer} from '../../../../data/stores/reviewActions';
import {
  createKeepBothEdits,
  createKeepCurrentEdits,
  createKeepOtherEdits,
} from '../../../../logic/records/conflicts';
import {createDeletionEdit} from '../../../../logic/records/deletionEdits';
import {describeRecord} from '../../../../logic/records/describeRecord';
import {
  createAnswerEdit,
  createBlessingEdit,
  createEntryEdit,
} from '../../../factories/recordEdits';

// Each action takes `(device, choice, model)`. `choice` is a random integer, and
// `model` records what the user did. Every save adds one unique word to the text.
const EDIT_CREATORS = [
  text => createEntryEdit(text),
  text => createBlessingEdit('rain', text),
  text => createAnswerEdit('job', text),
  text => ({type: 'prayerRequest', id: 'job', fields: {personId: 'ann', text}}),
];

export function getWords(record) {
  return record ? describeRecord(record).text.split(/\s+/) : [];
}

function selectItem(items, choice) {
  return items[choice % items.length];
}

async function readRecord({recordStore}, {type, id}) {
  await recordStore.loadRecords(type, [id]);
  return recordStore.getRecord(type, id);
}

async function openEditor(device, choice) {
  const createEdit = selectItem(EDIT_CREATORS, choice);
  const baseRecord = await readRecord(device, createEdit(''));
  device.editor = {createEdit, baseRecord};
}

async function saveEditor(device, choice, model) {
  if (!device.editor) {
    await openEditor(device, choice);
  }
  const {createEdit, baseRecord} = device.editor;
  const word = `w${model.typedWords.length}`;
  const text = [...getWords(baseRecord), word].join(' ');
  const [savedRecord] = await device.writeEdits({
    ...createEdit(text),
    baseRecord,
  });
  device.editor.baseRecord = savedRecord;
  model.typedWords.push(word);
}

async function editRecord(device, choice, model) {
  await openEditor(device, choice);
  await saveEditor(device, choice, model);
}

async function deleteRecord(device, choice, model) {
  const {type, id} = selectItem(EDIT_CREATORS, choice)('');
  const record = await readRecord(device, {type, id});
  await device.writeEdits(createDeletionEdit({type, id}));
  model.discardedWords.push(...getWords(record));
}

async function restoreItem(device, choice) {
  const deletedItem = selectItem(await readDeletedItems(device), choice);
  if (deletedItem) {
    await restoreDeletedItem(device, deletedItem);
  }
}

async function purgeItems(device) {
  await purgeDeletedItems(device, await readDeletedItems(device));
}

async function resolveConflict(device, choice, model) {
  const conflictCopy = selectItem(
    await device.readLiveRecords('conflictCopy'),
    choice,
  );
  if (!conflictCopy) {
    return;
  }
  const currentRecord = await readRecord(device, {
    type: conflictCopy.recordType,
    id: conflictCopy.recordId,
  });
  const [createEdits, discardedRecord] = selectItem(
    [
      [createKeepCurrentEdits, conflictCopy],
      [createKeepOtherEdits, currentRecord],
      ...(currentRecord ? [[createKeepBothEdits, null]] : []),
    ],
    choice,
  );
  await device.writeEdits(...createEdits({conflictCopy, currentRecord}));
  model.discardedWords.push(...getWords(discardedRecord));
}

async function prayForRequest(device, choice, model) {
  await prayForRequests(device, ['job']);
  model.prayerDates.push(device.clockStore.getState().localDate);
}

async function reviewVerse(device, choice, model) {
  const isCorrect = choice % 2 === 0;
  await saveReviewAnswer(device, 'verse', {isCorrect, grade: null});
  model.counts[isCorrect ? 'correctCount' : 'missedCount']++;
}

export const USER_ACTIONS = {
  openEditor,
  saveEditor,
  editRecord,
  deleteRecord,
  restoreItem,
  purgeItems,
  resolveConflict,
  prayForRequest,
  reviewVerse,
};
