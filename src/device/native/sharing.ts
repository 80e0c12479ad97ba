import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingAdapter } from '@/device/adapters';
import { AppError } from '@/domain/errors';

import { resolveFile } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(path: string, mime: string): Promise<void> {
  return shareAsync(resolveFile(path).uri, { mimeType: mime });
}

export const nativeSharing: SharingAdapter = {
  shareFile,

  async viewFile(path, mime) {
    // On iOS, the share sheet is where the system lists the apps that can open a file.
    if (Platform.OS === 'ios') return shareFile(path, mime);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: resolveFile(path).contentUri,
        // Intent filters do not match a type with parameters, such as a charset.
        type: mime.replace(/;.*/, ''),
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch (error) {
      throw new AppError({ code: 'no_viewer' }, error);
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
