import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { joinClassNames } from '@/utils/text';
import { triggerHaptic } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** Receives no event, so a function with optional parameters is safe to pass. */
  onPress?: () => void;
  haptic?: boolean;
  children?: ReactNode;
}

/** The base of every control: a button role, a pressed state and an optional haptic. */
export function Touchable({
  onPress,
  haptic = false,
  accessibilityRole = 'button',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      className={joinClassNames('active:opacity-60', className)}
      onPress={() => {
        if (haptic) triggerHaptic('selection');
        onPress?.();
      }}
      {...pressableProps}
    />
  );
}
