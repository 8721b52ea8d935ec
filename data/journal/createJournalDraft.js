import {createStore} from 'zustand/vanilla';

import {areLinesEqual, getPlainText} from '../../logic/journal/lines';
import {parseMarkdown} from '../../logic/journal/parseMarkdown';
import {TEXT_LIMITS} from '../../logic/records/textLimits';
import {countCodePoints} from '../../logic/text/countCodePoints';
import {createTaskQueue} from '../storage/createTaskQueue';
import {
  deleteJournalEntry,
  finishJournalEntry,
  saveJournalEntry,
} from '../stores/journalActions';
import {createAutosaveTimer} from './createAutosaveTimer';

/**
 * Returns the store of one open editor. It reads the loaded entry of
 * `localDate` once, so a later pull does not replace its lines.
 */
export function createJournalDraft(stores, localDate) {
  const openedEntry = stores.recordStore.getRecord('journalEntry', localDate);
  const isBackdated = localDate !== stores.clockStore.getState().localDate;
  const enqueueTask = createTaskQueue();
  const autosaveTimer = createAutosaveTimer(saveDraft);
  let savedLines = openedEntry ? parseMarkdown(openedEntry.body) : [];
  let isDiscarded = false;

  const store = createStore(() => ({
    lines: savedLines,
    savedEntry: openedEntry,
    hasUnsavedChanges: false,
    errorCode: null,
  }));

  function updateState(changes) {
    const lines = changes.lines ?? store.getState().lines;
    const hasUnsavedChanges = !areLinesEqual(lines, savedLines);
    store.setState({...changes, hasUnsavedChanges});
  }

  function setLines(lines) {
    updateState({lines});
    autosaveTimer.scheduleAutosave();
  }

  /** Resolves to the written entry. Blank `lines` delete it and give null. */
  async function writeLines(lines, isDraft) {
    const baseRecord = store.getState().savedEntry;
    if (getPlainText(lines).trim() !== '') {
      const options = {localDate, lines, isDraft, isBackdated, baseRecord};
      return saveJournalEntry(stores, options);
    }
    if (baseRecord) {
      await deleteJournalEntry(stores, baseRecord);
    }
    return null;
  }

  /** Resolves to an error code, or to null on success. */
  async function writeChanges(isDraft) {
    const {lines, savedEntry, hasUnsavedChanges} = store.getState();
    if (hasUnsavedChanges && !isDiscarded) {
      if (countCodePoints(getPlainText(lines)) > TEXT_LIMITS.journalEntry) {
        return 'tooLong';
      }
      const writtenEntry = await writeLines(lines, isDraft);
      savedLines = lines;
      updateState({savedEntry: writtenEntry});
    } else if (!isDraft && savedEntry && savedEntry !== openedEntry) {
      await finishJournalEntry(stores, savedEntry);
    }
    return null;
  }

  async function saveChanges(isDraft) {
    autosaveTimer.cancelAutosave();
    const errorCode = await enqueueTask(() => writeChanges(isDraft)).catch(
      () => 'writeFailed',
    );
    store.setState({errorCode});
    return errorCode === null;
  }

  /** Resolves to false and sets `errorCode` on failure, as `finishDraft` does. */
  function saveDraft() {
    return saveChanges(true);
  }

  function finishDraft() {
    return saveChanges(false);
  }

  function discardChanges() {
    isDiscarded = true;
  }

  /** Saves first, so that Recently Deleted holds the latest text. */
  async function deleteEntry() {
    await finishDraft();
    await enqueueTask(() => writeLines([], false));
    discardChanges();
  }

  /** Returns whether another screen on this device has changed or deleted the entry. */
  function isSuperseded() {
    const {installationId, getRecord, getState} = stores.recordStore;
    const {savedEntry, hasUnsavedChanges} = store.getState();
    const latestVersion = getState().recordMaps.journalEntry.get(localDate);
    return (
      !hasUnsavedChanges &&
      latestVersion?.updatedBy === installationId &&
      getRecord('journalEntry', localDate)?.body !== savedEntry?.body
    );
  }

  return {
    ...store,
    localDate,
    isBackdated,
    setLines,
    saveDraft,
    finishDraft,
    discardChanges,
    deleteEntry,
    isSuperseded,
  };
}
