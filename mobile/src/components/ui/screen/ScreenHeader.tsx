import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

export type ScreenVariant = 'tab' | 'pushed' | 'modal';

export interface ScreenHeaderProps {
  variant?: ScreenVariant;
  title?: string;
  /** A caption above the title. */
  eyebrow?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

/** A screen that a link opened has nothing below it, so it leaves to the user's home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  variant = 'pushed',
  title,
  eyebrow,
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const isTab = variant === 'tab';
  const align = isTab ? 'left' : 'center';
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {variant === 'pushed' && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {variant === 'modal' && <IconButton icon="close" label="Close" onPress={onBack} />}
      <View className="flex-1">
        {Boolean(eyebrow) && (
          <Text variant="caption" align={align} numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text
            variant={isTab ? 'title' : 'section'}
            align={align}
            accessibilityRole="header"
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </View>
      {(Boolean(actions) || !isTab) && (
        <View className="min-w-11 flex-row items-center justify-end gap-2.5">{actions}</View>
      )}
    </View>
  );
}
