import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../types';

const SHARED_DIRECTORY_NAME = 'shared';

/** The file stays after the share sheet closes, because on Android the receiving app reads it later. */
function prepareSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export const files: Files = {
  async pickFile(maxByteCount) {
    // Any type: apps label CSV files in many ways, and the server explains what it cannot read.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      return { name: asset.name, bytes: copy.size > maxByteCount ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  async shareFile({ name, mimeType, content }) {
    const file = prepareSharedFile(name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareRemoteFile({ name, mimeType, url, headers, signal }) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(name), {
      headers,
      signal,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
