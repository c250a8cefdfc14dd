import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { SheetProps } from './SheetFrame';

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading" accessibilityRole="header">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      <IconButton icon="close" label="Dismiss" onPress={onClose} />
    </View>
  );
}
