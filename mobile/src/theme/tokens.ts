export type ColorScheme = 'dark' | 'light';

/** The meaning of a coloured element. Each tone has a foreground and a tint to sit on. */
export type Tone = 'neutral' | 'accent' | 'success' | 'danger' | 'warning' | 'info';

const darkColors = {
  background: '#181727',
  card: '#211F38',
  surface: '#262748',
  border: '#34364A',
  divider: '#2D2C46',
  text: '#FFFFFF',
  textMuted: '#B0B0C3',
  accent: '#5D3EDA',
  accentDeep: '#3F2E91',
  accentText: '#A99BFF',
  success: '#2EC4B6',
  danger: '#FF8A91',
  warning: '#F3C44B',
  info: '#6FB4EC',
  accentTint: '#363155',
  successTint: '#223949',
  dangerTint: '#442F45',
  warningTint: '#403737',
  infoTint: '#2C3654',
  onAccent: '#FFFFFF',
  onAccentMuted: '#E4DEFC',
  onTone: '#181727',
  backdrop: '#08071299',
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  background: '#F6F5FC',
  card: '#FFFFFF',
  surface: '#ECEAF8',
  border: '#DAD7EC',
  divider: '#E9E7F4',
  text: '#181727',
  textMuted: '#5C5B75',
  accent: '#5D3EDA',
  accentDeep: '#3F2E91',
  accentText: '#5D3EDA',
  success: '#08756B',
  danger: '#BE2F3B',
  warning: '#855E00',
  info: '#1B66A6',
  accentTint: '#E5DFFC',
  successTint: '#D5F0EC',
  dangerTint: '#FCE4E6',
  warningTint: '#FAEBC4',
  infoTint: '#DBEAF9',
  onAccent: '#FFFFFF',
  onAccentMuted: '#E4DEFC',
  onTone: '#FFFFFF',
  backdrop: '#18172773',
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** The mark's colours, which are the same in both schemes. */
export const brandColors = {
  gradientStart: '#7B5CF7',
  gradientEnd: '#3F2E91',
  stroke: '#FFFFFF',
  crossStroke: '#2EC4B6',
};

/** Each colour's name in Tailwind classes and CSS variables: `textMuted` is `text-muted`. */
export const colorVariableNames: Record<string, string> = Object.fromEntries(
  Object.keys(darkColors).map((key) => [key, key.replace(/[A-Z]/g, '-$&').toLowerCase()]),
);

/** Android does not synthesize weights for a loaded font, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 34 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
} as const;

export const radii = { card: 24, hero: 28, control: 16, tile: 14 } as const;

export const spacing = { screenMargin: 20, gap: 14 } as const;
