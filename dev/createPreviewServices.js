import {createFakeBibleSource} from '../test/fakes/createFakeBibleSource';
import BrowserDateTimeInput from './BrowserDateTimeInput';
import BrowserRichTextInput from './BrowserRichTextInput';
import {createBrowserFiles} from './createBrowserFiles';
import {createBrowserSharing} from './createBrowserSharing';
import {createBrowserViewCapture} from './createBrowserViewCapture';
import {createPreviewCloudSync} from './createPreviewCloudSync';
import {createFakeAppLock} from './fakes/createFakeAppLock';
import {createFakeLinks} from './fakes/createFakeLinks';
import {createFakePhotoLibrary} from './fakes/createFakePhotoLibrary';
import {createFakeReminders} from './fakes/createFakeReminders';
import {createFakeServices} from './fakes/createFakeServices';
import {createFakeTopicAI} from './fakes/createFakeTopicAI';
import {openPreviewStorage} from './openPreviewStorage';

const BIBLE_SOURCE_OPTIONS = {
  slow: {delayMs: 4000},
  offline: {errorCode: 'offline'},
};

function selectBibleSources(builtInSources, stateName) {
  const options = BIBLE_SOURCE_OPTIONS[stateName];
  return options
    ? [createFakeBibleSource(options), ...builtInSources.slice(1)]
    : builtInSources;
}

/** `query` holds the page's query parameters. docs/development.md lists them. */
export async function createPreviewServices(query) {
  const fakeServices = createFakeServices();
  return {
    ...fakeServices,
    appLock: createFakeAppLock({result: query.unlock}),
    bibleSources: selectBibleSources(fakeServices.bibleSources, query.bible),
    cloudSync: createPreviewCloudSync(query.cloud),
    DateTimeInput: BrowserDateTimeInput,
    files: createBrowserFiles(),
    links: createFakeLinks({initialUrl: query.link}),
    photoLibrary: createFakePhotoLibrary({permission: query.permissions}),
    reminders: createFakeReminders({
      permission: query.permissions,
      canSchedule: query.reminders !== 'failing',
    }),
    RichTextInput: BrowserRichTextInput,
    sharing: createBrowserSharing(),
    splashScreen: {
      hideSplashScreen: () => {
        document.getElementById('loading').hidden = true;
      },
    },
    storage: await openPreviewStorage(query),
    topicAI: createFakeTopicAI({status: query.ai}),
    viewCapture: createBrowserViewCapture(),
  };
}
