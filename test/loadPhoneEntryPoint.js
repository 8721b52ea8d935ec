import {AppRegistry, NativeModules, Platform} from 'react-native';

import {name as appName} from '../app.json';
import {createTestStorage} from './factories/createTestStorage';
import {createFakeNativeModules} from './fakes/createFakeNativeModules';

/** Runs index.js with the real adapters and libraries over fake native modules. */
export function loadPhoneEntryPoint(deviceValues) {
  const storage = createTestStorage({deviceValues});
  Object.assign(NativeModules, createFakeNativeModules(Platform.OS, storage));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../index');

  const componentProviders = Object.fromEntries(registerComponent.mock.calls);
  return {
    PhoneApp: componentProviders[appName](),
    taskProviders: Object.fromEntries(registerTask.mock.calls),
  };
}
