import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/theme/colors';

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ROLE_PAIRS = [
  ['onPrimary', 'primary'],
  ['onBadge', 'badge'],
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    [background, 'surface', 'background'].map((role) => [foreground, role]),
  ),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_scheme, colors) => {
  test.each(ROLE_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
