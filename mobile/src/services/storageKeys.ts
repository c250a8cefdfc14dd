export const DEVICE_ID_KEY = 'device/id';
export const PROFILE_KEY = 'session/profile';

/** Returns a key that is deleted when the account signs out or its session is revoked. */
export function createAccountStorageKey(accountId: string, name: string): string {
  return `accounts/${accountId}/${name}`;
}

/** Returns a key that is also deleted when the account loses access to the course. */
export function createCourseStorageKey(accountId: string, courseId: string, name: string): string {
  return createAccountStorageKey(accountId, `courses/${courseId}/${name}`);
}
