import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CashVoid, NamedReference } from '@/api/schema';
import {
  Avatar,
  Banner,
  Icon,
  type IconName,
  ListRow,
  Text,
  TintedView,
  type Tone,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatBalance } from '@/utils/balance';
import { formatDate } from '@/utils/dates';

interface CashRecordSummaryProps {
  icon: IconName;
  tone: Tone;
  caption: string;
  amountMinor: number;
  cashVoid: CashVoid | undefined;
}

/** The head of a payment's or refund's screen. */
export function CashRecordSummary({
  icon,
  tone,
  caption,
  amountMinor,
  cashVoid,
}: CashRecordSummaryProps): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  const iconTone = cashVoid ? 'neutral' : tone;
  return (
    <>
      <View className="items-center pb-1">
        <TintedView
          tone={iconTone}
          className="mb-2.5 h-16 w-16 items-center justify-center rounded-full"
        >
          <Icon name={cashVoid ? 'ban-outline' : icon} size={30} color={iconTone} />
        </TintedView>
        <Text variant="display" color={cashVoid ? 'muted' : 'text'} isStruck={Boolean(cashVoid)}>
          {formatMoney(amountMinor, { keepZeroFraction: true })}
        </Text>
        <Text color="muted" align="center">
          {caption}
        </Text>
      </View>
      {cashVoid && (
        <Banner
          tone="warning"
          title={`Voided on ${formatDate(cashVoid.date, today)}`}
          message={cashVoid.reason}
        />
      )}
    </>
  );
}

interface StudentBalanceRowProps {
  student: NamedReference;
  balanceMinor: number;
}

export function StudentBalanceRow({ student, balanceMinor }: StudentBalanceRowProps): ReactElement {
  const { currency } = useMoney();
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={`${formatBalance(balanceMinor, currency)} now`}
      hasChevron
      onPress={() => router.push(`/admin/students/${student.id}`)}
    />
  );
}
