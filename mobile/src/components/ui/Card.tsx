import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { joinClassNames } from '@/utils/text';
import { Touchable } from './Touchable';
import { OnAccentContext } from './useForegroundColor';

interface CardProps {
  variant?: 'filled' | 'outlined' | 'hero';
  hasError?: boolean;
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

const variantClassNames = {
  filled: 'rounded-card bg-card p-4',
  outlined: 'rounded-hero border p-[18px]',
  hero: 'overflow-hidden rounded-hero p-5',
};

export function Card({
  variant = 'filled',
  hasError = false,
  onPress,
  className,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      className={joinClassNames(
        'gap-3',
        variantClassNames[variant],
        hasError ? 'border border-danger' : 'border-border',
        className,
      )}
    >
      {variant === 'hero' && (
        <LinearGradient
          colors={[colors.accent, colors.accentDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <OnAccentContext.Provider value={variant === 'hero'}>{children}</OnAccentContext.Provider>
    </Container>
  );
}
