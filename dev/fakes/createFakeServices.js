import {version} from '../../package.json';
import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createFakeAppLock} from './createFakeAppLock';
import {createFakeBackgroundTasks} from './createFakeBackgroundTasks';
import {createFakeCloudSync} from './createFakeCloudSync';
import {createFakeFiles} from './createFakeFiles';
import {createFakeHaptics} from './createFakeHaptics';
import {createFakeInstallation} from './createFakeInstallation';
import {createFakeLinks} from './createFakeLinks';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakePhotoLibrary} from './createFakePhotoLibrary';
import {createFakeReminders} from './createFakeReminders';
import {createFakeSpeech} from './createFakeSpeech';
import {createFakeSplashScreen} from './createFakeSplashScreen';
import {createFakeSystemSettings} from './createFakeSystemSettings';
import {createFakeTopicAI} from './createFakeTopicAI';
import {createFakeWidgets} from './createFakeWidgets';

/** The stand-ins that the preview and the tests share, in their default states. */
export function createFakeServices() {
  return {
    appLock: createFakeAppLock(),
    appVersion: {getVersion: () => version},
    backgroundTasks: createFakeBackgroundTasks(),
    bibleSources: createBibleSources({csbFeedUrl: ''}),
    cloudSync: createFakeCloudSync(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    installation: createFakeInstallation(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    photoLibrary: createFakePhotoLibrary(),
    reminders: createFakeReminders(),
    speech: createFakeSpeech(),
    splashScreen: createFakeSplashScreen(),
    systemSettings: createFakeSystemSettings(),
    topicAI: createFakeTopicAI(),
    widgets: createFakeWidgets(),
  };
}
