import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PaymentDetail } from '@/api/schema';
import { DetailRow, IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatDate, formatMonth } from '@/utils/dates';
import { paymentMethodIcons, paymentMethodLabels } from '@/utils/paymentMethods';
import { joinDetails } from '@/utils/text';

import { CashRecordSummary, StudentBalanceRow } from './CashRecordSummary';
import { SavedSplitCard } from './SavedSplitCard';

interface ReceiptContentProps {
  payment: PaymentDetail;
  isJustSaved: boolean;
}

export function ReceiptContent({ payment, isJustSaved }: ReceiptContentProps): ReactElement {
  const isOpeningCredit = payment.receiptNumber === undefined;
  const hasRefund = payment.refundedMinor > 0;
  const methodLabel = paymentMethodLabels[payment.method];
  const caption = isOpeningCredit ? 'Imported balance' : `${methodLabel} payment`;
  const splitOrigin = payment.manual ? 'Edited by hand' : 'By the teachers’ shares';
  const editAction = {
    label: 'Edit',
    onPress: () => router.push(`/admin/payments/${payment.id}/split`),
  };
  return (
    <>
      <CashRecordSummary
        icon={isJustSaved ? 'checkmark' : paymentMethodIcons[payment.method]}
        tone="success"
        caption={isJustSaved && !payment.void ? `${caption} saved` : caption}
        amountMinor={payment.amountMinor}
        cashVoid={payment.void}
      />
      <ListCard>
        <StudentBalanceRow student={payment.student} balanceMinor={payment.studentBalanceMinor} />
        <DetailRow label="Date" value={formatDate(payment.paidOn)} />
        <DetailRow
          label={isOpeningCredit ? 'Imported by' : 'Received by'}
          value={payment.receivedBy.name}
        />
        {payment.note !== '' && <DetailRow label="Note" value={payment.note} />}
      </ListCard>
      <PaymentUses payment={payment} />
      <SavedSplitCard
        lines={payment.splits}
        subtitle={joinDetails(
          isOpeningCredit ? 'Stays with the course' : splitOrigin,
          hasRefund && 'after refunds',
        )}
        action={hasRefund || isOpeningCredit ? undefined : editAction}
      />
    </>
  );
}

/** Where the payment's money is now: on charges, in credit, or refunded. */
function PaymentUses({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const money = useMoney();
  const today = useToday();
  const { allocations, creditMinor, refunds } = payment;
  if (allocations.length === 0 && creditMinor === 0 && refunds.length === 0) return null;
  const formatAmount = (amountMinor: number): string =>
    money.formatMoney(amountMinor, { keepZeroFraction: true });
  return (
    <>
      <SectionHeader title="Paid for" />
      <ListCard>
        {allocations.map((allocation) => (
          <ListRow
            key={allocation.chargeId}
            leading={<IconTile icon="receipt-outline" tone="accent" />}
            title={formatMonth(allocation.month)}
            subtitle={allocation.title}
            value={formatAmount(allocation.amountMinor)}
            onPress={() => router.push(`/admin/charges/${allocation.chargeId}`)}
          />
        ))}
        {creditMinor > 0 && (
          <ListRow
            leading={<IconTile icon="wallet-outline" tone="success" />}
            title="Kept as credit"
            subtitle="Goes to the next charge"
            value={formatAmount(creditMinor)}
          />
        )}
        {refunds.map((refund) => (
          <ListRow
            key={refund.id}
            leading={<IconTile icon="arrow-undo-outline" tone="warning" />}
            title="Refunded"
            subtitle={joinDetails(
              formatDate(refund.refundedOn, today),
              refund.isVoided && 'Voided',
            )}
            value={formatAmount(refund.amountMinor)}
            isStruck={refund.isVoided}
            onPress={() => router.push(`/admin/refunds/${refund.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
