import * as Linking from 'expo-linking';

import type { AccessCodeSummary, IssuedAccessCode, NamedReference } from '@/api/schema';
import { accessCodeKindLabels, formatAccessCode } from '@/utils/accessCode';
import { formatShortDate, getRelativeDayName } from '@/utils/dates';
import { formatList } from '@/utils/text';

export function formatStudentNames({ students }: { students: NamedReference[] }): string {
  return formatList(students.map((student) => student.name));
}

/** "Used today", "Not used yet" or "Revoked 8 Jan". */
export function describeCodeUse(
  { revokedOn, lastUsedOn }: AccessCodeSummary,
  today: string,
): string {
  const date = revokedOn ?? lastUsedOn;
  if (date === undefined) return 'Not used yet';
  const dateText = getRelativeDayName(date, today)?.toLowerCase() ?? formatShortDate(date, today);
  return `${revokedOn ? 'Revoked' : 'Used'} ${dateText}`;
}

/** The message for one family, with a link that fills the code in. */
export function createCodeMessage(issued: IssuedAccessCode, courseName: string): string {
  const link = Linking.createURL('code', {
    scheme: 'classtally',
    queryParams: { code: issued.code },
  });
  const kindLabel = accessCodeKindLabels[issued.kind];
  return [
    `${courseName}: see lessons, grades and payments in the Classtally app.`,
    `${kindLabel} for ${formatStudentNames(issued)}: ${formatAccessCode(issued.code)}`,
    `With the app installed, open ${link}`,
  ].join('\n');
}

/** The list for the admin's own use, one code per line. */
export function createCodeList(issuedCodes: readonly IssuedAccessCode[]): string {
  return issuedCodes
    .map((issued) => `${formatStudentNames(issued)}: ${formatAccessCode(issued.code)}`)
    .join('\n');
}
