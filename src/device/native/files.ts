import { Directory, File, Paths } from 'expo-file-system';

import type { FileAdapter } from '@/device/adapters';
import { createId } from '@/device/createId';
import { AppError } from '@/domain/errors';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FileAdapter = {
  getSizeBytes: async (uri) => new File(uri).size,

  async getUri(path) {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  copyFile: async (sourceUri, path) =>
    new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),

  async downloadFile({ uri, headers }, path) {
    // Android streams into the destination, so an interrupted download would leave a partial file.
    const temporaryFile = new File(Paths.cache, createId());
    try {
      await File.downloadFileAsync(uri, temporaryFile, { headers });
    } catch (error) {
      throw new AppError({ code: 'network' }, error);
    }
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },

  readBase64: async (uri) => new File(uri).base64(),

  async writeBase64(path, content) {
    prepareDestination(path).write(content, { encoding: 'base64' });
  },

  async buildUploadPart(path) {
    const file = resolveFile(path);
    // React Native reports a missing file as a network error, which the queue would retry forever.
    if (!file.exists) throw new AppError({ code: 'file_empty' });
    // React Native's FormData streams a file from this description instead of taking a Blob.
    return { uri: file.uri, name: file.name, type: 'application/octet-stream' } as unknown as Blob;
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
