import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { PaymentDetail } from '@/api/schema';
import { ActionSheet, IconButton, type SheetAction, useDisclosure } from '@/components/ui';

import { serializeSplit } from './splitDraft';
import { VoidCashRecordDialog } from './VoidCashRecordDialog';

/** The header button of a receipt, with the corrections behind it. */
export function PaymentCorrectionMenu({ payment }: { payment: PaymentDetail }): ReactElement {
  const menu = useDisclosure();
  const voidDialog = useDisclosure();
  const [reentersPayment, setReentersPayment] = useState(false);

  const openVoidDialog = (shouldReenter: boolean): void => {
    setReentersPayment(shouldReenter);
    voidDialog.open();
  };
  const openReentryForm = (): void =>
    router.replace({
      pathname: '/admin/payments/new',
      params: {
        voidedPaymentId: payment.id,
        ...(payment.manual && { manualSplit: serializeSplit(payment.splits) }),
      },
    });
  // Without credit, a refund starts from the newest charge that the payment settled.
  const chargeId = payment.creditMinor > 0 ? undefined : payment.allocations.at(-1)?.chargeId;

  const actions: (SheetAction | false)[] = [
    {
      label: 'Refund',
      description: 'Give money back to the student',
      icon: 'arrow-undo-outline',
      onPress: () =>
        router.push({
          pathname: '/admin/refunds/new',
          params: { studentId: payment.student.id, ...(chargeId && { chargeId }) },
        }),
    },
    payment.refundedMinor === 0 && {
      label: 'Edit split',
      description: 'Credit the teachers differently',
      icon: 'pie-chart-outline',
      onPress: () => router.push(`/admin/payments/${payment.id}/split`),
    },
    payment.receiptNumber !== undefined && {
      label: 'Void and re-enter',
      description: 'Fix the amount, student, method or date',
      icon: 'create-outline',
      onPress: () => openVoidDialog(true),
    },
    {
      label: 'Void',
      description: 'This payment never happened',
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => openVoidDialog(false),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Correct payment" onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="Correct this payment"
        actions={actions.filter((action) => action !== false)}
      />
      <VoidCashRecordDialog
        kind="payment"
        recordId={payment.id}
        isOpen={voidDialog.isOpen}
        onClose={voidDialog.close}
        confirmLabel={reentersPayment ? 'Void and re-enter' : 'Void payment'}
        onVoided={reentersPayment ? openReentryForm : undefined}
      />
    </>
  );
}
