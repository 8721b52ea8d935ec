import {createMemorizedFields} from '../../logic/memorization/reviewSchedule';
import {
  createMemoryVerseFields,
  getVerseId,
} from '../../logic/verses/memoryVerses';
import {createSettingEdit, getSetting, saveSetting} from './settings';

const PIN_SETTING_NAMES = ['pinnedVerseId', 'widgetPinnedVerseId'];

/** Returns the edit that saves `passage`. It leaves a saved verse unchanged. */
export function createVerseEdit(passage, source) {
  return {
    type: 'memoryVerse',
    id: getVerseId(passage),
    fields: savedVerse =>
      savedVerse ? null : createMemoryVerseFields(passage, source),
  };
}

/** Resolves to the verseId. */
export async function saveMemoryVerse({recordStore}, passage, source) {
  const verseEdit = createVerseEdit(passage, source);
  await recordStore.writeRecords([verseEdit]);
  return verseEdit.id;
}

/** Saves `passage` and pins it to Today in place of any other verse. */
export function pinVerse({recordStore}, passage, source) {
  const verseEdit = createVerseEdit(passage, source);
  return recordStore.writeRecords([
    verseEdit,
    createSettingEdit('pinnedVerseId', verseEdit.id),
  ]);
}

export function unpinVerse(stores) {
  return saveSetting(stores, 'pinnedVerseId', null);
}

/** Saves `passage` as memorized. A verse that already is keeps its schedule. */
export function markMemorized({recordStore, clockStore}, passage, source) {
  const verseEdit = createVerseEdit(passage, source);
  const memorizedFields = createMemorizedFields(
    new Date().toISOString(),
    clockStore.getState().localDate,
  );
  return recordStore.writeRecords([
    verseEdit,
    {
      type: 'memorization',
      id: verseEdit.id,
      fields: memorization =>
        memorization?.status === 'memorized' ? null : memorizedFields,
    },
  ]);
}

export function unmarkMemorized({recordStore}, verseId) {
  const fields = {
    status: 'learning',
    memorizedAt: null,
    dueDate: null,
    reviewState: null,
  };
  return recordStore.writeRecords([
    {type: 'memorization', id: verseId, fields},
  ]);
}

/** Returns the edits that move each pin on `previousId` to `verseId`, or to null. */
export function createPinEdits(stores, previousId, verseId) {
  return PIN_SETTING_NAMES.filter(
    name => getSetting(stores, name) === previousId,
  ).map(name => createSettingEdit(name, verseId));
}

/** Clears the verse's pins. Its progress and collections return if it is restored. */
export function deleteMemoryVerse(stores, verseId) {
  return stores.recordStore.writeRecords([
    {type: 'memoryVerse', id: verseId, isDeleted: true},
    ...createPinEdits(stores, verseId, null),
  ]);
}
