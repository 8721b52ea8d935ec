import {fireEvent, screen} from '@testing-library/react-native';

export function getEntryInput() {
  return screen.getByLabelText('Journal entry');
}

export async function openTodayEntry(app) {
  await app.openTab('Journal');
  await app.pressButton('Write today’s entry');
}

export async function insertVerse(app, reference) {
  await app.pressButton('Insert verse');
  fireEvent.changeText(screen.getByLabelText('Reference'), reference);
  await app.pressButton('Insert');
}

/** Returns the record in storage, a tombstone included, or null. */
export function readStoredEntry(app, localDate) {
  const values = app.services.storage.records.getSnapshot();
  return JSON.parse(values[`journalEntry:${localDate}`] ?? null);
}
