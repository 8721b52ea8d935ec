import {screen} from '@testing-library/react-native';

import {createFakeReminders} from '../../dev/fakes/createFakeReminders';
import {getTheme} from '../../styles/themes';
import {renderApp} from '../renderApp';

const DENIED_MESSAGE = 'Notifications off in system settings';

async function renderSettings(services) {
  const app = await renderApp({services});
  await app.openTab('Settings');
  return app;
}

describe('the reminder', () => {
  async function enableReminder(reminders = createFakeReminders()) {
    const app = await renderSettings({reminders});
    await app.pressControl('switch', 'Daily reminder');
    return {app, reminders};
  }

  it('is scheduled at the chosen time', async () => {
    const {app, reminders} = await enableReminder();

    await app.pressButton('Time, 7:00 AM');
    await app.user.paste(screen.getByLabelText('Time'), '21:30');
    await screen.findByText('9:30 PM');

    expect(reminders.getScheduledTime()).toBe('21:30');
  });

  it('is cancelled when it is switched off', async () => {
    const {app, reminders} = await enableReminder();

    await app.pressControl('switch', 'Daily reminder');

    expect(reminders.getScheduledTime()).toBeNull();
  });

  it('says that notifications are off when permission is denied', async () => {
    await enableReminder(createFakeReminders({permission: 'denied'}));

    expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  it('is scheduled on return from granting permission in system settings', async () => {
    const {app, reminders} = await enableReminder(
      createFakeReminders({permission: 'denied'}),
    );

    reminders.setPermissionStatus('granted');
    await app.device.setAppState('active');

    expect(reminders.getScheduledTime()).toBe('07:00');
  });

  it('reports a failure to schedule', async () => {
    const reminders = createFakeReminders();
    jest
      .spyOn(reminders, 'scheduleReminder')
      .mockRejectedValue(new Error('native failure'));

    await enableReminder(reminders);

    expect(
      await screen.findByText('The reminder couldn’t be updated.'),
    ).toBeOnTheScreen();
  });
});

it('draws the dark variant when Dark is chosen', async () => {
  const app = await renderSettings();

  await app.pressButton('Appearance, System');
  await app.pressControl('radio', 'Dark');

  expect(screen.getByTestId('settingsPage')).toHaveStyle({
    backgroundColor: getTheme(1, 'dark').colors.background,
  });
});

it('shows the daily verse in the chosen translation', async () => {
  const app = await renderSettings();

  await app.pressButton('Translation, WEB');
  await app.pressControl('radio', 'KJV');
  await app.openTab('Today');

  expect(
    await screen.findByText(/Thy word is a lamp unto my feet/),
  ).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  const app = await renderSettings({appVersion: {getVersion: () => '2.4.1'}});

  await app.pressButton('About');

  expect(screen.getByText('Version 2.4.1')).toBeOnTheScreen();
});
