import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceServices } from '@/services/native/deviceServices';

import { testTokens } from '../support/fixtures';
import { fileContents } from './fakeFileSystem';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

const { connectivity, filePicker, printing, sharing, tokenStorage } = deviceServices;
const report = { fileName: 'Group A/B.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(37) };

test('stored tokens are loaded until they are cleared', async () => {
  await tokenStorage.save(testTokens);
  expect(await tokenStorage.load()).toEqual(testTokens);

  await tokenStorage.clear();
  expect(await tokenStorage.load()).toBeUndefined();
});

test.each([
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('isConnected $isConnected reports online $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a picked file is uploaded from its uri, with a type', async () => {
  const asset = { uri: 'file:///cache/a.csv', name: 'a.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  (await filePicker.pickFile(['text/csv']))?.appendTo(formData, 'file');

  const expected = { uri: asset.uri, name: 'a.csv', type: 'application/octet-stream' };
  expect(append).toHaveBeenCalledWith('file', expected);
});

test('a cancelled picker returns no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile(['text/csv'])).toBeUndefined();
});

test('shared bytes are written under a name without path characters', async () => {
  await sharing.shareFile(report);

  const expectedUri = 'cache/shared/Group-A-B.pdf';
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe(expectedUri);
  expect(fileContents.get(expectedUri)).toEqual(report.bytes);
});

test('a shared file name has no character that Android refuses in a URI', async () => {
  await sharing.shareFile({ ...report, fileName: 'Math[A]x^2.pdf' });

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe('cache/shared/Math-A-x-2.pdf');
});

test('a printed document is shared under its own name', async () => {
  fileContents.set('cache/random.pdf', report.bytes);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/random.pdf', numberOfPages: 1 });

  await printing.shareHtmlAsPdf({ fileName: 'receipt-12.pdf', html: '<p>Receipt</p>' });

  const expectedUri = 'cache/shared/receipt-12.pdf';
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe(expectedUri);
  expect([...fileContents.keys()]).toEqual([expectedUri]);
});

test('clearSharedFiles deletes the shared copy', async () => {
  await sharing.shareFile(report);

  sharing.clearSharedFiles();

  expect(fileContents.size).toBe(0);
});
