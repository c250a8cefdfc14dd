import type { SessionTokens } from '@/api/schema';
import type { PickedFile, Services } from '@/services/types';

import { BROWSER_TOKENS_KEY } from './browserStorageKeys';

/** Stand-ins for the browser preview. Whatever a phone would share becomes a download. */
export const browserServices = {
  connectivity: {
    subscribe(listener) {
      const reportState = (): void => listener(navigator.onLine);
      reportState();
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  },
  tokenStorage: {
    async load() {
      const json = localStorage.getItem(BROWSER_TOKENS_KEY);
      return json ? (JSON.parse(json) as SessionTokens) : undefined;
    },
    save: async (tokens) => localStorage.setItem(BROWSER_TOKENS_KEY, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(BROWSER_TOKENS_KEY),
  },
  filePicker: { pickFile },
  sharing: {
    shareText: async (message) => downloadFile('message.txt', 'text/plain', message),
    shareFile: async ({ fileName, mimeType, bytes }) =>
      downloadFile(fileName, mimeType, new Uint8Array(bytes)),
    clearSharedFiles: () => undefined,
  },
  printing: {
    shareHtmlAsPdf: async ({ fileName, html }) =>
      downloadFile(`${fileName}.html`, 'text/html', html),
  },
} satisfies Partial<Services>;

function pickFile(mimeTypes: string[]): Promise<PickedFile | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          sizeBytes: file.size,
          appendTo: (formData, fieldName) => formData.append(fieldName, file),
        },
      );
    });
    input.click();
  });
}

function downloadFile(fileName: string, mimeType: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
