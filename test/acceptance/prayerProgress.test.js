import {screen} from '@testing-library/react-native';

import {createPerson, createRequest} from '../factories/prayerRecords';
import {renderApp} from '../renderApp';

const CELEBRATION = 'You’ve prayed for everyone today';

async function renderAfterPrayingForMom() {
  const app = await renderApp({
    records: [
      createPerson('Mom'),
      createRequest('Good sleep', 'Mom'),
      createPerson('Ben'),
      createRequest('A new job', 'Ben'),
    ],
  });
  await app.openTab('Prayer');
  await app.pressButton('Pray for all, Mom');
  return app;
}

describe('acceptance check 5: praying for two people', () => {
  it('reads "2 of 2 prayed today" after Pray for all on both', async () => {
    const app = await renderAfterPrayingForMom();

    await app.pressButton('Pray for all, Ben');

    expect(screen.getByText('2 of 2 prayed today')).toBeOnTheScreen();
  });

  it('does not celebrate while a person is left', async () => {
    await renderAfterPrayingForMom();

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });

  it('celebrates after the last person', async () => {
    const app = await renderAfterPrayingForMom();

    await app.pressButton('Pray for all, Ben');

    expect(screen.getByText(CELEBRATION)).toBeOnTheScreen();
  });

  it('does not celebrate a second time on the same day', async () => {
    const app = await renderAfterPrayingForMom();
    await app.pressButton('Pray for all, Ben');
    await app.device.advanceTime(3000);
    await app.pressButton('Undo');

    await app.pressButton('Pray for all, Ben');

    expect(screen.queryByText(CELEBRATION)).not.toBeOnTheScreen();
  });
});
