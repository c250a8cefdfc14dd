import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LedgerEffect, LedgerTeacherChange } from '@/api/schema';
import { Avatar, Card, Divider, Icon, ListRow, SkeletonCard, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';
import { formatBalance } from '@/utils/balance';
import { joinDetails } from '@/utils/text';

interface LedgerEffectCardProps {
  effect: LedgerEffect | undefined;
  isRefreshing?: boolean;
}

/** What a correction would do to the student's balance and to each teacher. */
export function LedgerEffectCard({ effect, isRefreshing }: LedgerEffectCardProps): ReactElement {
  if (!effect) return <SkeletonCard height={140} />;
  return (
    <View aria-busy={isRefreshing} className={isRefreshing ? 'opacity-50' : 'opacity-100'}>
      <Card variant="outlined">
        <BalanceChange effect={effect} />
        <Divider />
        {effect.teachers.length === 0 ? (
          <Text variant="caption">No teacher&apos;s share or salary changes.</Text>
        ) : (
          <View className="-my-2">
            {effect.teachers.map((change) => (
              <TeacherChangeRow key={`${change.teacher.id}/${change.month}`} change={change} />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

function BalanceChange({ effect }: { effect: LedgerEffect }): ReactElement {
  const { currency, describeBalance } = useMoney();
  const before = formatBalance(effect.balanceBeforeMinor, currency);
  const after = formatBalance(effect.balanceAfterMinor, currency);
  const isChanged = before !== after;
  const caption = isChanged ? 'Balance after saving' : 'The balance stays the same';
  return (
    <View
      accessible
      accessibilityLabel={`${caption}: ${after}${isChanged ? `. Now: ${before}` : ''}`}
    >
      <Text variant="caption">{caption}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {isChanged && <Text color="muted">{before}</Text>}
        {isChanged && <Icon name="arrow-forward" size={16} color="muted" />}
        <Text variant="figure" color={describeBalance(effect.balanceAfterMinor).tone}>
          {after}
        </Text>
      </View>
    </View>
  );
}

function TeacherChangeRow({ change }: { change: LedgerTeacherChange }): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  const { teacher, month, collectedChangeMinor, salaryChangeMinor } = change;
  const hasSalaryChange = salaryChangeMinor !== 0;
  return (
    <ListRow
      leading={<Avatar name={teacher.name} />}
      title={teacher.name}
      subtitle={joinDetails(
        formatMonthName(month, today),
        `${formatMoney(collectedChangeMinor, { showPlusSign: true })} collected`,
      )}
      value={hasSalaryChange ? formatMoney(salaryChangeMinor, { showPlusSign: true }) : undefined}
      valueColor={salaryChangeMinor < 0 ? 'danger' : 'success'}
      valueCaption={hasSalaryChange ? 'salary' : 'same salary'}
    />
  );
}
