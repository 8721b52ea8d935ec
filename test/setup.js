import {format} from 'node:util';
import {Platform, ReactNativeVersion} from 'react-native';
import {setUpTests} from 'react-native-reanimated';

// Each library's own Jest setup.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();

// The preset reports version 1000, for which libraries choose other code paths.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// React reads the clock for each component, and the preset's mock records each call.
performance.now = Date.now;
// React captures a stack trace for each element.
Error.stackTraceLimit = 12;

const consoleMessages = [];

beforeEach(() => {
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
