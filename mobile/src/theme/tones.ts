import type { Colors, Tone } from './tokens';

/** A colour for text or an icon. */
export type ForegroundColor = Tone | 'text' | 'muted' | 'onAccent' | 'onAccentMuted' | 'onTone';

const foregroundKeys: Record<ForegroundColor, keyof Colors> = {
  text: 'text',
  muted: 'textMuted',
  neutral: 'textMuted',
  accent: 'accentText',
  success: 'success',
  danger: 'danger',
  warning: 'warning',
  info: 'info',
  onAccent: 'onAccent',
  onAccentMuted: 'onAccentMuted',
  onTone: 'onTone',
};

const tintKeys: Record<Tone, keyof Colors> = {
  neutral: 'surface',
  accent: 'accentTint',
  success: 'successTint',
  danger: 'dangerTint',
  warning: 'warningTint',
  info: 'infoTint',
};

const seriesTones: Tone[] = ['accent', 'success', 'warning', 'info', 'danger'];

export function getForegroundColor(colors: Colors, color: ForegroundColor): string {
  return colors[foregroundKeys[color]];
}

export function getTintColor(colors: Colors, tone: Tone): string {
  return colors[tintKeys[tone]];
}

/** Returns the tone of the series, segment or slice at `index`. The tones repeat. */
export function getSeriesTone(index: number): Tone {
  return seriesTones[index % seriesTones.length] ?? 'accent';
}
