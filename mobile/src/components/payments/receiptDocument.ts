import type { Course, PaymentDetail, PortalReceipt } from '@/api/schema';
import type { ReceiptDocument } from '@/services/receiptHtml';
import { formatDate, formatMonth } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { paymentMethodLabels } from '@/utils/paymentMethods';
import { joinDetails } from '@/utils/text';

export type PrintablePayment = PaymentDetail | PortalReceipt;

export function getReceiptTitle({ receiptNumber }: { receiptNumber?: number }): string {
  return receiptNumber === undefined ? 'Opening credit' : `Receipt ${receiptNumber}`;
}

/** The receipt for the payer. It leaves out the split and whatever staff wrote. */
export function createReceiptDocument(
  payment: PrintablePayment,
  course: Pick<Course, 'name' | 'currency'>,
): ReceiptDocument {
  const formatAmount = (amountMinor: number): string =>
    formatMoney(amountMinor, course.currency, { keepZeroFraction: true });
  const lines = [
    ...payment.allocations.map(({ month, title, amountMinor }) => ({
      label: joinDetails(formatMonth(month), title),
      amountMinor,
    })),
    { label: 'Kept as credit', amountMinor: payment.creditMinor },
    { label: 'Refunded', amountMinor: payment.refundedMinor },
  ];
  return {
    courseName: course.name,
    title: getReceiptTitle(payment),
    amount: formatAmount(payment.amountMinor),
    stamp: payment.void && 'Void',
    details: [
      { label: 'Student', value: payment.student.name },
      { label: 'Date', value: formatDate(payment.paidOn) },
      { label: 'Method', value: paymentMethodLabels[payment.method] },
      { label: 'Received by', value: payment.receivedBy.name },
    ],
    linesTitle: 'Paid for',
    lines: lines
      .filter((line) => line.amountMinor > 0)
      .map(({ label, amountMinor }) => ({ label, value: formatAmount(amountMinor) })),
    footer: payment.void
      ? `Voided on ${formatDate(payment.void.date)}. This is not proof of payment.`
      : 'Thank you for your payment.',
  };
}
