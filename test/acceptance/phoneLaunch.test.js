import {render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {createFakeDevice} from '../fakes/createFakeDevice';
import {loadPhoneEntryPoint} from '../loadPhoneEntryPoint';

jest.useFakeTimers({now: new Date('2027-01-08T07:05')});
const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError());
const {PhoneApp} = loadPhoneEntryPoint({isOnboarded: true});

async function launchPhoneApp() {
  const device = createFakeDevice({isMotionReduced: false, fontScale: 1});
  render(<PhoneApp />);
  await screen.findByRole('tab', {name: 'Today'});
  await device.advanceTime(100);
}

it("shows today's verse", async () => {
  await launchPhoneApp();

  expect(await screen.findByText(/Your word is a lamp/)).toBeOnTheScreen();
});

it('hides the launch screen', async () => {
  await launchPhoneApp();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

it('makes no network request', async () => {
  await launchPhoneApp();

  expect(fetchSpy).not.toHaveBeenCalled();
});
