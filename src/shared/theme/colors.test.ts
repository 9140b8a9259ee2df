import { darkColors, lightColors, type Colors, type Tone } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES: Tone[] = ['success', 'warning', 'info', 'danger', 'neutral'];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: Colors): [name: string, foreground: string, background: string][] {
  const pairs: [string, string, string][] = [['onPrimary on primary', colors.onPrimary, colors.primary]];
  for (const surface of ['page', 'card', 'tile'] as const) {
    for (const color of ['text', 'textSecondary', 'primary', ...TONES] as const) {
      pairs.push([`${color} on ${surface}`, colors[color], colors[surface]]);
    }
  }
  for (const tone of TONES) {
    pairs.push([`${tone} on its tint`, colors[tone], colors.tints[tone]]);
    pairs.push([`onTone on ${tone}`, colors.onTone, colors[tone]]);
  }
  colors.gradient.forEach((stop, index) =>
    pairs.push([`onBrand on gradient stop ${index}`, colors.onBrand, stop]),
  );
  return pairs;
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(listTextPairs(colors))('meets the text contrast for %s', (_pair, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('meets the control contrast for an input border on a card', () => {
    expect(getContrast(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
