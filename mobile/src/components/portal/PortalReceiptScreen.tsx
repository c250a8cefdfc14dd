import type { ReactElement } from 'react';

import type { PortalReceipt } from '@/api/schema';
import { CashRecordSummary } from '@/components/payments/CashRecordSummary';
import { createReceiptDocument, getReceiptTitle } from '@/components/payments/receiptDocument';
import { ShareReceiptButton } from '@/components/payments/ShareReceiptButton';
import {
  DetailRow,
  ListCard,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
} from '@/components/ui';
import { useCourse } from '@/hooks/useCourse';
import { usePortalReceipt } from '@/hooks/usePortal';
import { paymentMethodIcons } from '@/utils/paymentMethods';

export function PortalReceiptScreen({ paymentId }: { paymentId: string }): ReactElement {
  const query = usePortalReceipt(paymentId);
  return (
    <Screen
      title={query.data ? getReceiptTitle(query.data) : 'Receipt'}
      onRefresh={query.refetch}
      footer={query.data && <ShareReceiptButton payment={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={140} />
            <SkeletonList rowCount={4} />
          </>
        }
      >
        {(receipt) => <ReceiptCards receipt={receipt} />}
      </QueryView>
    </Screen>
  );
}

/** Shows the same rows as the printed receipt. */
function ReceiptCards({ receipt }: { receipt: PortalReceipt }): ReactElement {
  const course = useCourse();
  const { details, linesTitle, lines } = createReceiptDocument(receipt, course);
  return (
    <>
      <CashRecordSummary
        icon={paymentMethodIcons[receipt.method]}
        tone="success"
        caption={`Paid to ${course.name}`}
        amountMinor={receipt.amountMinor}
        cashVoid={receipt.void && { ...receipt.void, reason: 'This is not proof of payment.' }}
      />
      <ListCard>
        {details.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
      {lines.length > 0 && (
        <>
          <SectionHeader title={linesTitle} />
          <ListCard>
            {lines.map((row, index) => (
              <DetailRow key={index} {...row} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
