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
} from '@/components/ui';
import { usePayment } from '@/hooks/usePayments';

import { PaymentCorrectionMenu } from './PaymentCorrectionMenu';
import { ReceiptContent } from './ReceiptContent';
import { getReceiptTitle } from './receiptDocument';
import { ShareReceiptButton } from './ShareReceiptButton';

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
  return (
    <View className="flex-row gap-3">
      <ShareReceiptButton payment={payment} variant={hasDoneButton ? 'secondary' : 'primary'} />
      {hasDoneButton && <Button label="Done" className="grow" onPress={navigateBack} />}
    </View>
  );
}
