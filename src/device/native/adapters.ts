import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking, Platform } from 'react-native';

import type { BuildConfig } from '@/config/buildConfig';
import type { DeviceAdapters } from '@/device/adapters';

import { nativeCamera } from './camera';
import { nativeFiles } from './files';
import { GoogleMap } from './GoogleMap';
import { configureGoogleSignIn } from './googleSignIn';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { createNativeNotifications } from './notifications';
import { printHtml } from './printing';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';

export function createNativeAdapters(config: BuildConfig): DeviceAdapters {
  return {
    secureStorage: nativeSecureStorage,
    files: nativeFiles,
    sharing: nativeSharing,
    notifications: createNativeNotifications(),
    camera: nativeCamera,
    printHtml,
    openSystemSettings: () => Linking.openSettings(),
    requestGoogleIdToken: configureGoogleSignIn(config),
    // Without a key, mounting a Google map crashes the app.
    LocationMap: Platform.select(config.hasMapsKey) ? GoogleMap : null,
    DateTimeInput: NativeDateTimeInput,
    SheetTextInput: BottomSheetTextInput,
  };
}
