import { dirname, join } from 'node:path';
import { PNG } from 'pngjs';
import { darkColors, lightColors } from '../../src/theme/colors';
import {
  ANDROID_RESOURCE_DIRECTORY,
  listFiles,
  readBytes,
  readJson,
  readText,
  readXml,
} from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Pagebell/Images.xcassets';

function readAndroidBackground(valuesDirectory) {
  const path = `${ANDROID_RESOURCE_DIRECTORY}/${valuesDirectory}/colors.xml`;
  const colors = [readXml(path).resources.color].flat();
  return colors.find(({ name }) => name === 'background').text;
}

function readIosBackground(scheme) {
  const path = `${CATALOG_DIRECTORY}/Background.colorset/Contents.json`;
  const { red, green, blue } = readJson(path).colors.find(
    ({ appearances }) => (appearances?.[0].value ?? 'light') === scheme,
  ).color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
}

describe.each([
  ['light', 'values', lightColors],
  ['dark', 'values-night', darkColors],
])('the %s launch screen', (scheme, valuesDirectory, colors) => {
  test('has the theme background on Android', () => {
    expect(readAndroidBackground(valuesDirectory)).toBe(colors.background);
  });

  test('has the theme background on iOS', () => {
    expect(readIosBackground(scheme)).toBe(colors.background);
  });
});

test.each([
  `${ANDROID_RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
  `${ANDROID_RESOURCE_DIRECTORY}/drawable/ic_notification.xml`,
  `${ANDROID_RESOURCE_DIRECTORY}/drawable/launch_icon.xml`,
  'src/components/AppMark.js',
])('%s draws the mark of assets/icon.svg', path => {
  expect(readText(path)).toContain(readXml('assets/icon.svg').svg.path.d);
});

test('the asset catalog lists exactly the images that it holds', () => {
  const listedImages = listFiles(CATALOG_DIRECTORY, /\.json$/).flatMap(path =>
    (readJson(path).images ?? []).map(({ filename }) =>
      join(dirname(path), filename),
    ),
  );

  expect(listedImages.sort()).toEqual(
    listFiles(CATALOG_DIRECTORY, /\.png$/).sort(),
  );
});

test.each(listFiles(`${CATALOG_DIRECTORY}/AppIcon.appiconset`, /\.png$/))(
  '%s is 1024 pixels square with no alpha channel',
  path => {
    const { width, height, alpha } = PNG.sync.read(readBytes(path));

    expect([width, height, alpha]).toEqual([1024, 1024, false]);
  },
);
