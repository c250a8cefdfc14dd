import path from 'node:path';

import type { Page } from '@playwright/test';

import type { PushPermission } from '@/services/types';

import type { AppDriver } from './AppDriver';
import { type Actor, DEFAULT_NOW, type DemoRole, DevServer } from './DevServer';
import { test as base } from './fixtures';
import { screenshotDirectory } from './paths';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ANIMATION_DURATION_MS = 500;

const themes = (process.env.SCREENSHOT_THEMES ?? 'dark').split(',') as ('dark' | 'light')[];
const widths = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',').map(Number);

export interface Screenshot {
  name: string;
  /** A demo login, a function that arranges a person, or absent for a signed-out app. */
  as?: DemoRole | ((server: DevServer) => Promise<Actor>);
  path: string | ((actor: Actor) => Promise<string>);
  /** Runs before the app opens, for example to intercept a request with `page.route`. */
  arrange?: (context: ScreenshotContext) => Promise<unknown>;
  /** Brings the open screen into the state to capture. */
  steps?: (context: ScreenshotContext) => Promise<unknown>;
  /** A viewport taller than the phone shows a long screen whole. */
  height?: number;
  pushPermission?: PushPermission;
  /** Captures without waiting for pending requests. */
  isLoading?: boolean;
}

export interface ScreenshotContext {
  page: Page;
  app: AppDriver;
  server: DevServer;
}

// Seeding takes seconds, so the screenshots of one file share one copy of the demo data.
const test = base.extend({
  server: ({ serverProcess }, use) => use(new DevServer(serverProcess.url)),
});

/** Writes screenshots/<feature>/<name>-<theme>-<width>.png for each entry, in order. */
export function defineScreenshots(feature: string, screenshots: Screenshot[]): void {
  test.beforeAll(({ serverProcess }) =>
    new DevServer(serverProcess.url).reset({ demo: true, now: DEFAULT_NOW }),
  );
  for (const screenshot of screenshots) {
    test.describe(() => {
      test.use({ pushPermission: screenshot.pushPermission ?? 'granted' });
      test(`${feature} ${screenshot.name}`, async ({ page, app, server }) => {
        await showScreen(screenshot, { page, app, server });
        await captureVariants(page, path.join(screenshotDirectory, feature), screenshot);
      });
    });
  }
}

/** Returns `steps` that press the buttons with these accessible names, in order. */
export function pressButton(...names: (string | RegExp)[]): NonNullable<Screenshot['steps']> {
  return async ({ page }) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

async function showScreen(screenshot: Screenshot, context: ScreenshotContext): Promise<void> {
  const { page, app, server } = context;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await screenshot.arrange?.(context);

  const { as, path: route } = screenshot;
  if (as) {
    const actor = await (typeof as === 'function' ? as(server) : server.signInAs(as));
    await app.signIn(actor, typeof route === 'function' ? await route(actor) : route);
  } else if (typeof route === 'string') {
    await app.open(route);
  } else {
    throw new Error(`screenshot ${screenshot.name} has a path function and no "as"`);
  }

  if (!screenshot.isLoading) await app.waitForNetworkIdle();
  if (!screenshot.steps) return;
  await screenshot.steps(context);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (!screenshot.isLoading) await app.waitForNetworkIdle();
}

async function captureVariants(
  page: Page,
  outputDirectory: string,
  { name, height }: Screenshot,
): Promise<void> {
  for (const width of widths) {
    await page.setViewportSize({ width, height: height ?? (width < 360 ? 640 : 844) });
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${colorScheme}-${width}.png`),
      });
    }
  }
}
