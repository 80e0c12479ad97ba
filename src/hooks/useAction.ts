import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useAdapters } from '@/device/environment';
import { hasErrorCode } from '@/domain/errors';
import { describeError } from '@/i18n/describeError';
import { requestConfirmation } from '@/stores/confirmationStore';

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(error: unknown): void {
  Toast.show({ type: 'error', text1: describeError(error), visibilityTime: 6000 });
}

export interface Action<Arguments extends unknown[] = []> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Wraps what a button does: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  async function reportError(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'camera_denied')) return showErrorToast(error);
    const isConfirmed = await requestConfirmation({
      title: t('permissions.cameraOff'),
      message: describeError(error),
      confirmLabel: t('permissions.openSettings'),
    });
    if (isConfirmed) await openSystemSettings();
  }

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void perform(...actionArguments)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
