import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file here.
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const nativeFileService: FileService = {
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app may read a file after the sheet closes, so the next export deletes it.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // Android providers label CSV files inconsistently, so the content is checked instead.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async deleteCachedFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(IMPORT_DIRECTORY_NAME);
  },
};
