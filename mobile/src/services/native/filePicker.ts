import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../types';

export const documentFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return undefined;

    // React Native's FormData streams a part with a `uri` from disk. Android requires its `type`.
    const part = {
      uri: asset.uri,
      name: asset.name,
      type: asset.mimeType ?? 'application/octet-stream',
    };
    return {
      name: asset.name,
      sizeBytes: asset.size,
      appendTo: (formData, fieldName) => formData.append(fieldName, part as unknown as Blob),
    };
  },
};
