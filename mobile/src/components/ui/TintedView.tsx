import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';
import { getTintColor } from '@/theme/tones';
import { OnAccentContext } from './useForegroundColor';

interface TintedViewProps extends ViewProps {
  tone: Tone;
}

/** A view on the tint of `tone`. Its content keeps its own colours inside a hero card. */
export function TintedView({ tone, style, children, ...viewProps }: TintedViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: getTintColor(colors, tone) }, style]} {...viewProps}>
      <OnAccentContext.Provider value={false}>{children}</OnAccentContext.Provider>
    </View>
  );
}
