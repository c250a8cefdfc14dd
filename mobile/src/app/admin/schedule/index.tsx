import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

export default function ScheduleRoute(): ReactElement {
  const { groupId, teacherId } = useLocalSearchParams<{ groupId?: string; teacherId?: string }>();
  return <ScheduleScreen initialFilter={{ groupId, teacherId }} />;
}
