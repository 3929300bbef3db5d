import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/pagebell';

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
  textNodeName: 'text',
});

export function hasFile(path) {
  return existsSync(join(ROOT_DIRECTORY, path));
}

export function readBytes(path) {
  return readFileSync(join(ROOT_DIRECTORY, path));
}

export function readText(path) {
  return readBytes(path).toString();
}

export function readJson(path) {
  return JSON.parse(readText(path));
}

export function readPlist(path) {
  return parsePlist(readText(path));
}

/** Throws on malformed XML. Attribute names lose their namespace prefix. */
export function readXml(path) {
  return xmlParser.parse(readText(path), true);
}

export function listFiles(directory, pattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export function findCaptures(paths, pattern) {
  const matches = paths.flatMap(path => [...readText(path).matchAll(pattern)]);
  return [...new Set(matches.map(match => match[1]))].sort();
}
