import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme/tones';
import { joinClassNames } from '@/utils/text';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress?: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  color?: ForegroundColor;
  disabled?: boolean;
  hasDot?: boolean;
}

const backgroundClassNames = { surface: 'bg-surface', primary: 'bg-accent', plain: '' };

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onAccent' : 'text',
  disabled = false,
  hasDot = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      accessibilityLabel={label}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        backgroundClassNames[variant],
        disabled && 'opacity-35',
      )}
    >
      <Icon name={icon} size={21} color={color} />
      {hasDot && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-danger" />
      )}
    </Touchable>
  );
}
