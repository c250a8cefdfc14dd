import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { GoogleSignIn } from '../types';

const discovery = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * Runs the authorization code flow with PKCE. The code is exchanged here, because
 * expo-auth-session's Google hook does not report a failed exchange.
 */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw result.error ?? new Error(`Google authorization failed: ${result.params.error}`);
      }
      if (result.type !== 'success') return undefined;

      const { code } = result.params;
      if (!code || !request.codeVerifier) throw new Error('Google redirect has no code');
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return idToken;
    },
  };
}
