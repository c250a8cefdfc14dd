import type { ReactElement } from 'react';

import type { ForegroundColor } from '@/theme/tones';
import { joinClassNames } from '@/utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface TextButtonProps extends Action {
  color?: ForegroundColor;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** An inline action. Negative margins give it a 44-point target without making its row taller. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  disabled = false,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      accessibilityLabel={accessibilityLabel}
      className={joinClassNames(
        '-mx-2 -my-2.5 min-h-11 min-w-11 flex-row items-center justify-center gap-1 px-2',
        disabled && 'opacity-40',
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
