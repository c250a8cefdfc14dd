import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fontFamilies } from '@/theme/tokens';
import { joinClassNames } from '@/utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface ChipProps extends Action {
  isSelected?: boolean;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasMenu = false,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'muted';
  return (
    <Touchable
      haptic
      onPress={onPress}
      accessibilityLabel={label}
      aria-selected={isSelected}
      className="min-h-11 min-w-11 max-w-64 justify-center"
    >
      <View
        className={joinClassNames(
          'flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2',
          isSelected ? 'bg-accent' : 'bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          className="shrink"
          style={{ fontFamily: fontFamilies.medium }}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="caret-down" size={11} color={color} />}
      </View>
    </Touchable>
  );
}
