import fs from 'node:fs';

import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  findCaptures,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

// Resources of AppCompat and react-native-android-widget.
const LIBRARY_RESOURCE_PATTERN = /\/(abc_|rn_widget)/;

const {manifest} = readXml(ANDROID_MANIFEST);

function readAllXml() {
  return listFiles('android/app/src', '.xml').map(readText).join('\n');
}

/** Returns each resource as `type/name`. */
function listDefinedResources() {
  const fileList = listFiles(ANDROID_RESOURCES, '').join('\n');
  return [
    ...fileList.matchAll(/res\/([a-z]+)[\w-]*\/(\w+)\./g),
    ...readAllXml().matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
}

it('defines every resource that its XML refers to', () => {
  const definedResources = listDefinedResources();

  const missingResources = findCaptures(readAllXml(), /@([a-z]+\/\w+)/g)
    .filter(resource => !LIBRARY_RESOURCE_PATTERN.test(resource))
    .filter(resource => !definedResources.includes(resource));

  expect(missingResources).toEqual([]);
});

it.each(findCaptures(readText(ANDROID_MANIFEST), /android:name="\.([\w.]+)"/g))(
  'has the class %s that the manifest names',
  className => {
    const segments = className.split('.');
    const file = `android/app/src/main/java/com/lamplit/app/${segments.join('/')}.kt`;

    expect(readText(file)).toContain(`class ${segments.at(-1)} :`);
  },
);

it('requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(element => element['tools:node'] !== 'remove')
    .map(element => ({
      name: element['android:name'],
      maxSdk: element['android:maxSdkVersion'],
    }));

  expect(permissions).toEqual([
    {name: 'android.permission.INTERNET'},
    {name: 'android.permission.POST_NOTIFICATIONS'},
    {name: 'android.permission.WRITE_EXTERNAL_STORAGE', maxSdk: '28'},
    {name: 'android.permission.READ_EXTERNAL_STORAGE', maxSdk: '28'},
  ]);
});

it('leaves out Play Install Referrer', () => {
  expect(readText('android/app/build.gradle')).toContain(
    'exclude group: "com.android.installreferrer"',
  );
});

it('applies one backup rule to every Android version and transfer', () => {
  const legacyRules = readXml(`${ANDROID_RESOURCES}/xml/backup_rules.xml`);
  const rules = readXml(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);

  expect(rules['data-extraction-rules']).toEqual({
    'cloud-backup': legacyRules['full-backup-content'],
    'device-transfer': legacyRules['full-backup-content'],
  });
});

it.each([
  ['literata_regular', 'Literata-Regular'],
  ['literata_italic', 'Literata-Italic'],
  ['literata_bold', 'Literata-Bold'],
  ['literata_bold_italic', 'Literata-BoldItalic'],
])('keeps the font resource %s equal to %s', (resourceName, assetName) => {
  const resource = resolvePath(`${ANDROID_RESOURCES}/font/${resourceName}.ttf`);
  const asset = resolvePath(`assets/fonts/${assetName}.ttf`);

  expect(fs.readFileSync(resource).equals(fs.readFileSync(asset))).toBe(true);
});
