import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PaymentDetail } from '@/api/schema';
import {
  Button,
  navigateBack,
  QueryView,
  Screen,
  SkeletonCard,
  SkeletonList,
  useToast,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCourse } from '@/hooks/useCourse';
import { usePayment } from '@/hooks/usePayments';
import { buildReceiptHtml } from '@/services/receiptHtml';

import { PaymentCorrectionMenu } from './PaymentCorrectionMenu';
import { ReceiptContent } from './ReceiptContent';
import { createReceiptDocument, getReceiptTitle } from './receiptDocument';

interface ReceiptScreenProps {
  paymentId: string;
  /** The screen is the result of Take payment. */
  isJustSaved: boolean;
}

export function ReceiptScreen({ paymentId, isJustSaved }: ReceiptScreenProps): ReactElement {
  const query = usePayment(paymentId);
  const payment = query.data;
  return (
    <Screen
      title={payment ? getReceiptTitle(payment) : 'Receipt'}
      actions={payment && !payment.void && <PaymentCorrectionMenu payment={payment} />}
      onRefresh={query.refetch}
      footer={
        payment?.receiptNumber !== undefined && (
          <ReceiptButtons payment={payment} hasDoneButton={isJustSaved} />
        )
      }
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
        {(loadedPayment) => <ReceiptContent payment={loadedPayment} isJustSaved={isJustSaved} />}
      </QueryView>
    </Screen>
  );
}

interface ReceiptButtonsProps {
  payment: PaymentDetail;
  hasDoneButton: boolean;
}

function ReceiptButtons({ payment, hasDoneButton }: ReceiptButtonsProps): ReactElement {
  const course = useCourse();
  const { printing } = useServices();
  const toast = useToast();
  const sharing = useMutation({
    meta: { readOnly: true },
    mutationFn: () =>
      printing.shareHtmlAsPdf({
        fileName: `receipt-${payment.receiptNumber}.pdf`,
        html: buildReceiptHtml(createReceiptDocument(payment, course)),
      }),
    onError: () => toast.showError("Couldn't create the PDF. Please try again."),
  });
  return (
    <View className="flex-row gap-3">
      <Button
        label="Share receipt"
        icon="share-outline"
        variant={hasDoneButton ? 'secondary' : 'primary'}
        className="grow"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      {hasDoneButton && <Button label="Done" className="grow" onPress={navigateBack} />}
    </View>
  );
}
