import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StudentDetail } from '@/api/schema';
import { DebtReminderSheet } from '@/components/debts/DebtReminderSheet';
import { AttendanceRing } from '@/components/progress/AttendanceRing';
import { Button, Card, Text, useDisclosure } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useStudentProgress } from '@/hooks/useStudentProgress';
import { formatMonthList } from '@/utils/dates';

const headings = { owes: 'Owes', credit: 'Credit', settled: 'Balance' };

export function StudentBalanceCard({ student }: { student: StudentDetail }): ReactElement {
  const { amount, word, tone } = useMoney().describeBalance(student.balanceMinor);
  const today = useToday();
  const reminder = useDisclosure();
  const attendance = useStudentProgress({ studentId: student.id }).data?.attendance;
  const caption = {
    owes: formatMonthList(student.unpaidMonths, today),
    credit: 'Goes towards the next charge',
    settled: 'Nothing due',
  }[word];

  return (
    <Card variant="outlined">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="caption">{headings[word]}</Text>
          <Text variant="display" color={word === 'settled' ? 'text' : tone}>
            {amount}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {attendance?.rateBasisPoints !== undefined && <AttendanceRing attendance={attendance} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Take payment"
          size="small"
          className="grow-[5]"
          onPress={() => router.push(`/admin/payments/new?studentId=${student.id}`)}
        />
        {word === 'owes' && (
          <Button
            label="Remind"
            icon="chatbubble-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={reminder.open}
          />
        )}
        {word === 'credit' && (
          <Button
            label="Refund"
            icon="arrow-undo-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => router.push(`/admin/refunds/new?studentId=${student.id}`)}
          />
        )}
      </View>
      <DebtReminderSheet
        studentId={reminder.isOpen ? student.id : undefined}
        onClose={reminder.close}
      />
    </Card>
  );
}
