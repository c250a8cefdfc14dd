import { readFile } from 'node:fs/promises';

import { expect, type Page, type Request } from '@playwright/test';

import { requireData } from '@/api/client';
import type { StoredProfile } from '@/services/session/profile';
import { PROFILE_KEY } from '@/services/storageKeys';

import { BROWSER_TOKENS_KEY } from '../../dev/services/browserStorageKeys';
import type { Actor } from './DevServer';

const BLANK_PAGE_PATH = '/blank.html';
const NETWORK_QUIET_MS = 400;

export interface SharedDownload {
  fileName: string;
  bytes: Buffer;
  text: string;
}

/** Does to the preview what a user does to the phone. */
export class AppDriver {
  private readonly pendingRequests = new Set<Request>();
  private lastActivityAtMs = 0;

  constructor(readonly page: Page) {
    const finishRequest = (request: Request): void => {
      this.pendingRequests.delete(request);
      this.lastActivityAtMs = Date.now();
    };
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', finishRequest);
    page.on('requestfailed', finishRequest);
  }

  /** Starts the app at `path`, as a link would. */
  async open(path = '/'): Promise<void> {
    this.pendingRequests.clear();
    await this.page.goto(path);
    await expect(this.page.locator('#root')).toHaveText(/\S/, { timeout: 60_000 });
  }

  /** Starts the app at `path` on a fresh install where `actor` is signed in. */
  async signIn(actor: Actor, path = '/'): Promise<void> {
    const { tokens, account } = await actor.createSession();
    const membership = actor.membership && requireData(await actor.client.GET('/course'));
    const serverTime = (membership?.course ?? account.course)?.serverTime;
    const clockOffsetMs = serverTime ? Date.parse(serverTime) - Date.now() : 0;
    const profile: StoredProfile = { account, membership, clockOffsetMs };

    await this.page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ body: '' }), { times: 1 });
    await this.page.goto(BLANK_PAGE_PATH);
    await this.page.evaluate(
      (items) => {
        localStorage.clear();
        for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
      },
      { [BROWSER_TOKENS_KEY]: JSON.stringify(tokens), [PROFILE_KEY]: JSON.stringify(profile) },
    );
    await this.open(path);
  }

  /** Flight mode. The page cannot be loaded again until it is off. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Returns what `action` hands to the share sheet. A printed PDF arrives as its HTML. */
  async captureShare(action: () => Promise<void>): Promise<SharedDownload> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    const bytes = await readFile(await download.path());
    return { fileName: download.suggestedFilename(), bytes, text: bytes.toString('utf8') };
  }

  /** Answers the file picker that `action` opens. */
  async pickFile(
    file: { name: string; mimeType: string; buffer: Buffer },
    action: () => Promise<void>,
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles(file);
  }

  async waitForNetworkIdle(): Promise<void> {
    this.lastActivityAtMs = Date.now();
    const isIdle = async (): Promise<boolean> => {
      // A page that is still rendering has not sent its next requests yet.
      await this.page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
      );
      const quietMs = Date.now() - this.lastActivityAtMs;
      return this.pendingRequests.size === 0 && quietMs > NETWORK_QUIET_MS;
    };
    await expect.poll(isIdle, { intervals: [100], timeout: 30_000 }).toBe(true);
  }
}
