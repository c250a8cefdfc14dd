import { z } from 'zod';

import type { NamedReference, SplitLineInput } from '@/api/schema';
import { type Currency, formatAmountInput, parseAmount } from '@/utils/money';

export const COURSE_LINE_NAME = 'The course';

/** A line of a split as the server sends it. Without `teacher` it is for the course itself. */
export interface SplitLine {
  teacher?: NamedReference;
  amountMinor: number;
}

/** A line of a split as it is being typed. */
export interface SplitDraftLine {
  teacher?: NamedReference;
  amountText: string;
}

export function createSplitDraft(lines: SplitLine[], currency: Currency): SplitDraftLine[] {
  return lines.map(({ teacher, amountMinor }) => ({
    teacher,
    amountText: formatAmountInput(amountMinor, currency),
  }));
}

/** A blank line is zero. Returns undefined when the text is not an amount. */
export function parseLineAmount(line: SplitDraftLine, currency: Currency): number | undefined {
  return line.amountText.trim() === '' ? 0 : parseAmount(line.amountText, currency);
}

/** Returns what the lines leave of `totalMinor`, which is negative when they exceed it. */
export function getUnassignedMinor(
  draft: SplitDraftLine[],
  totalMinor: number,
  currency: Currency,
): number {
  return draft.reduce((rest, line) => rest - (parseLineAmount(line, currency) ?? 0), totalMinor);
}

/** Returns undefined unless every line is an amount and the lines add up to `totalMinor`. */
export function toSplitInput(
  draft: SplitDraftLine[],
  totalMinor: number,
  currency: Currency,
): SplitLineInput[] | undefined {
  const lines: SplitLineInput[] = [];
  for (const line of draft) {
    const amountMinor = parseLineAmount(line, currency);
    if (amountMinor === undefined) return undefined;
    if (amountMinor > 0) lines.push({ membershipId: line.teacher?.id, amountMinor });
  }
  return getUnassignedMinor(draft, totalMinor, currency) === 0 ? lines : undefined;
}

const splitLinesSchema = z.array(
  z.object({
    teacher: z.object({ id: z.string(), name: z.string() }).optional(),
    amountMinor: z.int().nonnegative(),
  }),
);

/** Encodes a split as a route parameter. The server keeps no split for a voided payment. */
export function serializeSplit(lines: SplitLine[]): string {
  return JSON.stringify(lines.map(({ teacher, amountMinor }) => ({ teacher, amountMinor })));
}

/** Returns undefined unless `json` is a result of `serializeSplit`. */
export function parseSplit(json = ''): SplitLine[] | undefined {
  try {
    return splitLinesSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
