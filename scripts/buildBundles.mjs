// Builds the release JavaScript of both platforms into build/, without an SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { relative } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const DEVELOPMENT_MODULE_PATTERN = /^dev[\\/]|[\\/]react-native-web[\\/]/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function runProgram(path, args) {
  execFileSync(path, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--reset-cache',
    // The native builds leave minification to hermesc too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  return bundlePath;
}

function findDevelopmentModules(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source))
    .filter(source => DEVELOPMENT_MODULE_PATTERN.test(source));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  for (const source of findDevelopmentModules(bundlePath)) {
    console.error(`${bundlePath} holds the development module ${source}`);
    process.exitCode = 1;
  }
  const bytecodePath = compileBytecode(bundlePath);
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${size.toLocaleString('en-US')} bytes`);
}
