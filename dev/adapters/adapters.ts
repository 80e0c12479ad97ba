import { TextInput } from 'react-native';

import type { DeviceAdapters } from '@/device/adapters';
import { showToast } from '@/hooks/useAction';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserCamera } from './camera';
import { browserFiles } from './files';
import { browserNotifications } from './notifications';
import { browserSharing } from './sharing';

/** Opens the page in a tab, where the browser's print dialog takes over. */
async function printInNewTab(html: string): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  tab?.addEventListener('load', () => tab.print());
}

export const browserAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  files: browserFiles,
  sharing: browserSharing,
  notifications: browserNotifications,
  camera: browserCamera,
  printHtml: printInNewTab,
  openSystemSettings: async () => showToast('Preview: a phone opens its system settings here.'),
  // The dev server's fake verifier accepts this token.
  requestGoogleIdToken: async () => 'preview',
  LocationMap: null,
  DateTimeInput: BrowserDateTimeInput,
  SheetTextInput: TextInput,
};
