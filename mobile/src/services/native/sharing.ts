import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Printing, Sharing } from '../types';

/** Includes `[`, `]` and `^`, which expo-file-system leaves unescaped and java.net.URI refuses. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]^\s]+/g;

export const systemSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ fileName, mimeType, bytes }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  clearSharedFiles,
};

export const systemPrinting: Printing = {
  async shareHtmlAsPdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareSharedFile(fileName);
    new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },
};

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function clearSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The receiving app reads a file after the share sheet closes, so it stays until the next share. */
function prepareSharedFile(fileName: string): File {
  clearSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}
