import fs from 'node:fs';
import path from 'node:path';

import {parse} from '@bacons/xcode/json';

import {version} from '../../package.json';
import {listFileNames, readPlist, readText, resolvePath} from './projectFiles';

const {objects, rootObject} = parse(
  readText('ios/Lamplit.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

function getObjects(ids) {
  return ids.map(id => objects[id]);
}

function getTarget(name) {
  return getObjects(project.targets).find(target => target.name === name);
}

function getBuildSettings(owner, configurationName) {
  const {buildConfigurations} = objects[owner.buildConfigurationList];
  return getObjects(buildConfigurations).find(
    ({name}) => name === configurationName,
  ).buildSettings;
}

function listPhaseFiles(targetName, phaseType) {
  const phase = getObjects(getTarget(targetName).buildPhases).find(
    ({isa}) => isa === phaseType,
  );
  return getObjects(phase.files)
    .map(({fileRef}) => path.basename(objects[fileRef].path))
    .sort();
}

function listGroupPaths(item, parentPath) {
  const itemPath = path.join(parentPath, item.path ?? '');
  const childPaths = getObjects(item.children ?? [])
    .filter(child => child.sourceTree === '<group>' && child.path !== 'Pods')
    .flatMap(child => listGroupPaths(child, itemPath));
  return [itemPath, ...childPaths];
}

it('refers only to files that exist', () => {
  const paths = listGroupPaths(objects[project.mainGroup], resolvePath('ios'));

  expect(paths.filter(file => !fs.existsSync(file))).toEqual([]);
});

it('builds the widget extension before the app', () => {
  const [dependency] = getObjects(getTarget('Lamplit').dependencies);

  expect(objects[dependency.target]).toMatchObject({
    name: 'LamplitWidgets',
    productType: 'com.apple.product-type.app-extension',
  });
});

it('embeds the widget extension in the app', () => {
  expect(listPhaseFiles('Lamplit', 'PBXCopyFilesBuildPhase')).toEqual([
    'LamplitWidgets.appex',
  ]);
});

it.each(['Debug', 'Release'])('gives %s the version in package.json', name => {
  expect(getBuildSettings(project, name).MARKETING_VERSION).toBe(version);
});

it('reads the signing team from the environment', () => {
  expect(getBuildSettings(project, 'Release').DEVELOPMENT_TEAM).toBe(
    '$(LAMPLIT_DEVELOPMENT_TEAM)',
  );
});

describe.each([
  {name: 'Lamplit', bundleId: 'com.lamplit.app', iosVersion: 15.5},
  {name: 'LamplitWidgets', bundleId: 'com.lamplit.app.widgets', iosVersion: 17},
])('the $name target', ({name, bundleId, iosVersion}) => {
  it('compiles its own and the shared source files', () => {
    const expectedFiles = [
      ...listFileNames(`ios/${name}`, '.swift'),
      ...listFileNames(`ios/${name}`, '.m'),
      ...listFileNames('ios/Shared', '.swift'),
    ];

    expect(listPhaseFiles(name, 'PBXSourcesBuildPhase')).toEqual(
      expectedFiles.sort(),
    );
  });

  it('bundles each Literata font that it registers', () => {
    const fonts = readPlist(`ios/${name}/Info.plist`).UIAppFonts.filter(font =>
      font.startsWith('Literata'),
    );

    expect(listPhaseFiles(name, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fonts),
    );
  });

  it('bundles its privacy manifest', () => {
    expect(listPhaseFiles(name, 'PBXResourcesBuildPhase')).toContain(
      'PrivacyInfo.xcprivacy',
    );
  });

  it.each(['Debug', 'Release'])('has its identity in %s', configuration => {
    expect(getBuildSettings(getTarget(name), configuration)).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
      INFOPLIST_FILE: `${name}/Info.plist`,
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
    });
  });

  it(`requires iOS ${iosVersion}`, () => {
    const settings = getBuildSettings(getTarget(name), 'Release');

    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(iosVersion);
  });
});
