import type { PaymentMethod } from '@/api/schema';

export const paymentMethodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
};

export const paymentMethodIcons = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
} as const satisfies Record<PaymentMethod, string>;

export const paymentMethodOptions: { value: PaymentMethod; label: string }[] = (
  ['cash', 'card', 'transfer'] as const
).map((value) => ({ value, label: paymentMethodLabels[value] }));
