import { basename, parse } from 'node:path';
import {
  ANDROID_RESOURCE_DIRECTORY,
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  readXml,
} from './projectFiles';

const xmlFiles = listFiles('android/app/src', /\.xml$/);
const kotlinFiles = listFiles(KOTLIN_DIRECTORY, /\.kt$/);

/** Returns the resources that a file defines, each as `type/name`. */
function listResources(path) {
  const { dir: directory, name: fileName } = parse(path);
  const [directoryType] = basename(directory).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${fileName}`];
  }
  return Object.entries(readXml(path).resources).flatMap(([type, elements]) =>
    [elements].flat().map(({ name }) => `${type}/${name}`),
  );
}

function readNetworkConfig(sourceSet) {
  const path = `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;
  return readXml(path)['network-security-config']['base-config'];
}

const definedResources = listFiles(
  ANDROID_RESOURCE_DIRECTORY,
  /\.(xml|mp3)$/,
).flatMap(listResources);

test.each(xmlFiles)('%s is well-formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

describe.each([
  ['XML', findCaptures(xmlFiles, /[">]@(\w+\/[\w.]+)/g)],
  ['a resource URI', findCaptures(kotlinFiles, /\/(raw\/\w+)"/g)],
  [
    'Kotlin',
    findCaptures(kotlinFiles, /\bR\.(\w+\.\w+)/g).map(id =>
      id.replace('.', '/'),
    ),
  ],
  [
    'JavaScript',
    findCaptures(listFiles('src/adapters', /\.js$/), /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ],
])('resources named in %s', (_, references) => {
  test.each(references)('%s exists', reference => {
    expect(definedResources).toContain(reference);
  });
});

test.each([
  ['main', 'false'],
  ['debug', 'true'],
])('the %s source set permits cleartext: %s', (sourceSet, expected) => {
  expect(readNetworkConfig(sourceSet).cleartextTrafficPermitted).toBe(expected);
});

test.each(['main', 'debug'])('the %s source set trusts user CAs', sourceSet => {
  expect(readNetworkConfig(sourceSet)['trust-anchors'].certificates).toEqual([
    { src: 'system' },
    { src: 'user' },
  ]);
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes all app data from %s',
  transferType => {
    const path = `${ANDROID_RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;
    const rules = readXml(path)['data-extraction-rules'][transferType];

    expect(rules.exclude).toEqual([
      { domain: 'database', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'root', path: '.' },
      { domain: 'sharedpref', path: '.' },
    ]);
  },
);
