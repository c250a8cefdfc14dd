import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, palettes, type ColorScheme } from './tokens';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = palettes[scheme];
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.onTone,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      tertiaryContainer: colors.accentTint,
      onTertiaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textMuted,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = palettes[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
