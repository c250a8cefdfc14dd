import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverBinaryPath = path.join(rootDirectory, 'e2e/output/dev-server');
export const previewDirectory = path.join(rootDirectory, 'e2e/output/preview');
export const screenshotDirectory = path.join(rootDirectory, 'screenshots');
