import {screen} from '@testing-library/react-native';

import {
  createAnswer,
  createPerson,
  createRequest,
} from '../factories/prayerRecords';
import {renderPrayerTab} from '../renderPrayerTab';

const BEN = [createPerson('Ben'), createRequest('A new job', 'Ben')];
const ANSWER = createAnswer('A new job', {answerText: 'Hired'});

async function renderAnsweredPrayer() {
  const app = await renderPrayerTab([...BEN, ANSWER]);
  await app.pressControl('radio', 'Answered');
  await app.pressButton(/Hired/);
  return app;
}

it('changes the date of an answer', async () => {
  const app = await renderAnsweredPrayer();
  await app.pressButton('Edit answer');

  await app.pressButton(/^Answered on/);
  await app.fillField('Answered on', '2026-12-24');
  await app.pressButton('Save');

  expect(screen.getByText('Answered Dec 24, 2026')).toBeOnTheScreen();
});

it('returns a reopened request to its person', async () => {
  const app = await renderAnsweredPrayer();

  await app.pressButton('Reopen request');
  await app.pressButton('Reopen');
  await app.pressButton('See your people');

  expect(screen.getByLabelText('Pray for A new job')).toBeOnTheScreen();
});
