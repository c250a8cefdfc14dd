import path from 'node:path';

import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { ServicesContext } from '@/contexts/ServicesContext';

import type { TestRole } from './fixtures';
import { createTestEnvironment, type InMemoryServer, type TestEnvironment } from './testServices';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../src/app');

interface RenderOptions {
  /** 'admin' by default. */
  role?: TestRole;
  server?: InMemoryServer;
  /** Runs before the first render. */
  arrange?: (environment: TestEnvironment) => unknown;
}

interface RenderResult extends TestEnvironment {
  /** Returns the current route with its query string. */
  getPath(): string;
  unmount(): void;
}

/** Renders the whole app, with its real routes, guards and background tasks, at `initialUrl`. */
export function renderApp(initialUrl: string, options: RenderOptions = {}): Promise<RenderResult> {
  return renderRoutes(ROUTES_DIRECTORY, initialUrl, options);
}

/** Renders one screen inside the app's providers. Any route that it opens is blank. */
export function renderScreen(
  screen: ReactElement,
  options: RenderOptions & { params?: Record<string, string> } = {},
): Promise<RenderResult> {
  const routes = {
    _layout: {
      default: () => (
        <AppProviders>
          <Stack screenOptions={{ headerShown: false }} />
        </AppProviders>
      ),
      unstable_settings: { anchor: 'index' },
    },
    index: () => null,
    screen: () => screen,
    '[...path]': () => null,
  };
  return renderRoutes(routes, `/screen?${new URLSearchParams(options.params)}`, options);
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  { role = 'admin', server, arrange }: RenderOptions,
): Promise<RenderResult> {
  const environment = await createTestEnvironment(role, server);
  await arrange?.(environment);

  const wrapper = ({ children }: PropsWithChildren): ReactElement => (
    <ServicesContext value={environment.services}>{children}</ServicesContext>
  );
  const result = renderRouter(routes, { initialUrl, wrapper });
  // The providers read the theme and the session from storage before they render the routes.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));

  return {
    ...environment,
    setOnline: (isOnline) => act(() => environment.setOnline(isOnline)),
    getPath: () => result.getPathnameWithParams(),
    unmount: result.unmount,
  };
}
