import { COLORS, TONE_COLORS } from '@/components/ui/theme';

// WCAG 2.2, relative luminance and contrast ratio.
function measureLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function measureContrast(first, second) {
  const luminances = [measureLuminance(first), measureLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAIRS = [
  ...['text', 'textMuted', 'accentText', 'warning', 'error', 'success'].flatMap((ink) => [
    [ink, 'background'],
    [ink, 'surface'],
  ]),
  ...Object.values(TONE_COLORS).map(({ ink, ground }) => [ink, ground]),
  ['onAccent', 'accent'],
  ['onReadoutMuted', 'readout'],
];

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  test.each(PAIRS)('%s on %s meets WCAG AA', (ink, ground) => {
    expect(measureContrast(COLORS[themeName][ink], COLORS[themeName][ground])).toBeGreaterThanOrEqual(4.5);
  });
});
