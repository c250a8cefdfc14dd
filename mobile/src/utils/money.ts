import type { Tone } from '@/theme/tokens';
import { formatDecimalInput, parseDecimal } from './decimal';

export interface Currency {
  code: string;
  symbol: string;
  minorUnitDigits: number;
}

interface MoneyFormatOptions {
  /** Writes "$90.00" instead of "$90", as receipts and reports must. */
  keepZeroFraction?: boolean;
  showPlusSign?: boolean;
  /** Defaults to the device's locale. */
  locale?: string;
}

export interface BalanceDescription {
  amount: string;
  word: 'owes' | 'credit' | 'settled';
  tone: Tone;
}

/** Constructing an Intl.NumberFormat is slow on Hermes, and a list formats hundreds of amounts. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(code: string, fractionDigits: number, locale?: string): Intl.NumberFormat {
  const cacheKey = `${code}/${fractionDigits}/${locale ?? ''}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: code,
      currencyDisplay: 'code',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

/** Most locales lack the symbols of foreign currencies, so the course's own symbol is used. */
function replaceCodeWithSymbol(text: string, { code, symbol }: Currency): string {
  const attachesToDigits = text.startsWith(code) && !/[A-Za-z.]$/.test(symbol);
  return attachesToDigits
    ? symbol + text.slice(code.length).trimStart()
    : text.replace(code, () => symbol);
}

export function formatMoney(
  amountMinor: number,
  currency: Currency,
  { keepZeroFraction = false, showPlusSign = false, locale }: MoneyFormatOptions = {},
): string {
  const scale = 10 ** currency.minorUnitDigits;
  const hasFraction = keepZeroFraction || amountMinor % scale !== 0;
  const fractionDigits = hasFraction ? currency.minorUnitDigits : 0;
  // A double holds 15 significant digits, so the quotient prints exactly for amounts below 10^15.
  const text = getNumberFormat(currency.code, fractionDigits, locale).format(
    Math.abs(amountMinor) / scale,
  );
  const plusSign = showPlusSign && amountMinor > 0 ? '+' : '';
  return (amountMinor < 0 ? '−' : plusSign) + replaceCodeWithSymbol(text, currency);
}

/** Formats an amount as the editable text of an amount field: "90" or "90.50". */
export function formatAmountInput(amountMinor: number, currency: Currency): string {
  const text = formatDecimalInput(amountMinor, currency.minorUnitDigits);
  const pointIndex = text.indexOf('.');
  return pointIndex === -1 ? text : text.padEnd(pointIndex + 1 + currency.minorUnitDigits, '0');
}

/** Parses a typed amount into minor units. Returns undefined when `text` is not an amount. */
export function parseAmount(text: string, currency: Currency): number | undefined {
  return parseDecimal(text.replace(currency.symbol, ''), currency.minorUnitDigits);
}

/** Describes a balance in words, where a positive `balanceMinor` is debt. */
export function describeBalance(balanceMinor: number, currency: Currency): BalanceDescription {
  const amount = formatMoney(Math.abs(balanceMinor), currency);
  if (balanceMinor > 0) return { amount, word: 'owes', tone: 'danger' };
  return { amount, word: balanceMinor < 0 ? 'credit' : 'settled', tone: 'success' };
}
