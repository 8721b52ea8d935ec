import fs from 'node:fs';
import path from 'node:path';

import {XMLParser} from 'fast-xml-parser';
import {parse} from 'plist';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_DIRECTORIES = ['ios/Lamplit', 'ios/LamplitWidgets', 'ios/Shared'];

export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

export function resolvePath(relativePath) {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

export function listFiles(directory, extension) {
  return fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .filter(name => name.endsWith(extension))
    .map(name => `${directory}/${name}`);
}

export function listFileNames(directory, extension) {
  return listFiles(directory, extension).map(file => path.basename(file));
}

export function listSwiftFiles() {
  return IOS_DIRECTORIES.flatMap(directory => listFiles(directory, '.swift'));
}

export function listKotlinFiles() {
  return listFiles('android/app/src', '.kt');
}

export function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

export function readPlist(relativePath) {
  return parse(readText(relativePath));
}

/** Throws if the file is not well formed. An attribute's key is its qualified name. */
export function readXml(relativePath) {
  const options = {ignoreAttributes: false, attributeNamePrefix: ''};
  return new XMLParser(options).parse(readText(relativePath), true);
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
