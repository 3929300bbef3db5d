import {
  darkColors,
  incomingCallColors,
  lightColors,
} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SEVERITIES = ['critical', 'high', 'medium', 'low'];
const TONES = [...SEVERITIES, 'acknowledged', 'resolved'];
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'link', ...TONES];

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(surface =>
    TEXT_COLORS.map(text => [text, surface]),
  ),
  ...TONES.map(tone => [tone, `${tone}Surface`]),
  ...['primary', 'dangerFill', 'successFill'].map(fill => ['onPrimary', fill]),
  ['text', 'surfaceSelected'],
  ['onPrimary', 'toast'],
];

/** WCAG 2 relative luminance of a `#rrggbb` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('measures black on white as 21:1', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(SEVERITIES)('secondary text is readable on a %s call', severity => {
  const { gradientTop } = incomingCallColors[severity];

  expect(
    getContrast(darkColors.textSecondary, gradientTop),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
