import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleSignIn } from '@/services/native/googleSignIn';

const mockPrompt = jest.fn();

jest.mock('expo-application', () => ({ applicationId: 'app.classtally.mobile' }));
jest.mock('expo-auth-session', () => ({
  Prompt: { SelectAccount: 'select_account' },
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPrompt })),
  exchangeCodeAsync: jest.fn(),
}));

const googleSignIn = createGoogleSignIn('client-id');
const successResult = { type: 'success', params: { code: 'authorization-code' } };

test('exchanges the code with the PKCE verifier and the same redirect', async () => {
  const redirectUri = 'app.classtally.mobile:/oauthredirect';
  mockPrompt.mockResolvedValue(successResult);
  (exchangeCodeAsync as jest.Mock).mockResolvedValue({ idToken: 'id-token' });

  const actual = await googleSignIn.requestIdToken();

  expect(actual).toBe('id-token');
  expect(AuthRequest).toHaveBeenCalledWith(expect.objectContaining({ redirectUri }));
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    {
      clientId: 'client-id',
      code: 'authorization-code',
      redirectUri,
      extraParams: { code_verifier: 'verifier' },
    },
    expect.objectContaining({ tokenEndpoint: 'https://oauth2.googleapis.com/token' }),
  );
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('a prompt result of type $type that the user caused is no failure', async (result) => {
  mockPrompt.mockResolvedValue(result);

  expect(await googleSignIn.requestIdToken()).toBeUndefined();
});

test('a failed exchange rejects', async () => {
  mockPrompt.mockResolvedValue(successResult);
  jest.mocked(exchangeCodeAsync).mockRejectedValue(new Error('invalid_grant'));

  await expect(googleSignIn.requestIdToken()).rejects.toThrow('invalid_grant');
});
