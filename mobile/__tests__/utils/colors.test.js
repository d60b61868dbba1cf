// Every pair of text and background tokens has the contrast that WCAG 2 requires at level AA.
import { DARK_THEME, LIGHT_THEME, OVERLAY_COLORS } from '../../constants/colors.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** A translucent colour is composited on white, the worst case for the light text on it. */
function parseChannels(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

function getLuminance(color) {
  return parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);
}

function getContrast(pair) {
  const luminances = pair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

function findPairsBelow(minContrast, pairs) {
  return pairs.filter((pair) => !(getContrast(pair) >= minContrast));
}

test('getContrast returns the reference values', () => {
  expect(getContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(getContrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones, phaseColors }) => {
  test('has 4.5:1 for text', () => {
    const toneColors = Object.values(tones);
    const textColors = [colors.text, colors.textSecondary, ...toneColors.map(({ text }) => text)];
    const pairs = [
      ...createPairs(textColors, [colors.background, colors.surface, colors.raised]),
      ...toneColors.flatMap(({ text, background }) =>
        createPairs([text, colors.text, colors.textSecondary], [background]),
      ),
      [colors.onAccent, colors.accent],
    ];

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test('has 3:1 for bars, markers and outlines', () => {
    const pairs = createPairs([...Object.values(phaseColors), colors.outline], [colors.surface]);

    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, pairs)).toEqual([]);
  });
});

test('has 4.5:1 for text on top of the camera', () => {
  const pairs = createPairs([DARK_THEME.colors.text], [OVERLAY_COLORS.background, OVERLAY_COLORS.control]);

  expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
});
