import { router } from 'expo-router';
import { Linking } from 'react-native';

import { AppError } from '@/domain/errors';

import { showErrorToast } from './useAction';

/** A screen opened by a link may have no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a web, phone, e-mail or maps link in its app. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch((error: unknown) =>
    showErrorToast(new AppError({ code: 'no_viewer' }, error)),
  );
}
