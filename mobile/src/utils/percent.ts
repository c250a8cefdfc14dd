import { formatDecimalInput, parseDecimal } from './decimal';

/** 100%, in basis points. */
export const FULL_BASIS_POINTS = 10_000;

export function formatPercentInput(basisPoints: number): string {
  return formatDecimalInput(basisPoints, 2);
}

export function formatPercent(basisPoints: number): string {
  return `${formatPercentInput(basisPoints)}%`;
}

export function formatRoundedPercent(basisPoints: number): string {
  return `${Math.round(basisPoints / 100)}%`;
}

/** Parses a typed percentage into basis points. Returns undefined unless it is from 0 to 100. */
export function parsePercent(text: string): number | undefined {
  const basisPoints = parseDecimal(text.replace('%', ''), 2);
  return basisPoints !== undefined && basisPoints <= FULL_BASIS_POINTS ? basisPoints : undefined;
}
