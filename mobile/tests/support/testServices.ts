import type { SessionTokens } from '@/api/schema';
import { saveProfile } from '@/services/session/profile';
import type { Services } from '@/services/types';

import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { FakePushGateway } from '../../../dev/services/FakePushGateway';
import { FakeWebSocket } from './FakeWebSocket';
import { createTestProfile, TEST_NOW, type TestRole, testTokens } from './fixtures';

export { createProblemResponse, InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';

export interface TestEnvironment {
  server: InMemoryServer;
  /** `googleSignIn`, `filePicker`, `sharing` and `printing` are Jest mocks. */
  services: Services;
  pushGateway: FakePushGateway;
  webSockets: FakeWebSocket[];
  /** Switches both the reported connectivity and the server's reachability. */
  setOnline(isOnline: boolean): void;
}

/** Returns stand-ins for a phone on which `role` is signed in. */
export async function createTestEnvironment(
  role: TestRole,
  server: InMemoryServer = new InMemoryServer(),
): Promise<TestEnvironment> {
  const profile = createTestProfile(role);
  if (profile) await saveProfile({ ...profile, clockOffsetMs: Date.parse(TEST_NOW) - Date.now() });

  let storedTokens: SessionTokens | undefined = profile && testTokens;
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const pushGateway = new FakePushGateway();
  const webSockets: FakeWebSocket[] = [];

  const services: Services = {
    apiBaseUrl: 'http://classtally.test',
    fetch: (request, init) => server.fetch(request, init),
    openWebSocket(url) {
      const webSocket = new FakeWebSocket(url);
      webSockets.push(webSocket);
      return webSocket as unknown as WebSocket;
    },
    connectivity: {
      subscribe(listener) {
        listener(server.isReachable);
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    tokenStorage: {
      load: async () => storedTokens,
      async save(tokens) {
        storedTokens = tokens;
      },
      async clear() {
        storedTokens = undefined;
      },
    },
    pushGateway,
    googleSignIn: { requestIdToken: jest.fn(async () => 'google-id-token') },
    filePicker: { pickFile: jest.fn(async () => undefined) },
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      clearSharedFiles: jest.fn(),
    },
    printing: { shareHtmlAsPdf: jest.fn(async () => undefined) },
  };

  function setOnline(isOnline: boolean): void {
    server.isReachable = isOnline;
    connectivityListeners.forEach((listener) => listener(isOnline));
  }

  return { server, services, pushGateway, webSockets, setOnline };
}
