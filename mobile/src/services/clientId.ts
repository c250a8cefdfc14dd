import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

// Hermes has no global crypto, which nanoid's default generator reads.
const generateId = customRandom(urlAlphabet, 21, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
);

/** Returns a random id that makes a write safe to repeat. */
export function createClientId(): string {
  return generateId();
}
