import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProgressAttendance } from '@/api/schema';
import { Card, LegendDot, Text } from '@/components/ui';

import { attendanceAppearances } from './attendanceAppearance';
import { AttendanceRing } from './AttendanceRing';

export function AttendanceSummaryCard({
  attendance,
}: {
  attendance: ProgressAttendance;
}): ReactElement {
  const rows = [
    { ...attendanceAppearances.present, count: attendance.presentCount },
    { ...attendanceAppearances.late, count: attendance.lateCount },
    { ...attendanceAppearances.absent, count: attendance.absentCount },
  ];
  return (
    <Card variant="outlined">
      <View className="flex-row items-center gap-6">
        <AttendanceRing attendance={attendance} size={96} />
        <View className="flex-1 gap-2">
          {rows.map(({ label, tone, count }) => (
            <View key={label} accessible className="flex-row items-center gap-2">
              <LegendDot tone={tone} />
              <Text color="muted" className="flex-1">
                {label}
              </Text>
              <Text variant="strong">{count}</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
