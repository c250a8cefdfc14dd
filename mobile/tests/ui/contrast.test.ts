import { type Colors, palettes } from '@/theme/tokens';

type ColorPair = [foreground: keyof Colors, background: keyof Colors];

const statusColors = ['success', 'danger', 'warning', 'info'] as const;
const textColors = ['text', 'textMuted', 'accentText', ...statusColors] as const;

const colorPairs: ColorPair[] = [
  ...textColors.flatMap((color) =>
    (['background', 'card', 'surface'] as const).map((ground): ColorPair => [color, ground]),
  ),
  ...statusColors.flatMap((color): ColorPair[] => [
    [color, `${color}Tint`],
    ['onTone', color],
  ]),
  ['accentText', 'accentTint'],
  ['onAccentMuted', 'accent'],
  ['accentDeep', 'onAccent'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(...hexColors: string[]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'] as const)('text has a contrast of 4.5 in the %s scheme', (scheme) => {
  const colors = palettes[scheme];

  const failingPairs = colorPairs.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
