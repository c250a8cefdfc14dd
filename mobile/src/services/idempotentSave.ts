import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, hasErrorCode, isUnreachable } from '@/api/errors';

import { createClientId } from './clientId';

export interface SaveOperations<Body, Saved> {
  send: (body: Body, clientId: string) => Promise<Saved>;
  /** Resolves with undefined, or rejects with `not_found`, when `clientId` was not recorded. */
  findSaved: (clientId: string) => Promise<Saved | undefined>;
}

export interface SaveOutcome<Saved> {
  /**
   * `saved`: the body is recorded, by this attempt or by one whose response was lost.
   * `earlierSaved`: an unconfirmed attempt with another body is recorded, and this body is not.
   */
  status: 'saved' | 'earlierSaved';
  record: Saved;
}

interface Attempt {
  clientId: string;
  bodyJson: string;
}

/**
 * Records `body` at most once. The attempt stays under `storageKey` until the server confirms it,
 * and is looked up before the next one is sent.
 */
export async function saveOnce<Body, Saved>(
  storageKey: string,
  body: Body,
  operations: SaveOperations<Body, Saved>,
): Promise<SaveOutcome<Saved>> {
  const bodyJson = JSON.stringify(body);
  const earlierAttempt = await loadAttempt(storageKey);
  const earlierRecord =
    earlierAttempt && (await findRecord(earlierAttempt.clientId, operations.findSaved));
  if (earlierAttempt && earlierRecord) {
    await storeAttempt(storageKey, undefined);
    const status = earlierAttempt.bodyJson === bodyJson ? 'saved' : 'earlierSaved';
    return { status, record: earlierRecord };
  }

  // The earlier request may still be in transit. With its id, the server records only one of them.
  const clientId = earlierAttempt?.clientId ?? createClientId();
  await storeAttempt(storageKey, { clientId, bodyJson });
  try {
    const record = await operations.send(body, clientId);
    await storeAttempt(storageKey, undefined);
    return { status: 'saved', record };
  } catch (error) {
    // A refused body is known not to be recorded, so only the earlier attempt is still unconfirmed.
    if (isRefusal(error)) await storeAttempt(storageKey, earlierAttempt);
    const record =
      hasErrorCode(error, 'client_id_reused') && (await findRecord(clientId, operations.findSaved));
    if (!record) throw error;
    await storeAttempt(storageKey, undefined);
    return { status: 'earlierSaved', record };
  }
}

/** Returns the record of an attempt that was saved although its response was lost. */
export async function findUnconfirmedRecord<Saved>(
  storageKey: string,
  findSaved: (clientId: string) => Promise<Saved | undefined>,
): Promise<Saved | undefined> {
  const attempt = await loadAttempt(storageKey);
  return attempt && findRecord(attempt.clientId, findSaved);
}

/** Call once the user has seen the unconfirmed record, so that the next save is a new one. */
export function confirmAttempt(storageKey: string): Promise<void> {
  return storeAttempt(storageKey, undefined);
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !isUnreachable(error);
}

async function findRecord<Saved>(
  clientId: string,
  findSaved: (clientId: string) => Promise<Saved | undefined>,
): Promise<Saved | undefined> {
  try {
    return await findSaved(clientId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return undefined;
    throw error;
  }
}

async function loadAttempt(storageKey: string): Promise<Attempt | undefined> {
  const json = await AsyncStorage.getItem(storageKey);
  return json === null ? undefined : (JSON.parse(json) as Attempt);
}

function storeAttempt(storageKey: string, attempt: Attempt | undefined): Promise<void> {
  return attempt
    ? AsyncStorage.setItem(storageKey, JSON.stringify(attempt))
    : AsyncStorage.removeItem(storageKey);
}
