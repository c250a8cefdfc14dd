import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCourse } from '@/hooks/useCourse';
import { buildReceiptHtml } from '@/services/receiptHtml';

import { createReceiptDocument, type PrintablePayment } from './receiptDocument';

interface ShareReceiptButtonProps {
  payment: PrintablePayment;
  variant?: 'primary' | 'secondary';
}

export function ShareReceiptButton({ payment, variant }: ShareReceiptButtonProps): ReactElement {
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
    <Button
      label="Share receipt"
      icon="share-outline"
      variant={variant}
      className="grow"
      isLoading={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
