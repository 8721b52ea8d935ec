import {act, fireEvent, screen} from '@testing-library/react-native';

import {deleteMemoryVerse} from '../../data/stores/verseActions';
import {createImportedSchedule} from '../../logic/memorization/reviewSchedule';
import {
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderRoute} from '../renderRoute';

const learningVerse = createVerseRecord('John 11:35', {
  createdAt: '2027-01-05T12:00:00.000Z',
});
const dueVerse = createVerseRecord('Psalm 46:1');
const schedule = createImportedSchedule({
  intervalDays: 3,
  dueDate: '2027-01-08',
});
const SAVED_RECORDS = [
  learningVerse,
  dueVerse,
  createMemorizationRecord(dueVerse, schedule),
];
const LEARNING_LABEL = 'John 11:35, Learning';
const DUE_LABEL = 'Psalm 46:1, memorized, Due today';

function renderVersesTab(records = SAVED_RECORDS) {
  return renderRoute({name: 'VersesHome'}, {records});
}

function renderVerseDetail({id: verseId}) {
  return renderRoute(
    {name: 'VerseDetail', params: {verseId}},
    {records: SAVED_RECORDS},
  );
}

function getRowLabels(testID = 'versesPage.savedVerse') {
  return screen
    .queryAllByTestId(testID)
    .map(row => row.props.accessibilityLabel);
}

describe('the verse detail screen', () => {
  it('celebrates a verse that is marked memorized', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressButton('Mark Memorized');

    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  });

  it('asks before unmarking discards a review schedule', async () => {
    const app = await renderVerseDetail(dueVerse);

    await app.pressButton('Memorized');

    expect(
      screen.getByText('Move Psalm 46:1 back to learning?'),
    ).toBeOnTheScreen();
  });

  it('pins the verse to the widget', async () => {
    const app = await renderVerseDetail(learningVerse);

    await app.pressControl('switch', 'Pin to widget');

    expect(screen.getByRole('switch', {name: 'Pin to widget'})).toBeChecked();
  });

  it('says so when the open verse is deleted elsewhere', async () => {
    const {stores} = await renderVerseDetail(learningVerse);

    await act(() => deleteMemoryVerse(stores, learningVerse.id));

    expect(
      await screen.findByText('This verse is no longer saved'),
    ).toBeOnTheScreen();
  });

  it('returns to the list without a deleted verse', async () => {
    const app = await renderVersesTab();
    await app.pressButton(LEARNING_LABEL);

    await app.pressButton('Delete verse');
    await app.pressButton('Delete');

    expect(getRowLabels()).toEqual([DUE_LABEL]);
  });
});

describe('own wording', () => {
  async function typeOwnWording() {
    const app = await renderVerseDetail(learningVerse);
    await app.pressButton('Use my own wording');
    fireEvent.changeText(screen.getByLabelText('Translation'), 'Mine');
    fireEvent.changeText(
      screen.getByLabelText('Verse text'),
      'Jesus <b>cried</b>.',
    );
    return app;
  }

  it('offers no other reference for a saved verse from the Bible', async () => {
    await typeOwnWording();

    expect(screen.queryByLabelText('Reference')).not.toBeOnTheScreen();
  });

  it('shows the saved wording as typed', async () => {
    const app = await typeOwnWording();

    await app.pressButton('Save');

    expect(await screen.findByText('Jesus <b>cried</b>.')).toBeOnTheScreen();
  });

  it('keeps the typed wording when the write fails', async () => {
    const app = await typeOwnWording();
    jest
      .spyOn(app.services.storage.records, 'setMany')
      .mockRejectedValue(new Error('Disk full'));

    await app.pressButton('Save');

    expect(screen.getByLabelText('Verse text')).toHaveDisplayValue(
      'Jesus <b>cried</b>.',
    );
  });
});
