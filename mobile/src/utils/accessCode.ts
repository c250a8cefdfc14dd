import type { AccessCodeKind } from '@/api/schema';

export const ACCESS_CODE_LENGTH = 8;

export const accessCodeKindLabels: Record<AccessCodeKind, string> = {
  student: 'Student code',
  parent: 'Parent code',
};

const linkedCodePattern = /[?&]code=([A-Z0-9]{8})/;
const formattedCodePattern = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/;

/** Returns the code in typed or pasted `text`, which may be a whole shared message. */
export function extractAccessCode(text: string): string {
  const embeddedCode = linkedCodePattern.exec(text)?.[1] ?? formattedCodePattern.exec(text)?.[0];
  return (embeddedCode ?? text)
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase()
    .slice(0, ACCESS_CODE_LENGTH);
}

/** "ABCD-EFGH". */
export function formatAccessCode(code: string): string {
  return `${code.slice(0, ACCESS_CODE_LENGTH / 2)}-${code.slice(ACCESS_CODE_LENGTH / 2)}`;
}
