import {screen} from '@testing-library/react-native';

import {renderApp} from '../renderApp';

function renderOnboarding() {
  return renderApp({deviceValues: {isOnboarded: false}});
}

it('stores no theme unless the user picks one', async () => {
  const app = await renderOnboarding();

  await app.pressButton('Continue');
  await app.pressButton('Begin');

  const {recordStore} = await app.getStores();
  expect(recordStore.getRecord('setting', 'appTheme')).toBeNull();
});

it('asks for notification permission when the reminder is switched on', async () => {
  const app = await renderOnboarding();

  await app.pressButton('Continue');
  await app.pressControl('switch', 'Daily reminder');

  expect(app.services.reminders.calls).toContain('requestPermission');
});

it('does not ask for permission when the reminder stays off', async () => {
  const app = await renderOnboarding();

  await app.pressButton('Continue');
  await app.pressButton('Begin');

  expect(app.services.reminders.calls).not.toContain('requestPermission');
});

it('opens Today on the next launch', async () => {
  const app = await renderOnboarding();
  await app.pressButton('Continue');
  await app.pressButton('Begin');

  await app.relaunchApp();

  expect(screen.getByTestId('todayPage')).toBeOnTheScreen();
});
