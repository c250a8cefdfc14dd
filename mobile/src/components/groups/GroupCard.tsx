import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TeachingGroup } from '@/api/schema';
import { Avatar, Card, Icon, type IconName, SkeletonCard, Text } from '@/components/ui';
import { summarizeSlots } from '@/utils/slots';
import { formatCount, formatList, joinDetails } from '@/utils/text';

interface GroupCardProps {
  group: TeachingGroup;
  /** The formatted monthly fee. A teacher sees none. */
  fee?: string;
  onPress: () => void;
}

export function GroupCard({ group, fee, onPress }: GroupCardProps): ReactElement {
  const hasSchedule = group.slots.length > 0;
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Avatar name={group.name} size={44} shape="tile" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="strong" numberOfLines={2} className="shrink grow">
              {group.name}
            </Text>
            {fee !== undefined && (
              <Text variant="strong">
                {fee}
                <Text variant="caption"> /month</Text>
              </Text>
            )}
          </View>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(group.subject, formatCount(group.studentCount, 'student'))}
          </Text>
        </View>
        {fee === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1.5 border-t border-divider pt-3">
        <GroupFact
          icon={hasSchedule ? 'time-outline' : 'alert-circle'}
          text={hasSchedule ? summarizeSlots(group.slots) : 'No schedule'}
          color={hasSchedule ? 'muted' : 'warning'}
        />
        <GroupFact icon="school-outline" text={formatList(group.teacherNames)} color="muted" />
      </View>
    </Card>
  );
}

interface GroupFactProps {
  icon: IconName;
  text: string;
  color: 'muted' | 'warning';
}

function GroupFact({ icon, text, color }: GroupFactProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function GroupCardsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </>
  );
}
