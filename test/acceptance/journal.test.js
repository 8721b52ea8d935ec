import {screen} from '@testing-library/react-native';

import {createRecord} from '../factories/createRecord';
import {
  getEntryInput,
  insertVerse,
  openTodayEntry,
  readStoredEntry,
} from '../journalDriver';
import {renderApp} from '../renderApp';

describe('acceptance check 7: an entry after the app is killed in the background', () => {
  it('keeps the bold text and the quoted verse', async () => {
    const app = await renderApp();
    await openTodayEntry(app);
    await app.pressControl('switch', 'Bold');
    await app.user.type(getEntryInput(), 'He’s near');
    await app.pressControl('switch', 'Bold');
    await insertVerse(app, 'John 3:16');
    await app.user.type(getEntryInput(), 'Amen');

    await app.device.setAppState('background');
    // A killed process runs no cleanup, so storage is copied before the unmount.
    const records = [readStoredEntry(app, '2027-01-08')];
    await screen.unmountAsync();
    await openTodayEntry(await renderApp({records}));

    expect(getEntryInput().props.html.split('\n')).toEqual([
      '<html>',
      expect.stringMatching(/^<p><b>He(’|&#8217;)s near<\/b><\/p>$/),
      '<br>',
      '<blockquote>',
      expect.stringMatching(/^<p>For God so loved the world/),
      '<p><b>John 3:16 (WEB)</b></p>',
      '</blockquote>',
      '<p>Amen</p>',
      '</html>',
    ]);
  });
});

describe('acceptance check 8: a journal streak of 3 with a best of 5', () => {
  it('restarts at 1 and keeps the best after a skipped day', async () => {
    const activity = createRecord('monthlyActivity', '2027-01:other', {
      month: '2027-01',
      reading: [],
      prayer: [],
      journal: [1, 2, 3, 4, 5, 10, 11, 12],
    });
    const app = await renderApp({
      records: [activity],
      now: '2027-01-14T07:05:00',
    });

    await openTodayEntry(app);
    await app.user.type(getEntryInput(), 'Back again');
    await app.pressButton('Back');

    expect(screen.getByText('1-day streak · best 5')).toBeOnTheScreen();
  });
});
