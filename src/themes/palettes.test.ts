import { ACCENTS, getPalette } from './palettes';
import { TONES } from './tones';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const tints = Object.values(TONES).map((tone) => tone.background);
const textPairs = [
  ...listPairs(
    ['text', 'muted', 'accent', 'secondary', 'success', 'warning', 'danger'],
    ['surface', 'background'],
  ),
  ...listPairs(['text', 'muted'], [...tints, 'border']),
  ...Object.values(TONES).map((tone) => [tone.foreground, tone.background]),
  ...listPairs(['onAccent'], ['accent', 'secondary', 'success', 'warning', 'danger', 'muted']),
];

describe.each(listPairs(ACCENTS, ['light', 'dark']))('the %s %s palette', (accent, colorScheme) => {
  const { colors, screenGradient } = getPalette(accent, colorScheme);

  it('has 4.5:1 contrast for every text token pair', () => {
    const failingPairs = textPairs.filter(
      ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('has 4.5:1 contrast for text on every gradient stop', () => {
    expect(screenGradient.filter((stop) => getContrast(colors.text, stop) < 4.5)).toEqual([]);
  });

  it('has 3:1 contrast for input borders', () => {
    expect(getContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
