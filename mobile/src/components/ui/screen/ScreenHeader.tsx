import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/text';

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

/** A longer title would wrap in the large type, and the header stays on screen. */
const maxLargeTitleLength = 22;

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
  const tabTitleVariant = (title ?? '').length > maxLargeTitleLength ? 'heading' : 'title';
  const align = isTab ? 'left' : 'center';
  return (
    <View
      className={joinClassNames('flex-row items-center gap-3', isTab ? 'min-h-[52px]' : 'min-h-11')}
    >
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
            variant={isTab ? tabTitleVariant : 'section'}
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
