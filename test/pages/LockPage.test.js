import {act, screen} from '@testing-library/react-native';

import {createFakeAppLock} from '../../dev/fakes/createFakeAppLock';
import {createFakeLinks} from '../../dev/fakes/createFakeLinks';
import {renderApp} from '../renderApp';

async function renderWithLock(result, services) {
  const appLock = createFakeAppLock({result});
  const app = await renderApp({
    deviceValues: {isAppLockEnabled: true},
    services: {appLock, ...services},
  });
  return {app, appLock};
}

async function returnFromBackground(elapsedMs) {
  const {app, appLock} = await renderWithLock('authenticated');
  appLock.setResult('cancelled');
  await app.device.setAppState('background');
  jest.setSystemTime(Date.now() + elapsedMs);
  await app.device.setAppState('active');
}

it.each(['cancelled', 'failed'])(
  'hides Today when authentication is %s',
  async result => {
    await renderWithLock(result);

    expect(screen.queryByTestId('todayPage')).toBeNull();
  },
);

it.each(['authenticated', 'noPasscode'])(
  'opens Today on the result %s',
  async result => {
    await renderWithLock(result);

    expect(screen.getByTestId('todayPage')).toBeOnTheScreen();
  },
);

it('stays unlocked after 59 seconds in the background', async () => {
  await returnFromBackground(59_000);

  expect(screen.getByTestId('todayPage')).toBeOnTheScreen();
});

it('locks after a minute in the background', async () => {
  await returnFromBackground(60_000);

  expect(screen.getByTestId('lockPage')).toBeOnTheScreen();
});

it('locks when the clock was set back in the background', async () => {
  await returnFromBackground(-1000);

  expect(screen.getByTestId('lockPage')).toBeOnTheScreen();
});

it('hides the content in the app switcher', async () => {
  const {appLock} = await renderWithLock('authenticated');

  expect(appLock.isPrivacyScreenEnabled()).toBe(true);
});

it('stays locked after a moment in the background', async () => {
  const {app} = await renderWithLock('cancelled');

  await app.device.setAppState('background');
  await app.device.setAppState('active');

  expect(screen.getByTestId('lockPage')).toBeOnTheScreen();
});

it('holds a link that arrives before the app becomes active', async () => {
  const {app} = await renderWithLock('authenticated');
  await app.device.setAppState('background');

  await act(async () => app.services.links.openLink('lamplit://practice'));

  expect(
    screen.queryByTestId('practicePage', {includeHiddenElements: true}),
  ).toBeNull();
});

describe('a link that arrives while the app is locked', () => {
  function renderWithLink() {
    return renderWithLock('cancelled', {
      links: createFakeLinks({initialUrl: 'lamplit://practice'}),
    });
  }

  it('does not open its screen', async () => {
    await renderWithLink();

    expect(
      screen.queryByTestId('practicePage', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('opens its screen after unlocking', async () => {
    const {app, appLock} = await renderWithLink();

    appLock.setResult('authenticated');
    await app.pressButton('Unlock');

    expect(await screen.findByTestId('practicePage')).toBeOnTheScreen();
  });
});

it.each([
  ['authenticated', true],
  ['cancelled', false],
  ['noPasscode', false],
])(
  'after the result %s the App lock switch is on: %s',
  async (result, checked) => {
    const app = await renderApp({
      services: {appLock: createFakeAppLock({result})},
    });
    await app.openTab('Settings');

    await app.pressControl('switch', 'App lock');

    expect(
      screen.getByRole('switch', {name: 'App lock', checked}),
    ).toBeOnTheScreen();
  },
);
