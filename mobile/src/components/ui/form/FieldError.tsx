import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessibilityRole="alert" aria-live="polite" className="flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
