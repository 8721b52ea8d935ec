import {name as appName} from '../../app.json';
import {
  PRACTICE_LINK,
  TODAY_LINK,
  getVerseLink,
} from '../../logic/links/appLinks';
import {parseLink} from '../../logic/links/parseLink';
import {translate} from '../../logic/localization/translate';
import {FONT_FAMILIES} from '../../styles/typography';
import {
  FRIDAY_VERSE,
  createWidgetTimeline,
} from '../factories/createWidgetTimeline';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  findCaptures,
  listFiles,
  listKotlinFiles,
  listSwiftFiles,
  readPlist,
  readText,
  readXml,
} from './projectFiles';

const swiftSource = listSwiftFiles().map(readText).join('\n');
const kotlinSource = listKotlinFiles().map(readText).join('\n');
const adapterSources = listFiles('services', '.js').map(readText);
const moduleExports = readText('ios/Lamplit/Modules/NativeModules.m');

describe('the root component', () => {
  it('has one name in app.json and Swift', () => {
    expect(swiftSource).toContain(`withModuleName: "${appName}"`);
  });

  it('has one name in app.json and Kotlin', () => {
    expect(kotlinSource).toContain(`ComponentName(): String = "${appName}"`);
  });
});

describe('the URL scheme', () => {
  const [scheme] = TODAY_LINK.split('://');

  it.each([
    ['Practice', PRACTICE_LINK],
    ['VerseDetail', getVerseLink('6ba7b810-9dad-51d1-80b4-00c04fd430c8')],
  ])('opens %s from a widget', (routeName, link) => {
    expect(parseLink(link).name).toBe(routeName);
  });

  it('is registered on iOS', () => {
    const [urlType] = readPlist('ios/Lamplit/Info.plist').CFBundleURLTypes;

    expect(urlType.CFBundleURLSchemes).toEqual([scheme]);
  });

  it('is registered on Android', () => {
    const {activity} = readXml(ANDROID_MANIFEST).manifest.application;

    expect(activity['intent-filter'].map(({data}) => data)).toContainEqual({
      'android:scheme': scheme,
    });
  });
});

it.each(['Lamplit', 'LamplitWidgets'])(
  'entitles %s to the App Group that Swift opens',
  target => {
    const entitlements = readPlist(`ios/${target}/${target}.entitlements`);

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findCaptures(swiftSource, /suiteName: "(.+?)"/g),
    );
  },
);

it('names the Android widgets after their receivers', () => {
  const source = readText('widgets/createWidgetElements.js');
  const [widgetNames] = findCaptures(source, /WIDGET_NAMES = \[(.+)\]/g);

  expect(findCaptures(widgetNames, /'(\w+)'/g)).toEqual(
    findCaptures(readText(ANDROID_MANIFEST), /"\.widgets\.(\w+)"/g),
  );
});

it("registers the Android font family under the app's serif name", () => {
  expect(kotlinSource).toContain(
    `addCustomFont(this, "${FONT_FAMILIES.serif}"`,
  );
});

it('backs up the AsyncStorage instance that holds the records', () => {
  const [instanceName] = findCaptures(
    readText(`${ANDROID_RESOURCES}/xml/backup_rules.xml`),
    /path="async-storage\/databases\/(\w+)\/"/g,
  );

  expect(adapterSources.join()).toContain(
    `records: createAsyncStorage('${instanceName}')`,
  );
});

describe.each([
  ['CloudDiscovery', ['getAccountId', 'downloadFiles', 'isQuotaExceeded']],
  ['PrivacyScreen', ['setEnabled']],
  ['WidgetPublisher', ['publishTimeline']],
])('the %s module', (moduleName, methodNames) => {
  const classSource = readText(`ios/Lamplit/Modules/${moduleName}.swift`);
  const [declarations] = findCaptures(
    moduleExports,
    new RegExp(`RCT_EXTERN_MODULE\\(${moduleName},(.+?)@end`, 'gs'),
  );

  it('exports the class and the selectors that Swift implements', () => {
    const selectors = declarations
      .split('RCT_EXTERN_METHOD')
      .slice(1)
      .map(declaration => findCaptures(declaration, /(\w+:)/g).join(''));

    expect(findCaptures(classSource, /@objc\(([\w:]+)\)/g)).toEqual([
      moduleName,
      ...selectors,
    ]);
  });

  it(`exports ${methodNames.join(', ')}`, () => {
    expect(findCaptures(declarations, /METHOD\((\w+)/g)).toEqual(methodNames);
  });

  it.each(methodNames)('has an adapter that calls %s', methodName => {
    expect(
      adapterSources.find(source => source.includes(`'${moduleName}'`)),
    ).toContain(`.${methodName}(`);
  });
});

it('exports PrivacyScreen.setEnabled from Kotlin', () => {
  expect(kotlinSource).toMatch(
    /@ReactMethod\s+fun setEnabled\(.+NAME = "PrivacyScreen"/s,
  );
});

describe('the widget timeline', () => {
  const timeline = createWidgetTimeline({
    dailyVerses: [{...FRIDAY_VERSE, text: null, feedUrl: 'https://a.example'}],
  });
  const [entry] = timeline.entries;

  it.each([
    ['WidgetTimeline', timeline],
    ['Palette', timeline.lightPalette],
    ['DayEntry', entry],
    ['VerseContent', entry.verse],
    ['PendingVerse', entry.pendingVerse],
    ['PracticeContent', entry.practice],
    ['PracticeStep', entry.practice.steps[0]],
  ])('has the keys of the Swift struct %s', (structName, value) => {
    const [body] = findCaptures(
      swiftSource,
      new RegExp(`struct ${structName}: Codable(.+?)}`, 'gs'),
    );

    expect(Object.keys(value)).toEqual(
      findCaptures(body, /(?:let|var) (\w+):/g),
    );
  });

  describe('that Swift shows before the first launch', () => {
    const source = readText('ios/LamplitWidgets/InitialTimeline.swift');

    it("has the default theme's colors", () => {
      expect(findCaptures(source, /"(#\w+)"/g)).toEqual([
        ...Object.values(timeline.lightPalette),
        ...Object.values(timeline.darkPalette),
      ]);
    });

    it.each([
      TODAY_LINK,
      translate('widgets.practice.emptyTitle'),
      translate('widgets.practice.emptyMessage'),
    ])('contains "%s"', text => {
      expect(source).toContain(`"${text}"`);
    });
  });
});
