import { THEMES, TONES } from '../../src/design-system/themes.js';

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'success', 'warning', 'error'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onAccent', 'accent'],
  ['onHeroSecondary', 'hero'],
  ['accent', 'hero'],
];

/** Returns the WCAG relative luminance of a #RRGGBB `color`. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const [darker, lighter] = colors.map(calculateLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.keys(THEMES))(
  'all text in the %s theme has a contrast of at least 4.5',
  (themeName) => {
    const { colors } = THEMES[themeName];

    expect(
      TEXT_PAIRS.filter((pair) => calculateContrast(pair.map((token) => colors[token])) < 4.5),
    ).toEqual([]);
  },
);
