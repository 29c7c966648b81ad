import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../types';

export const files: Files = {
  async pickFile() {
    // Any type: apps label CSV files in many ways, and the server explains what it cannot read.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const bytes = await copy.bytes();
    copy.delete();
    return { name: asset.name, bytes };
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
