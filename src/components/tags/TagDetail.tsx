import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Tag } from '@/contract/api.gen';
import { groupCharacters } from '@/domain/text';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useDeviceState';
import { useDeletion } from '@/hooks/useEnqueue';
import { useListedRecord } from '@/hooks/useServerData';
import { describeScanCount } from '@/i18n/descriptions';
import { formatDayAndTime } from '@/i18n/format';
import { petsQuery } from '@/services/pets';
import { buildTagDeletion, buildTagUpdate } from '@/services/tags';
import { requestConfirmation } from '@/stores/confirmationStore';

import { ActiveTag } from './ActiveTag';
import { TagSheet } from './TagSheet';
import { TagStateBadge } from './TagStateBadge';

interface TagDetailProps {
  tag: Tag;
}

export function TagDetail({ tag }: TagDetailProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { outbox } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const petName = useListedRecord(petsQuery, tag.petId).data?.name ?? '';
  const title = tag.label || t('tags.defaultLabel');
  const isActive = tag.state === 'active';
  const deleteRecord = useDeletion({ onDeleted: goBack });
  const deactivation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('tags.deactivateQuestion', { label: title }),
      message: t('tags.deactivateWarning'),
      confirmLabel: t('tags.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.enqueueMutation(buildTagUpdate(tag, { state: 'deactivated' }));
  });

  return (
    <Screen
      title={title}
      action={
        isActive && (
          <IconButton
            icon="pencil"
            variant="text"
            label={t('tags.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <ScrollContent>
        {isActive ? (
          <ActiveTag tag={tag} petName={petName} />
        ) : (
          <Card>
            <EmptyState
              image="qr-code-outline"
              title={t('tags.inactiveTitle')}
              text={t('tags.inactiveText', { code: groupCharacters(tag.code) })}
            />
          </Card>
        )}
        <ListGroup>
          <ListRow
            icon="scan-outline"
            title={describeScanCount(tag)}
            subtitle={tag.lastScannedAt ? formatDayAndTime(tag.lastScannedAt, now) : undefined}
            trailing={<TagStateBadge state={tag.state} />}
          />
        </ListGroup>
        <PendingState recordId={tag.id} isPublic={!isActive} />
        {isActive ? (
          <Button variant="dangerText" label={t('tags.deactivate')} onPress={deactivation.run} />
        ) : (
          <Button
            variant="dangerText"
            label={t('tags.remove')}
            onPress={() => deleteRecord(buildTagDeletion(tag))}
          />
        )}
      </ScrollContent>
      {isEditing && <TagSheet petId={tag.petId} tag={tag} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
