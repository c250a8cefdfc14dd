// Exports the production bundles for iOS and Android, and checks their sources and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|e2e|mobile\/tests)\/|\/node_modules\/react-native-web\//;

const projectDirectory = path.resolve(__dirname, '../mobile');
const outputDirectory = path.join(projectDirectory, 'dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error(`the ${platform} source map does not list /mobile/index.tsx`);
  }
  const foreignSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (foreignSources.length > 0) {
    throw new Error(`the ${platform} bundle holds ${foreignSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`the ${platform} bundle has ${size} bytes, above ${MAX_BYTECODE_BYTES}`);
  }
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const metadata = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  checkBundle(platform, path.join(outputDirectory, bundle));
}
