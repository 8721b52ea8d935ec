// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import config from './config';
import {runBackgroundTask} from './data/runBackgroundTask';
import {createAppLock} from './services/appLock';
import {createAppVersion} from './services/appVersion';
import {createBackgroundTasks} from './services/backgroundTasks';
import {createBibleSources} from './services/bibleSources/createBibleSources';
import {createCloudSync} from './services/cloudSync/createCloudSync';
import DateTimeInput from './services/DateTimeInput/DateTimeInput';
import {createFiles} from './services/files';
import {createHaptics} from './services/haptics';
import {createInstallation} from './services/installation';
import {createLinks} from './services/links';
import {createNetwork} from './services/network';
import {createPhotoLibrary} from './services/photoLibrary';
import {createReminders} from './services/reminders/createReminders';
import RichTextInput from './services/RichTextInput';
import {createSharing} from './services/sharing';
import {createSpeech} from './services/speech';
import {createSplashScreen} from './services/splashScreen';
import {createStorage} from './services/storage';
import {createSystemSettings} from './services/systemSettings';
import {createTopicAI} from './services/topicAI';
import {createViewCapture} from './services/viewCapture';
import {createWidgets} from './services/widgets';
import {getTheme} from './styles/themes';

const storage = createStorage();

const services = {
  appLock: createAppLock(),
  appVersion: createAppVersion(),
  backgroundTasks: createBackgroundTasks(),
  bibleSources: createBibleSources(config),
  cloudSync: createCloudSync(),
  DateTimeInput,
  files: createFiles(),
  haptics: createHaptics(),
  installation: createInstallation(),
  links: createLinks(),
  network: createNetwork(),
  photoLibrary: createPhotoLibrary(),
  reminders: createReminders(),
  RichTextInput,
  sharing: createSharing(),
  speech: createSpeech(),
  splashScreen: createSplashScreen(),
  storage,
  systemSettings: createSystemSettings(),
  topicAI: createTopicAI(),
  viewCapture: createViewCapture(),
  widgets: createWidgets(storage),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
services.widgets.registerTaskHandler();
services.backgroundTasks.registerTaskHandler(() =>
  runBackgroundTask({services, getTheme}),
);
