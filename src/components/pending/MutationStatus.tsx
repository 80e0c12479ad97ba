import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/design/tokens';
import { truncateText } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useMutationProgress } from '@/hooks/usePendingMutations';
import { describeErrorDetails } from '@/i18n/describeError';
import type { QueuedMutation } from '@/queue/mutation';
import { requestConfirmation } from '@/stores/confirmationStore';

import { UploadProgress } from './UploadProgress';

interface MutationStatusProps {
  mutation: QueuedMutation;
  isPublic?: boolean;
  /** Offers Retry and Discard for a queued edit too, not only for a rejected one. */
  isManaged?: boolean;
}

export function MutationStatus({ mutation, isPublic, isManaged }: MutationStatusProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const progress = useMutationProgress(mutation);
  const retry = useAction(() => outbox.retryMutation(mutation));
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('pending.discardQuestion'),
      message: t('pending.discardWarning', { subject: truncateText(mutation.subject, 60) }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardMutation(mutation);
  });
  const actions = [
    { label: t('common.retry'), onPress: retry.run },
    { label: t('common.discard'), onPress: discard.run },
  ];

  function renderStatus(): ReactNode {
    if (mutation.rejection) {
      return (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          title={t('pending.rejected')}
          text={describeErrorDetails(mutation.rejection)}
          actions={actions}
        />
      );
    }
    if (mutation.uploadField && progress !== undefined)
      return <UploadProgress fraction={progress} />;
    const label = isPublic ? t('pending.notPublic') : t('pending.queued');
    if (isManaged && progress === undefined)
      return <Notice icon="cloud-upload-outline" tone="warning" text={label} actions={actions} />;
    return (
      <Row>
        <Badge icon="cloud-upload-outline" tone="warning" label={label} />
      </Row>
    );
  }

  return <View style={styles.status}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  status: { marginBottom: SPACING.md },
});
