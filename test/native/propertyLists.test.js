import sharp from 'sharp';

import {listFileNames, readPlist, resolvePath} from './projectFiles';

const appInfo = readPlist('ios/Lamplit/Info.plist');

it('explains exactly the permissions that the app uses', () => {
  const descriptions = Object.entries(appInfo).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSFaceIDUsageDescription: expect.stringContaining('Face ID'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('photos'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
  });
});

it('registers every text font and the icon font', () => {
  expect(appInfo.UIAppFonts).toEqual([
    ...listFileNames('assets/fonts', '.ttf'),
    'MaterialIcons.ttf',
  ]);
});

it('declares the extension as a WidgetKit extension', () => {
  expect(readPlist('ios/LamplitWidgets/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

it.each([
  ['icloud-container-identifiers', ['iCloud.com.lamplit.app']],
  ['ubiquity-container-identifiers', ['iCloud.com.lamplit.app']],
  ['icloud-services', ['CloudDocuments']],
  [
    'ubiquity-kvstore-identifier',
    '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
  ],
])('has the %s entitlement', (name, expectedValue) => {
  const entitlements = readPlist('ios/Lamplit/Lamplit.entitlements');

  expect(entitlements[`com.apple.developer.${name}`]).toEqual(expectedValue);
});

it('has an opaque 1024 px icon, as the App Store requires', async () => {
  const icon = sharp(
    resolvePath('ios/Lamplit/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

describe.each(['Lamplit', 'LamplitWidgets'])('%s privacy manifest', target => {
  const manifest = readPlist(`ios/${target}/PrivacyInfo.xcprivacy`);

  it('declares no tracking and no collected data', () => {
    expect(manifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('gives the reason for reading App Group defaults', () => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});
