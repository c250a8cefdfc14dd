import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PortalStatement } from '@/api/schema';
import { StatementRow } from '@/components/statement/StatementRow';
import {
  Card,
  Divider,
  EmptyState,
  IconButton,
  ListScreen,
  SkeletonCard,
  SkeletonList,
  StatRow,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDocumentShare } from '@/components/documents/useDocumentShare';
import { useMoney } from '@/hooks/useMoney';
import { usePortalStatement } from '@/hooks/usePortal';
import { hasSeveralGroups } from '@/utils/statement';

import type { PortalTabProps } from './PortalTab';
import { summarizeBalance } from './portalText';

export function PortalBalanceScreen({ student, childSwitcher }: PortalTabProps): ReactElement {
  const query = usePortalStatement(student.id);
  const { shareDocument, isSharing } = useDocumentShare();
  const statement = query.data;
  const showsGroup = hasSeveralGroups(statement?.entries ?? []);
  const hasEntries = statement !== undefined && statement.entries.length > 0;

  return (
    <ListScreen
      variant="tab"
      title="Balance"
      actions={
        hasEntries && (
          <IconButton
            icon="share-outline"
            label="Share statement"
            disabled={isSharing}
            onPress={() => shareDocument({ kind: 'portalStatement', studentId: student.id })}
          />
        )
      }
      toolbar={childSwitcher}
      query={query}
      skeleton={
        <>
          <SkeletonCard height={170} />
          <SkeletonList />
        </>
      }
      header={hasEntries && <BalanceCard statement={statement} />}
      items={statement?.entries}
      keyExtractor={(entry) => entry.id}
      getSectionTitle={() => 'Statement'}
      renderItem={(entry) => (
        <StatementRow
          entry={entry}
          showsGroup={showsGroup}
          onPress={
            entry.kind === 'payment'
              ? () => router.push(`/portal/receipts/${entry.recordId}`)
              : undefined
          }
        />
      )}
      empty={
        <EmptyState
          icon="wallet"
          title="Nothing to pay yet"
          message="Fees, payments and receipts appear here."
        />
      }
    />
  );
}

function BalanceCard({ statement }: { statement: PortalStatement }): ReactElement {
  const { currency, formatMoney } = useMoney();
  const { label, value, color, caption } = summarizeBalance(statement, currency, useToday());
  return (
    <Card variant="outlined">
      <View>
        <Text variant="caption">{label}</Text>
        <Text variant="display" color={color}>
          {value}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <Divider />
      <StatRow
        items={[
          { label: 'Charged', value: formatMoney(statement.chargedMinor) },
          { label: 'Paid', value: formatMoney(statement.paidMinor), color: 'success' },
          ...(statement.refundedMinor > 0
            ? [{ label: 'Refunded', value: formatMoney(statement.refundedMinor) }]
            : []),
        ]}
      />
    </Card>
  );
}
