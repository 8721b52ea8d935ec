import {screen} from '@testing-library/react-native';

import {getSetting} from '../../data/stores/settings';
import {
  createBlessing,
  createPeopleWithRequests,
  createPerson,
  createRequest,
} from '../factories/prayerRecords';
import {renderApp} from '../renderApp';
import {renderPrayerTab} from '../renderPrayerTab';

const BEN = [createPerson('Ben'), createRequest('A new job', 'Ben')];

describe('people', () => {
  it('undoes a prayer on a second tap', async () => {
    const app = await renderPrayerTab(BEN, 'Pray for all, Ben');

    await app.pressControl('checkbox', 'Pray for A new job');

    expect(screen.getByText('0 of 1 prayed today')).toBeOnTheScreen();
  });

  it('renames a person', async () => {
    const app = await renderPrayerTab(BEN, /^Ben,/, 'More options', 'Rename');

    await app.fillField('Name', 'Benjamin');
    await app.pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Benjamin'})).toBeOnTheScreen();
  });

  it('takes a person scheduled for Mondays off Friday’s list', async () => {
    const app = await renderPrayerTab(BEN, /^Ben,/, /^When to pray/);

    await app.pressControl('radio', 'Some days');
    await app.pressControl('checkbox', 'Monday');
    await app.pressButton('Save');
    await app.pressButton('Back');

    expect(screen.getByText(/^Nobody is on today’s list/)).toBeOnTheScreen();
  });

  it('moves a person up the list', async () => {
    const app = await renderPrayerTab(
      [createPerson('Ana'), createPerson('Ben')],
      'Reorder people',
    );

    await app.pressControl('radio', 'Ben');
    await app.pressButton('Move up');

    expect(getSetting(await app.getStores(), 'personOrder')).toEqual([
      'Ben',
      'Ana',
    ]);
  });

  it('deletes a person after confirmation', async () => {
    const app = await renderPrayerTab(
      BEN,
      /^Ben,/,
      'More options',
      'Delete person',
    );

    await app.pressButton('Delete');

    expect(screen.getByText('Add someone to pray for.')).toBeOnTheScreen();
  });

  it('stops offering a weekly schedule once it is declined', async () => {
    const app = await renderPrayerTab(createPeopleWithRequests(16));

    await app.pressButton('No thanks');

    expect(screen.queryByText('Spread out')).not.toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('opens the share card of a request', async () => {
    await renderPrayerTab(BEN, 'A new job', 'Share');

    expect(screen.getByTestId('shareCardPage')).toHaveTextContent(/A new job/);
  });

  it('keeps a request when its deletion is cancelled', async () => {
    const app = await renderPrayerTab(BEN, 'A new job', 'Delete');

    await app.pressButton('Cancel');

    expect(screen.getByText('A new job')).toBeOnTheScreen();
  });
});

describe('the carousel on Today', () => {
  it('celebrates when a quick pray completes the day', async () => {
    const app = await renderApp({records: BEN});

    await app.pressControl('checkbox', 'Pray for A new job');

    expect(screen.getByTestId('celebration')).toBeOnTheScreen();
  });

  it('changes to Saturday’s people at midnight', async () => {
    const app = await renderApp({
      now: '2027-01-08T23:59:30',
      records: [
        createPerson('Ben', {weekdays: [5]}),
        createRequest('A new job', 'Ben'),
        createPerson('Mom', {weekdays: [6]}),
        createRequest('Good sleep', 'Mom'),
      ],
    });
    await screen.findByText('A new job');

    await app.device.advanceTime(60_000);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(
      'Pray for Good sleep',
    );
  });
});

describe('blessings', () => {
  it('shows a blessing added from the + button', async () => {
    const app = await renderPrayerTab([], 'Add to Prayer', 'Add a blessing');

    await app.fillField('What are you thankful for?', 'First snow');
    await app.pressButton('Save');

    expect(screen.getByText('First snow')).toBeOnTheScreen();
  });

  it('deletes a blessing after confirmation', async () => {
    const app = await renderPrayerTab([createBlessing('First snow')]);
    await app.pressControl('radio', 'Blessings');
    await app.pressButton(/First snow/);

    await app.pressButton('Delete blessing');
    await app.pressButton('Delete');

    expect(screen.getByText('Count your blessings.')).toBeOnTheScreen();
  });
});
