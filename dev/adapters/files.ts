import { delMany, get, keys, set } from 'idb-keyval';

import type { FileAdapter } from '@/device/adapters';
import { AppError } from '@/domain/errors';

async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers }).catch(() => null);
  if (!response?.ok) throw new AppError({ code: 'network' });
  return response.blob();
}

export async function readStoredBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new AppError({ code: 'file_empty' });
  return blob;
}

/** Keeps files in IndexedDB, so that a queued upload survives a reload. */
export const browserFiles: FileAdapter = {
  getSizeBytes: async (uri) => (await fetchBlob(uri)).size,

  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  copyFile: async (sourceUri, path) => set(path, await fetchBlob(sourceUri)),
  downloadFile: async ({ uri, headers }, path) => set(path, await fetchBlob(uri, headers)),

  async readBase64(uri) {
    const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  writeBase64: async (path, content) => set(path, await fetchBlob(`data:;base64,${content}`)),
  buildUploadPart: readStoredBlob,
  deleteDirectory: async (path) =>
    delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`))),
};
