import { useMemo } from 'react';

import type { Currency } from '@/api/schema';
import {
  type BalanceDescription,
  describeBalance,
  formatAmountInput,
  formatMoney,
  parseAmount,
} from '@/utils/money';

import { useCourse } from './useCourse';

export interface MoneyFormatter {
  currency: Currency;
  formatMoney: (amountMinor: number, options?: Parameters<typeof formatMoney>[2]) => string;
  formatAmountInput: (amountMinor: number) => string;
  parseAmount: (text: string) => number | undefined;
  describeBalance: (balanceMinor: number) => BalanceDescription;
}

/** Returns the functions of utils/money, bound to the course's currency. */
export function useMoney(): MoneyFormatter {
  const { currency } = useCourse();
  return useMemo(
    () => ({
      currency,
      formatMoney: (amountMinor, options) => formatMoney(amountMinor, currency, options),
      formatAmountInput: (amountMinor) => formatAmountInput(amountMinor, currency),
      parseAmount: (text) => parseAmount(text, currency),
      describeBalance: (balanceMinor) => describeBalance(balanceMinor, currency),
    }),
    [currency],
  );
}
