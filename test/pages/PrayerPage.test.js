import {act, screen} from '@testing-library/react-native';

import {getSetting} from '../../data/stores/settings';
import {
  createAnswer,
  createBlessing,
  createPeopleWithRequests,
  createPerson,
  createRequest,
} from '../factories/prayerRecords';
import {renderApp} from '../renderApp';

const BEN = [createPerson('Ben'), createRequest('A new job', 'Ben')];
const ANSWER = createAnswer('A new job', {answerText: 'Hired'});

async function renderPrayerTab(records, ...buttonNames) {
  const app = await renderApp({records});
  await app.openTab('Prayer');
  for (const name of buttonNames) {
    await app.pressButton(name);
  }
  const fillField = (label, text) =>
    app.user.paste(screen.getByLabelText(label), text);
  return {...app, fillField};
}

async function renderAnsweredPrayer() {
  const app = await renderPrayerTab([...BEN, ANSWER]);
  await app.pressControl('radio', 'Answered');
  await app.pressButton(/Hired/);
  return app;
}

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
  it('adds a request to the existing person whose name is typed', async () => {
    const app = await renderPrayerTab(BEN, 'Add to Prayer', 'Add a request');

    await app.fillField('Who is it for?', 'ben ');
    await app.fillField('Request', 'A safe trip');
    await app.pressButton('Save');

    expect(screen.getByLabelText('Ben, 2 requests')).toBeOnTheScreen();
  });

  it('attaches a verse from the lookup', async () => {
    const app = await renderPrayerTab(BEN, 'A new job', 'Edit', 'Add a verse');

    await app.fillField('Reference', 'James 1:5');
    await app.pressButton('Insert');
    await app.pressButton('Save');

    expect(screen.getByTestId('prayerPage.requestRow')).toHaveTextContent(
      /James 1:5/,
    );
  });

  it('opens the share card of a request', async () => {
    await renderPrayerTab(BEN, 'A new job', 'Share');

    expect(screen.getByTestId('shareCardPage')).toHaveTextContent(/A new job/);
  });

  it('names the missing field', async () => {
    await renderPrayerTab(
      [createPerson('Ben')],
      'Add a request for Ben',
      'Save',
    );

    expect(
      screen.getByText('Write what you’re praying for.'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text when the save fails', async () => {
    const app = await renderPrayerTab(BEN, 'A new job', 'Edit');
    await app.fillField('Request', 'A job nearby');
    jest
      .spyOn(app.services.storage.records, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));

    await app.pressButton('Save');

    expect(screen.getByLabelText('Request')).toHaveDisplayValue('A job nearby');
  });

  it('keeps the opened text when the record changes under the editor', async () => {
    const app = await renderPrayerTab(BEN, 'A new job', 'Edit');
    const {recordStore} = await app.getStores();

    await act(() =>
      recordStore.writeRecords([
        {type: 'prayerRequest', id: 'A new job', fields: {text: 'Any job'}},
      ]),
    );

    expect(screen.getByLabelText('Request')).toHaveDisplayValue('A new job');
  });

  it('keeps a request when its deletion is cancelled', async () => {
    const app = await renderPrayerTab(BEN, 'A new job', 'Delete');

    await app.pressButton('Cancel');

    expect(screen.getByText('A new job')).toBeOnTheScreen();
  });

  it('deletes a request from its editor after confirmation', async () => {
    const app = await renderPrayerTab(
      BEN,
      'A new job',
      'Edit',
      'Delete request',
    );

    await app.pressButton('Delete');

    expect(screen.getByLabelText('Ben, No open requests')).toBeOnTheScreen();
  });
});

describe('answered prayers', () => {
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
