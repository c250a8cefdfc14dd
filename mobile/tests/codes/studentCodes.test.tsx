import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { StudentCodesSection } from '@/components/codes/StudentCodesSection';

import { createTestUuid, InMemoryServer, renderScreen, TEST_TODAY, testChildren } from '../support';
import { pressButton } from '../support/actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
// expo-linking reads the app's schemes from its manifest, which Jest does not have.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'classtally' } },
}));

const [student] = testChildren;
const code = { id: createTestUuid(1), kind: 'student' as const, students: [student] };

function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  const summary = { ...code, suffix: '45', createdOn: '2027-03-01', lastUsedOn: TEST_TODAY };
  server.respond('get', '/codes', { items: [summary] });
  server.respond('post', '/codes', { ...code, code: 'ABCD2345' });
  server.handle('post', '/codes/{id}/revoke', () => new Response(null, { status: 204 }));
  return server;
}

function renderSection(server: InMemoryServer): ReturnType<typeof renderScreen> {
  const section = <StudentCodesSection studentId={student.id} studentName={student.name} />;
  return renderScreen(section, { server });
}

test('a listed code shows its last two characters and its last use', async () => {
  await renderSection(createServer());

  expect(await screen.findByText('••45')).toBeOnTheScreen();
  expect(screen.getByText('Student code · Used today')).toBeOnTheScreen();
});

test('Copy puts the new code on the clipboard', async () => {
  await renderSection(createServer());
  await pressButton('Generate student code');

  await pressButton('Copy');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('ABCD2345');
});

test('Share sends the code with a link that fills it in', async () => {
  const { services } = await renderSection(createServer());
  await pressButton('Generate student code');

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Adam Novak: ABCD-2345\n.* classtally:\/\/code\?code=ABCD2345$/),
  );
});

test('a failure to generate is shown', async () => {
  const server = createServer();
  server.fail('post', '/codes', { status: 500, code: 'internal', title: 'Try again later' });
  await renderSection(server);

  await pressButton('Generate student code');

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
});

test('a code is revoked only after the confirmation', async () => {
  const server = createServer();
  const countRevocations = (): number => server.getRequests('post', '/codes/{id}/revoke').length;
  await renderSection(server);
  await pressButton(/••45/);

  await pressButton(/^Revoke/);
  await screen.findByText('Revoke this code?');
  expect(countRevocations()).toBe(0);

  await pressButton('Revoke code');
  await waitFor(() => expect(countRevocations()).toBe(1));
});
