import { useEffect } from 'react';

/** Resolves with a sentence about what signing out would lose, or with undefined. */
type SignOutWarningSource = () => Promise<string | undefined> | string | undefined;

const warningSources = new Set<SignOutWarningSource>();

/** Adds a warning to the sign-out confirmation while the calling component is mounted. */
export function useSignOutWarning(getWarning: SignOutWarningSource): void {
  useEffect(() => {
    warningSources.add(getWarning);
    return () => {
      warningSources.delete(getWarning);
    };
  }, [getWarning]);
}

export async function collectSignOutWarnings(): Promise<string[]> {
  const warnings = await Promise.all([...warningSources].map((getWarning) => getWarning()));
  return warnings.filter((warning) => warning !== undefined);
}
