import {screen} from '@testing-library/react-native';

import {
  createPerson,
  createPrayerActivity,
  createRequest,
} from '../factories/prayerRecords';
import {renderApp} from '../renderApp';

const PASSAGE = {
  reference: 'Psalm 4:8',
  book: 'Ps',
  chapter: 4,
  verseStart: 8,
  verseEnd: 8,
  translation: 'WEB',
  text: 'In peace I will both lay myself down and sleep.',
};

/** Opens Pray now on Mom, who is followed by Ben. */
async function renderPrayNow() {
  const app = await renderApp({
    records: [
      createPerson('Ben'),
      createRequest('A new job', 'Ben'),
      createPrayerActivity('A new job', '2027-01-07'),
      createPerson('Mom'),
      createRequest('Good sleep', 'Mom', {
        notes: 'Since the move',
        passage: PASSAGE,
      }),
    ],
  });
  await app.openTab('Prayer');
  await app.pressButton('Pray now');
  return app;
}

describe('Pray now', () => {
  it('shows a request with its notes and verse', async () => {
    await renderPrayNow();

    expect(screen.getByText('Since the move')).toBeOnTheScreen();
    expect(screen.getByText(PASSAGE.text)).toBeOnTheScreen();
  });

  it('does not count a skipped person', async () => {
    const app = await renderPrayNow();

    await app.pressButton('Skip Mom');
    await app.pressButton('Prayed for Ben');

    expect(screen.getByText(/^1 of 2 prayed today\./)).toBeOnTheScreen();
  });

  it('takes back a prayer when its step is undone', async () => {
    const app = await renderPrayNow();
    await app.pressButton('Prayed for Mom');

    await app.pressButton('Undo and go back one person');

    expect(screen.getByText('Not prayed for yet')).toBeOnTheScreen();
  });

  it('celebrates after the last person', async () => {
    const app = await renderPrayNow();

    await app.pressButton('Prayed for Mom');
    await app.pressButton('Prayed for Ben');

    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  });

  it('moves on when a person’s last request is answered', async () => {
    const app = await renderPrayNow();

    await app.pressButton('Mark Answered: Good sleep');
    await app.pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Ben'})).toBeOnTheScreen();
  });
});
