import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer, renderApp, testTokens, testUser } from '../support';

function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.respond('post', '/auth/google', { tokens: testTokens, account: testUser });
  server.respond('get', '/courses', { items: [] });
  return server;
}

async function pressGoogleButton(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
}

test('Google sign-in stores the tokens and leads to the course picker', async () => {
  const { services } = await renderApp('/', { role: 'signedOut', server: createServer() });

  await pressGoogleButton();

  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
  expect(await services.tokenStorage.load()).toEqual(testTokens);
});

test('an unreachable server shows a retry message', async () => {
  const server = createServer();
  server.isReachable = false;
  await renderApp('/', { role: 'signedOut', server });

  await pressGoogleButton();

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

test("a failure in Google's flow shows no technical message", async () => {
  const { services } = await renderApp('/', { role: 'signedOut' });
  jest.mocked(services.googleSignIn.requestIdToken).mockRejectedValue(new Error('invalid_grant'));

  await pressGoogleButton();

  expect(await screen.findByText(/Google sign-in didn't finish/)).toBeOnTheScreen();
});
