import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../files';

export const phoneFileService: FileService = {
  async shareTextFile(fileName, mimeType, text) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // No type filter: messengers and cloud drives often label JSON as a binary or text file.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [asset] = result.assets;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
