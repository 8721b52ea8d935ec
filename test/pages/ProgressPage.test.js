import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {createRecord} from '../factories/createRecord';
import {createAnswer, createRequest} from '../factories/prayerRecords';
import {renderApp} from '../renderApp';

async function renderProgress(records) {
  const app = await renderApp({records});
  await app.pressButton(/reading streak/);
  return app;
}

function createJanuary(journalDays) {
  return createRecord('monthlyActivity', '2027-01:tablet', {
    month: '2027-01',
    reading: [],
    prayer: [],
    journal: journalDays,
  });
}

describe('Progress', () => {
  it('speaks a streak with its best', async () => {
    await renderProgress([createJanuary([1, 2, 3, 7, 8])]);

    expect(
      screen.getByLabelText('Journal streak: 2 days, best 3'),
    ).toBeOnTheScreen();
  });

  it('charts the answers of an earlier year', async () => {
    const app = await renderProgress([
      createRequest('job', 'ben'),
      createAnswer('job', {answeredAt: '2025-06-10'}),
    ]);

    await app.pressButton('Earlier year');

    expect(
      screen.getByLabelText(/^Prayers answered by month.*June 2025: 1/),
    ).toBeOnTheScreen();
  });

  it('announces the period after a step', async () => {
    const app = await renderProgress([
      createRequest('job', 'ben'),
      createAnswer('job', {answeredAt: '2025-06-10'}),
    ]);

    await app.pressButton('Earlier year');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Feb 2025 – Jan 2026',
    );
  });
});
