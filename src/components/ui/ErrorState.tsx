import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/domain/errors';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/i18n/describeError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(async () => await onRetry());
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        image="search-outline"
        title={t('common.notFound')}
        text={describeError(error)}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  return (
    <EmptyState
      image="cloud-offline-outline"
      tone="warning"
      title={t('common.loadFailed')}
      text={describeError(error)}
      action={{ label: t('common.retry'), onPress: retry.run, isLoading: retry.isRunning }}
    />
  );
}
