import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/services/types';

function saveBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      bytes: file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, mimeType, content }) {
    saveBlob(name, new Blob([content], { type: mimeType }));
  },

  async shareRemoteFile({ name, url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    saveBlob(name, await response.blob());
  },

  deleteSharedFiles: () => undefined,
};
