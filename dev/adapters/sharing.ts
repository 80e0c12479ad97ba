import type { SharingAdapter } from '@/device/adapters';
import { showToast } from '@/hooks/useAction';

import { readStoredBlob } from './files';

async function createObjectUrl(path: string, mime: string): Promise<string> {
  return URL.createObjectURL(new Blob([await readStoredBlob(path)], { type: mime }));
}

async function downloadStoredFile(path: string, mime: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await createObjectUrl(path, mime);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export const browserSharing: SharingAdapter = {
  shareFile: downloadStoredFile,

  async viewFile(path, mime) {
    // Any other type could run script on the preview's origin.
    if (mime === 'application/pdf') window.open(await createObjectUrl(path, mime));
    else await downloadStoredFile(path, mime);
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Preview: copied. A phone opens its share sheet here.');
  },
};
