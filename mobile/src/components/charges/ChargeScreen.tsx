import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LedgerCharge } from '@/api/schema';
import { StatementRow } from '@/components/statement/StatementRow';
import {
  Badge,
  Button,
  Card,
  DetailRow,
  ListCard,
  ProgressBar,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useCharge } from '@/hooks/useCharges';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useStatement } from '@/hooks/useStudents';
import { formatMonth } from '@/utils/dates';
import { formatPercent } from '@/utils/percent';
import { describeCharge, describeProration } from '@/utils/statement';

import { ChargeActions } from './ChargeActions';

export function ChargeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCharge(id);
  const today = useToday();
  const charge = query.data;
  return (
    <Screen
      title={charge ? describeCharge(charge, today) : 'Charge'}
      onRefresh={query.refetch}
      footer={
        charge &&
        charge.unpaidMinor > 0 && (
          <Button
            label="Take payment"
            onPress={() => router.push(`/admin/payments/new?studentId=${charge.studentId}`)}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={150} />
            <SkeletonList rowCount={4} />
          </>
        }
      >
        {(loaded) => <ChargeDetails charge={loaded} />}
      </QueryView>
    </Screen>
  );
}

function ChargeBadge({ charge }: { charge: LedgerCharge }): ReactElement {
  if (charge.state === 'frozen') return <Badge label="Frozen" tone="info" icon="snow" />;
  if (charge.state === 'cancelled') return <Badge label="Cancelled" />;
  if (charge.carriedFromFrozen) return <Badge label="Carried" tone="info" icon="snow" />;
  if (charge.amountMinor === 0) return <Badge label="No charge" />;
  if (charge.unpaidMinor === 0) return <Badge label="Paid" tone="success" icon="checkmark" />;
  return charge.paidMinor > 0 ? (
    <Badge label="Part paid" tone="warning" />
  ) : (
    <Badge label="Unpaid" tone="danger" />
  );
}

function ChargeDetails({ charge }: { charge: LedgerCharge }): ReactElement {
  const { formatMoney } = useMoney();
  const statement = useStatement(charge.studentId).data;
  const history = statement?.entries.filter(({ recordId }) => recordId === charge.id) ?? [];
  const { feeMinor, discountBasisPoints, proration, isOverridden } = charge.breakdown;
  const progress = `Paid ${formatMoney(charge.paidMinor)} · ${formatMoney(charge.unpaidMinor)} left`;

  return (
    <>
      <Card variant="outlined">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="caption">{statement?.student.name ?? 'Amount'}</Text>
            <Text variant="display">{formatMoney(charge.amountMinor)}</Text>
          </View>
          <ChargeBadge charge={charge} />
        </View>
        {charge.amountMinor > 0 && (
          <>
            <ProgressBar fraction={charge.paidMinor / charge.amountMinor} label={progress} />
            <Text variant="caption">{progress}</Text>
          </>
        )}
      </Card>
      <ListCard>
        <DetailRow label="Month" value={formatMonth(charge.month)} />
        <DetailRow label="Credited to" value={charge.group?.name ?? 'The course'} />
        {charge.kind === 'monthly' && (
          <DetailRow label="Monthly fee" value={formatMoney(feeMinor)} />
        )}
        {discountBasisPoints > 0 && (
          <DetailRow label="Discount" value={formatPercent(discountBasisPoints)} />
        )}
        {proration && <DetailRow label="Part of the month" value={describeProration(proration)} />}
        {isOverridden && charge.state === 'active' && (
          <DetailRow label="Agreed amount" value={formatMoney(charge.amountMinor)} />
        )}
      </ListCard>
      <ChargeActions charge={charge} />
      {history.length > 1 && (
        <>
          <SectionHeader title="History" />
          <ListCard>
            {history.map((entry) => (
              <StatementRow key={entry.id} entry={entry} showsGroup={false} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
