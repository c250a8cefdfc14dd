import type { ReactElement } from 'react';
import { View } from 'react-native';

import { roleLabels } from '@/components/accounts/roleLabels';
import { Avatar, Badge, Card, IconTile, Text } from '@/components/ui';
import { useAccount, useCourse, useIsAdmin } from '@/hooks/useCourse';
import { formatList, getFirstName } from '@/utils/text';

export function ProfileCard(): ReactElement {
  const account = useAccount();
  const course = useCourse();
  const staffRole = useIsAdmin() ? 'admin' : 'teacher';
  const role = account.kind === 'user' ? staffRole : account.kind;
  const isParent = role === 'parent';
  const childNames = account.students.map((student) => getFirstName(student.name));

  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        {isParent ? (
          <IconTile icon="people" tone="accent" size={56} />
        ) : (
          <Avatar name={account.name} size={56} />
        )}
        <View className="flex-1 items-start gap-0.5">
          <Text variant="section" numberOfLines={2}>
            {isParent ? `Parent of ${formatList(childNames)}` : account.name}
          </Text>
          <Text variant="caption" numberOfLines={2} className="mb-1">
            {account.email ?? course.name}
          </Text>
          {!isParent && <Badge label={roleLabels[role]} tone="accent" />}
        </View>
      </View>
    </Card>
  );
}
