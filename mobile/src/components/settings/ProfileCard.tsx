import type { ReactElement } from 'react';
import { View } from 'react-native';

import { roleLabels } from '@/components/accounts/roleLabels';
import { Avatar, Badge, Card, Text } from '@/components/ui';
import { useIsAdmin, useAccount, useCourse } from '@/hooks/useCourse';

export function ProfileCard(): ReactElement {
  const account = useAccount();
  const course = useCourse();
  const staffRole = useIsAdmin() ? 'admin' : 'teacher';
  const role = account.kind === 'user' ? staffRole : account.kind;

  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={account.name} size={56} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="section" numberOfLines={2}>
            {account.name}
          </Text>
          <Text variant="caption" numberOfLines={2} className="mb-1">
            {account.email ?? course.name}
          </Text>
          <Badge label={roleLabels[role]} tone="accent" />
        </View>
      </View>
    </Card>
  );
}
