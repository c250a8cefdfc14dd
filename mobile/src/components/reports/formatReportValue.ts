import type { ReportValue } from '@/api/schema';
import { formatMoney, type Currency } from '@/utils/money';
import { formatRoundedPercent } from '@/utils/percent';
import { formatScore } from '@/utils/score';

export function formatReportValue({ kind, number }: ReportValue, currency: Currency): string {
  switch (kind) {
    case 'amount':
      return formatMoney(number, currency, { keepZeroFraction: true });
    case 'percent':
      return formatRoundedPercent(number);
    case 'score':
      return formatScore(number);
    case 'count':
      return number.toLocaleString();
    case 'empty':
      return '–';
  }
}
