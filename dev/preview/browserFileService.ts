import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '../../src/services/system/types';

/** Downloads a file in place of the share sheet. */
export const browserFileService: FileService = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  deleteCachedFiles: () => Promise.resolve(),
};
