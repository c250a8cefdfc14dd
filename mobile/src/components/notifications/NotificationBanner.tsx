import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NotificationTarget } from '@/api/schema';
import { IconButton, IconTile, Text, Touchable, triggerHaptic } from '@/components/ui';
import { useIncomingMessages } from '@/hooks/useIncomingMessages';
import type { PushMessage } from '@/services/types';

const VISIBLE_DURATION_MS = 8000;

interface NotificationBannerProps {
  onOpen: (target: NotificationTarget) => void;
}

/** Shows a notification that arrives while the app is open, above the current screen. */
export function NotificationBanner({ onOpen }: NotificationBannerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage>();
  useIncomingMessages(setMessage);

  useEffect(() => {
    if (!message) return undefined;
    triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(() => setMessage(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;

  const openMessage = (): void => {
    setMessage(undefined);
    if (message.target) onOpen(message.target);
  };

  return (
    <Portal>
      <Animated.View entering={FadeInUp.duration(200)} style={{ marginTop: insets.top + 4 }}>
        <View className="mx-3 flex-row items-center rounded-card border border-accent bg-surface pr-1.5">
          <Touchable
            onPress={openMessage}
            className="flex-1 flex-row items-center gap-3 p-3.5 pr-0"
          >
            <IconTile icon="notifications" tone="accent" />
            <View className="flex-1">
              <Text variant="strong" numberOfLines={2}>
                {message.title}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {message.body}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            label="Dismiss"
            variant="plain"
            color="muted"
            onPress={() => setMessage(undefined)}
          />
        </View>
      </Animated.View>
    </Portal>
  );
}
