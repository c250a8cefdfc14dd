import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Colors } from '@/theme/tokens';
import { joinClassNames } from '@/utils/text';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'danger' | 'ghost';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

const appearances: Record<ButtonVariant, { className: string; colorKey: keyof Colors }> = {
  primary: { className: 'bg-accent', colorKey: 'onAccent' },
  secondary: { className: 'bg-surface', colorKey: 'text' },
  inverse: { className: 'bg-on-accent', colorKey: 'accentDeep' },
  danger: { className: 'bg-danger-tint', colorKey: 'danger' },
  ghost: { className: 'bg-transparent', colorKey: 'accentText' },
};

const disabledAppearance = { className: 'bg-surface', colorKey: 'textMuted' } as const;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled = false,
  className,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const appearance = disabled ? disabledAppearance : appearances[variant];
  const color = colors[appearance.colorKey];
  const isLarge = size === 'large';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      accessibilityLabel={accessibilityLabel}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2 py-2',
        isLarge ? 'min-h-[52px] rounded-control px-4' : 'min-h-11 rounded-tile px-3',
        appearance.className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator size="small" color={color} />}
      {!isLoading && icon && <Ionicons name={icon} size={19} color={color} aria-hidden />}
      <Text
        variant="strong"
        align="center"
        className="shrink"
        style={{ color, fontSize: isLarge ? 16 : 14 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
