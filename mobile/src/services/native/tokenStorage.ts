import * as SecureStore from 'expo-secure-store';

import type { SessionTokens } from '@/api/schema';

import type { TokenStorage } from '../types';

const TOKENS_KEY = 'session.tokens';
// A refresh can finish after the screen has locked, and a backup must not carry the session.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, options);
    return json ? (JSON.parse(json) as SessionTokens) : undefined;
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), options),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, options),
};
