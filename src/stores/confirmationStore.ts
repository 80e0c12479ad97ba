import { create } from 'zustand';

import { truncateText } from '@/domain/text';
import { i18n } from '@/i18n/i18n';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { onAnswer: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Shows the confirmation dialog and resolves to the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    const onAnswer = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    };
    useConfirmationStore.getState().request?.onAnswer(false);
    useConfirmationStore.setState({ request: { ...confirmation, onAnswer } });
  });
}

export function confirmDeletion(
  name: string,
  message: string = i18n.t('common.cannotUndo'),
): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.deleteQuestion', { name: truncateText(name, 60) }),
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}

export function confirmDiscardingInput(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discardQuestion'),
    message: i18n.t('common.discardWarning'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}
