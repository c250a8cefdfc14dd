import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CarriedDebt, DebtMonth, Debtor } from '@/api/schema';
import { Avatar, Button, Icon, IconButton, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import { describeLastReminder } from '@/utils/debtReminder';
import { formatCount, formatList, joinDetails } from '@/utils/text';

interface DebtMonthRowProps {
  debtMonth: DebtMonth;
  isOpen: boolean;
  onPress: () => void;
}

export function DebtMonthRow({ debtMonth, isOpen, onPress }: DebtMonthRowProps): ReactElement {
  const { formatMoney } = useMoney();
  return (
    <ListRow
      title={formatMonthName(debtMonth.month, useToday())}
      subtitle={formatCount(debtMonth.studentCount, 'student')}
      value={formatMoney(debtMonth.amountMinor)}
      trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  );
}

interface ShowMoreRowProps {
  hiddenCount: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ShowMoreRow({ hiddenCount, isLoading, onPress }: ShowMoreRowProps): ReactElement {
  return (
    <Button
      variant="ghost"
      size="small"
      label={isLoading ? 'Loading' : `Show ${hiddenCount.toLocaleString()} more`}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

interface RemindProps {
  onRemind: (studentId: string) => void;
}

export function MonthDebtorRow({
  debtor,
  onRemind,
}: RemindProps & { debtor: Debtor }): ReactElement {
  return <DebtorRow debt={debtor} details={joinDetails(...debtor.titles)} onRemind={onRemind} />;
}

export function CarriedDebtRow({
  debt,
  onRemind,
}: RemindProps & { debt: CarriedDebt }): ReactElement {
  const details = joinDetails(
    formatMonthName(debt.month, useToday()),
    `to ${formatList(debt.teacherNames) || 'the course'}`,
  );
  return <DebtorRow debt={debt} details={details} onRemind={onRemind} />;
}

interface DebtorRowProps extends RemindProps {
  debt: Debtor | CarriedDebt;
  details: string;
}

/** Beside a longer amount, the avatar would leave the name no room on a narrow phone. */
const MAX_AMOUNT_LENGTH_WITH_AVATAR = 9;

function DebtorRow({ debt, details, onRemind }: DebtorRowProps): ReactElement {
  const { formatMoney } = useMoney();
  const { student, amountMinor, lastRemindedOn } = debt;
  const amount = formatMoney(amountMinor);
  const lastReminder = describeLastReminder(lastRemindedOn, useToday());
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={amount.length <= MAX_AMOUNT_LENGTH_WITH_AVATAR && <Avatar name={student.name} />}
          title={student.name}
          subtitle={lastReminder ? `${lastReminder}\n${details}` : details}
          value={amount}
          valueColor="danger"
          onPress={() => router.push(`/admin/payments/new?studentId=${student.id}`)}
        />
      </View>
      <IconButton
        icon={lastReminder ? 'chatbubble' : 'chatbubble-outline'}
        label={`Remind ${student.name}`}
        variant="plain"
        color="accent"
        onPress={() => onRemind(student.id)}
      />
    </View>
  );
}
