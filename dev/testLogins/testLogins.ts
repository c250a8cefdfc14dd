export interface TestGoogleAccount {
  name: string;
  email: string;
  description: string;
  idToken: string;
}

export interface TestAccessCode {
  description: string;
  code: string;
}

/** The response of the dev server's GET /dev/accounts. */
export interface TestLogins {
  googleAccounts: TestGoogleAccount[];
  accessCodes: TestAccessCode[];
}

export async function fetchTestLogins(apiBaseUrl: string): Promise<TestLogins> {
  const response = await fetch(`${apiBaseUrl}/dev/accounts`);
  if (!response.ok) throw new Error(`GET /dev/accounts returned status ${response.status}`);
  return (await response.json()) as TestLogins;
}

/** Returns a Google ID token that only the dev server accepts. */
export function createTestIdToken(email: string, name: string): string {
  return `dev:${email}:${name}`;
}
