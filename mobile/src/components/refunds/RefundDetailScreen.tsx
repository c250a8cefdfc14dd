import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { RefundDetail } from '@/api/schema';
import { CashRecordSummary, StudentBalanceRow } from '@/components/payments/CashRecordSummary';
import { getReceiptTitle } from '@/components/payments/receiptDocument';
import { SavedSplitCard } from '@/components/payments/SavedSplitCard';
import { VoidCashRecordDialog } from '@/components/payments/VoidCashRecordDialog';
import {
  Button,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  useDisclosure,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { useRefund } from '@/hooks/useRefunds';
import { formatDate } from '@/utils/dates';
import { paymentMethodLabels } from '@/utils/paymentMethods';

export function RefundDetailScreen({ refundId }: { refundId: string }): ReactElement {
  const query = useRefund(refundId);
  const voidDialog = useDisclosure();
  return (
    <Screen title="Refund" onRefresh={query.refetch}>
      <QueryView query={query}>{(refund) => <RefundContent refund={refund} />}</QueryView>
      {query.data && !query.data.void && (
        <Button label="Void" icon="ban-outline" variant="danger" onPress={voidDialog.open} />
      )}
      <VoidCashRecordDialog
        kind="refund"
        recordId={refundId}
        isOpen={voidDialog.isOpen}
        onClose={voidDialog.close}
        confirmLabel="Void refund"
      />
    </Screen>
  );
}

function RefundContent({ refund }: { refund: RefundDetail }): ReactElement {
  const { formatMoney } = useMoney();
  const today = useToday();
  return (
    <>
      <CashRecordSummary
        icon="arrow-undo-outline"
        tone="warning"
        caption={`${paymentMethodLabels[refund.method]} refund`}
        amountMinor={refund.amountMinor}
        cashVoid={refund.void}
      />
      <ListCard>
        <StudentBalanceRow student={refund.student} balanceMinor={refund.studentBalanceMinor} />
        <DetailRow label="Date" value={formatDate(refund.refundedOn)} />
        <DetailRow label="Handed over by" value={refund.handedOverBy.name} />
        {refund.note !== '' && <DetailRow label="Note" value={refund.note} />}
      </ListCard>
      <SectionHeader title="Returned from" />
      <ListCard>
        {refund.sources.map((source) => (
          <ListRow
            key={source.paymentId}
            leading={<IconTile icon="cash-outline" tone="success" />}
            title={getReceiptTitle(source)}
            subtitle={formatDate(source.paidOn, today)}
            value={formatMoney(source.amountMinor, { keepZeroFraction: true })}
            onPress={() => router.push(`/admin/payments/${source.paymentId}`)}
          />
        ))}
      </ListCard>
      <SavedSplitCard lines={refund.splits} subtitle="Taken back on the day of the refund" />
    </>
  );
}
