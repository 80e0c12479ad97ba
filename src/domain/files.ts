import { AppError } from './errors';

const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

/** A file from a picker, which the system may delete at any time. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export function validateFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new AppError({ code: 'file_empty' });
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new AppError({ code: 'request_too_large' });
}

export function splitFileName(name: string): { baseName: string; extension: string } {
  const extension = /\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '';
  return {
    baseName: name.slice(0, name.length - extension.length),
    extension: extension.toLowerCase(),
  };
}

/** Whether the app shows the file itself instead of opening the system viewer. */
export function isViewableImage(mime: string): boolean {
  return /^image\/(jpeg|png|webp|gif|heic|heif|avif)$/.test(mime);
}
