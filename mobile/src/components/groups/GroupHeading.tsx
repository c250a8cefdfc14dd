import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, SkeletonCard, SkeletonList, Text } from '@/components/ui';

export function GroupHeading({ name, details }: { name: string; details: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} size={60} shape="tile" />
      <View className="flex-1">
        <Text variant="heading" accessibilityRole="header">
          {name}
        </Text>
        <Text variant="caption">{details}</Text>
      </View>
    </View>
  );
}

export function GroupDetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonList rowCount={1} />
      <SkeletonCard height={150} />
      <SkeletonList />
    </>
  );
}
