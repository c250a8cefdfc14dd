import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

export function WelcomeGlow(): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient id="welcomeGlow" cx="50%" cy="28%" fx="50%" fy="28%" r="55%">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={scheme === 'dark' ? 0.38 : 0.2} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect x="-50%" width="200%" height="100%" fill="url(#welcomeGlow)" />
    </Svg>
  );
}
