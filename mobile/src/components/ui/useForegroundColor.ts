import { createContext, useContext } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { getForegroundColor, type ForegroundColor } from '@/theme/tones';

/** True inside a hero card, whose violet background is the same in both schemes. */
export const OnAccentContext = createContext(false);

export function useForegroundColor(color: ForegroundColor): string {
  const { colors } = useTheme();
  const isOnAccent = useContext(OnAccentContext);
  if (isOnAccent) return color === 'muted' ? colors.onAccentMuted : colors.onAccent;
  return getForegroundColor(colors, color);
}
