import {screen} from '@testing-library/react-native';

import {createImportedSchedule} from '../logic/memorization/reviewSchedule';
import {
  createMemorizationRecord,
  createVerseRecord,
} from './factories/verseRecords';
import {renderRoute} from './renderRoute';

export const learningVerse = createVerseRecord('John 11:35', {
  createdAt: '2027-01-05T12:00:00.000Z',
});
export const dueVerse = createVerseRecord('Psalm 46:1');
const schedule = createImportedSchedule({
  intervalDays: 3,
  dueDate: '2027-01-08',
});
export const SAVED_RECORDS = [
  learningVerse,
  dueVerse,
  createMemorizationRecord(dueVerse, schedule),
];
export const LEARNING_LABEL = 'John 11:35, Learning';
export const DUE_LABEL = 'Psalm 46:1, memorized, Due today';

export function renderVersesTab(records = SAVED_RECORDS) {
  return renderRoute({name: 'VersesHome'}, {records});
}

export function renderVerseDetail({id: verseId}) {
  return renderRoute(
    {name: 'VerseDetail', params: {verseId}},
    {records: SAVED_RECORDS},
  );
}

export function getRowLabels(testID = 'versesPage.savedVerse') {
  return screen
    .queryAllByTestId(testID)
    .map(row => row.props.accessibilityLabel);
}
