import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from '../../services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability request', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribeToConnection(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});
