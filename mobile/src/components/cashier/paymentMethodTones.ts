import type { PaymentMethod } from '@/api/schema';
import type { Tone } from '@/components/ui';

export const paymentMethodTones: Record<PaymentMethod, Tone> = {
  cash: 'success',
  card: 'accent',
  transfer: 'info',
};
