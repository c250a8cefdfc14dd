/** Digits in groups of three, or of two and a final three as in India, with one separator. */
const groupedIntegerPattern = /^[1-9]\d*([., ])(?:\d{2,3}\1)*\d{3}$/;

/** Returns the index of the decimal separator in `text`, or -1 when every separator is grouping. */
function findDecimalSeparator(text: string, fractionDigits: number): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1) return -1;
  const integerText = text.slice(0, index);
  if (integerText.includes(text.charAt(index))) return -1;
  const isOnlySeparator = /^\d+$/.test(integerText);
  const precedesThreeDigits = text.length - index - 1 === 3;
  return isOnlySeparator && precedesThreeDigits && fractionDigits !== 3 ? -1 : index;
}

/**
 * Parses a typed non-negative number into an integer scaled by 10^`fractionDigits`, without
 * floating-point arithmetic. It accepts a decimal comma or point and grouping separators. A single
 * separator before exactly three digits is grouping, unless `fractionDigits` is 3.
 *
 * Returns undefined when `text` is not such a number or is more precise than `fractionDigits`.
 */
export function parseDecimal(text: string, fractionDigits: number): number | undefined {
  const normalizedText = text.trim().replace(/[\s'’]+/g, ' ');
  if (!/\d/.test(normalizedText)) return undefined;

  const separatorIndex = findDecimalSeparator(normalizedText, fractionDigits);
  const hasFraction = separatorIndex !== -1;
  const integerText = hasFraction ? normalizedText.slice(0, separatorIndex) : normalizedText;
  const fractionText = hasFraction ? normalizedText.slice(separatorIndex + 1) : '';
  if (!/^\d*$/.test(integerText) && !groupedIntegerPattern.test(integerText)) return undefined;
  if (!/^\d*$/.test(fractionText)) return undefined;

  const significantFraction = fractionText.replace(/0+$/, '');
  if (significantFraction.length > fractionDigits) return undefined;
  const scaledValue = Number(
    integerText.replace(/\D/g, '') + significantFraction.padEnd(fractionDigits, '0'),
  );
  return Number.isSafeInteger(scaledValue) ? scaledValue : undefined;
}

/** Formats an integer scaled by 10^`fractionDigits` without grouping or trailing zeros. */
export function formatDecimalInput(scaledValue: number, fractionDigits: number): string {
  const digits = String(Math.abs(scaledValue)).padStart(fractionDigits + 1, '0');
  const integerText = digits.slice(0, digits.length - fractionDigits);
  const fractionText = digits.slice(integerText.length).replace(/0+$/, '');
  return `${scaledValue < 0 ? '-' : ''}${integerText}${fractionText ? `.${fractionText}` : ''}`;
}
