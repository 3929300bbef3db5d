import { basename } from 'node:path';
import { findCaptures, hasFile, listFiles } from './projectFiles';
import {
  getBuildPhases,
  getBuildSettings,
  listBuildPhaseFiles,
  listUnresolvedIds,
} from './xcodeProject';

const RESOURCE_PATTERN = /\.(mp3|storyboard|wav|xcassets|xcprivacy)$/;

test('has no dangling object reference', () => {
  expect(listUnresolvedIds()).toEqual([]);
});

test('compiles every source file', () => {
  expect(listBuildPhaseFiles('Sources')).toEqual(
    listFiles('ios/Pagebell', /\.(m|swift)$/).sort(),
  );
});

test('bundles every resource', () => {
  expect(listBuildPhaseFiles('Resources')).toEqual(
    listFiles('ios/Pagebell', RESOURCE_PATTERN).sort(),
  );
});

test.each([
  ['the adapters', listFiles('src/adapters', /\.js$/)],
  ['the APNs payload', listFiles('dev/server', /\.mjs$/)],
])('bundles the notification sound named in %s', (_, sourcePaths) => {
  const bundledSounds = listBuildPhaseFiles('Resources')
    .filter(path => path.endsWith('.wav'))
    .map(path => basename(path));

  expect(findCaptures(sourcePaths, /'(\w+\.wav)'/g)).toEqual(bundledSounds);
});

test.each(listFiles('ios/scripts', /\.sh$/))('runs %s', scriptPath => {
  const commands = getBuildPhases('ShellScript').map(
    phase => phase.shellScript,
  );

  expect(commands).toContainEqual(
    expect.stringContaining(`$SRCROOT/scripts/${basename(scriptPath)}`),
  );
});

describe.each(['Debug', 'Release'])('the %s configuration', name => {
  const settings = getBuildSettings(name);

  test.each([
    'CODE_SIGN_ENTITLEMENTS',
    'INFOPLIST_FILE',
    'SWIFT_OBJC_BRIDGING_HEADER',
  ])('sets %s to an existing file', settingName => {
    expect(hasFile(`ios/${settings[settingName]}`)).toBe(true);
  });
});
