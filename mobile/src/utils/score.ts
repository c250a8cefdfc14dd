import { formatDecimalInput, parseDecimal } from './decimal';

export const HUNDREDTHS_PER_POINT = 100;

/** Formats an exam score or an average without trailing zeros: 3450 is "34.5". */
export function formatScore(scoreHundredths: number): string {
  return formatDecimalInput(scoreHundredths, 2);
}

/** Parses a typed score into hundredths. Returns undefined unless it has at most two decimals. */
export function parseScore(text: string): number | undefined {
  return parseDecimal(text, 2);
}
