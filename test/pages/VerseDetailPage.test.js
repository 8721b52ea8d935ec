import {act, fireEvent, screen} from '@testing-library/react-native';

import {deleteMemoryVerse} from '../../data/stores/verseActions';
import {
  DUE_LABEL,
  dueVerse,
  getRowLabels,
  LEARNING_LABEL,
  learningVerse,
  renderVerseDetail,
  renderVersesTab,
} from '../savedVerses';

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
