import type { Document, Photo } from '@/contract/api.gen';
import { AppError } from '@/domain/errors';
import { getContentPath, getShareDirectory, getThumbnailPath } from '@/domain/filePaths';
import { buildFileName } from '@/domain/text';

import type { Account } from './account';

export type FileRecord = Pick<Document | Photo, 'id' | 'petId' | 'objectKey'>;
export type FileSize = 'full' | 'thumbnail';

/** The URI of the record's file on this phone. It is downloaded once and then works offline. */
export async function loadRecordFile(
  { api, files, userId }: Account,
  record: FileRecord,
  size: FileSize,
): Promise<string> {
  const location = { recordId: record.id, parentId: record.petId };
  const contentPath = getContentPath(userId, location);
  const path = size === 'full' ? contentPath : getThumbnailPath(userId, location);
  // A photo added on this phone serves as its own thumbnail.
  const storedUri = (await files.getUri(path)) ?? (await files.getUri(contentPath));
  if (storedUri) return storedUri;

  await files.downloadFile(
    api.buildRemoteSource(`/files/${record.objectKey}?thumbnail=${size === 'thumbnail'}`),
    path,
  );
  const downloadedUri = await files.getUri(path);
  if (!downloadedUri) throw new AppError({ code: 'storage' });
  return downloadedUri;
}

/** Returns the path for a file to hand to another app, after deleting the previous such file. */
export async function prepareSharePath(
  { files, userId }: Account,
  title: string,
  extension: string,
): Promise<string> {
  await files.deleteDirectory(getShareDirectory(userId));
  return `${getShareDirectory(userId)}/${buildFileName(title, extension)}`;
}

/** Copies the document under its title, which is the name that the other app shows. */
export async function exportDocument(account: Account, document: Document): Promise<string> {
  const uri = await loadRecordFile(account, document, 'full');
  const path = await prepareSharePath(account, document.title, document.extension);
  await account.files.copyFile(uri, path);
  return path;
}
