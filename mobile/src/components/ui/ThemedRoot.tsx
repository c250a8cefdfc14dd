import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { colorVariableNames, type Colors } from '@/theme/tokens';

function createColorVariables(colors: Colors): Record<string, string> {
  const entries = Object.entries(colors).map(([key, color]) => [
    `--${colorVariableNames[key]}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

/** Fills its parent with the background, and defines the variables behind the colour classes. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => createColorVariables(colors), [colors]);
  return (
    <View className="flex-1 bg-background" style={variables}>
      {children}
    </View>
  );
}
