import {
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';

import App from '../App';
import {getStores} from '../data/stores/createStores';
import {createTestServices} from './factories/createTestServices';
import {createTestStorage} from './factories/createTestStorage';
import {createFakeDevice} from './fakes/createFakeDevice';

const FRAME_MS = 17;
const SETTLE_FRAME_COUNT = 3;

configure({asyncUtilTimeout: 2000});

/** Each frame commits what the previous one loaded. */
async function flushFrames(device) {
  for (let index = 0; index < SETTLE_FRAME_COUNT; index++) {
    await device.advanceTime(FRAME_MS);
  }
}

async function launchApp(services, device) {
  const user = userEvent.setup({advanceTimers: jest.advanceTimersByTime});
  render(<App services={services} />);
  await flushFrames(device);

  async function pressControl(role, name) {
    await user.press(await screen.findByRole(role, {name}));
    await flushFrames(device);
  }

  return {
    device,
    services,
    user,
    getStores: () => getStores(services),
    pressControl,
    pressButton: name => pressControl('button', name),
    openTab: name => pressControl('tab', name),
    /** Starts a new app process over the same storage. */
    async relaunchApp() {
      await screen.unmountAsync();
      return launchApp({...services}, device);
    },
  };
}

/** Launches the whole app on fake timers, onboarded, with `records` in storage. */
export function renderApp({
  records,
  deviceValues,
  services,
  now = '2027-01-08T07:05:00',
  isMotionReduced = false,
  fontScale = 1,
} = {}) {
  jest.useFakeTimers({now: new Date(now)});
  const storage = createTestStorage({
    records,
    deviceValues: {isOnboarded: true, ...deviceValues},
  });
  return launchApp(
    createTestServices({storage, ...services}),
    createFakeDevice({isMotionReduced, fontScale}),
  );
}
