import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { findFreePort } from './network';
import { serverBinaryPath } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';

export interface ServerProcess {
  url: string;
  /** Returns what the server has logged since the previous call. */
  takeLog(): string;
  stop(): Promise<void>;
}

/** Starts the dev server on a free port, with a new database that it drops when it stops. */
export async function startServerProcess(): Promise<ServerProcess> {
  const address = `127.0.0.1:${await findFreePort()}`;
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/classtally_e2e_${randomBytes(6).toString('hex')}_test`;

  const child = spawn(serverBinaryPath, ['-demo=false', '-drop'], {
    env: { ...process.env, DATABASE_URL: databaseUrl.href, LISTEN_ADDRESS: address },
  });
  const exit = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));

  const url = `http://${address}`;
  while (!(await isReady(url))) {
    if (child.exitCode !== null) {
      throw new Error(`dev server exited with code ${child.exitCode}:\n${log}`);
    }
    await sleep(100);
  }

  return {
    url,
    takeLog() {
      const takenLog = log;
      log = '';
      return takenLog;
    },
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health/ready`).catch(() => undefined);
  return response?.ok ?? false;
}
