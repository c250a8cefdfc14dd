import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { listenOnFreePort } from './network';
import { previewDirectory, rootDirectory, serverBinaryPath } from './paths';

const runCommand = promisify(execFile);

/** Builds the dev server, and serves an export of the preview unless E2E_APP_URL names a Metro. */
export default async function setUp(): Promise<() => void> {
  const isAppRunning = process.env.E2E_APP_URL !== undefined;
  await Promise.all([buildServer(), isAppRunning || exportPreview()]);
  if (isAppRunning) return () => undefined;

  const previewServer = createServer(sirv(previewDirectory, { single: true, etag: true }));
  process.env.E2E_APP_URL = `http://127.0.0.1:${await listenOnFreePort(previewServer)}`;
  return () => previewServer.close();
}

async function buildServer(): Promise<void> {
  await runCommand('go', ['build', '-o', serverBinaryPath, './dev'], {
    cwd: path.join(rootDirectory, 'server'),
  });
}

/** A development bundle reports React's warnings. Minified component names would cause one. */
async function exportPreview(): Promise<void> {
  const exportArguments = [
    '--platform=web',
    '--dev',
    '--no-minify',
    `--output-dir=${previewDirectory}`,
  ];
  await runCommand('npx', ['expo', 'export', ...exportArguments], {
    cwd: path.join(rootDirectory, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
