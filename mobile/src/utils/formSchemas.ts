import { z } from 'zod';

import { parseAmount, type Currency } from './money';
import { parsePercent } from './percent';

/** Parses the text of an amount field into minor units. */
export function createAmountSchema(
  currency: Currency,
  { allowZero = false }: { allowZero?: boolean } = {},
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const amountMinor = parseAmount(text, currency);
    if (amountMinor === undefined) {
      const example = currency.minorUnitDigits === 0 ? '1200' : '90 or 90.5';
      context.addIssue(text.trim() ? `Enter an amount such as ${example}` : 'Enter an amount');
      return z.NEVER;
    }
    if (amountMinor === 0 && !allowZero) context.addIssue('Enter an amount above zero');
    return amountMinor;
  });
}

/** Parses the text of a percent field into basis points. */
export const percentSchema: z.ZodType<number, string> = z.string().transform((text, context) => {
  const basisPoints = parsePercent(text);
  if (basisPoints === undefined) {
    context.addIssue('Enter a percentage from 0 to 100, with up to two decimals');
    return z.NEVER;
  }
  return basisPoints;
});

export function createRequiredTextSchema(message: string): z.ZodString {
  return z.string().trim().min(1, message);
}

/** Trims the text, and turns blank text into an absent value. */
export const optionalTextSchema: z.ZodType<string | undefined, string> = z
  .string()
  .transform((text) => text.trim() || undefined);
