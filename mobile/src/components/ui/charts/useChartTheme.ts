import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { useTheme } from '@/contexts/ThemeContext';
import { fontFamilies } from '@/theme/tokens';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.divider,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: { fontFamily: fontFamilies.regular, axisLabelSize: 11 },
    tooltip: {
      background: colors.surface,
      border: colors.border,
      text: colors.text,
      mutedText: colors.textMuted,
      borderRadius: 12,
    },
  };
}
