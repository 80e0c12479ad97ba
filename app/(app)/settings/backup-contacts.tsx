import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { BackupContactSheet } from '@/components/settings/BackupContactSheet';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import type { BackupContact } from '@/contract/api.gen';
import { useDeletion } from '@/hooks/useEnqueue';
import { useServerData } from '@/hooks/useServerData';
import { formatPhone } from '@/i18n/format';
import {
  backupContactsQuery,
  buildBackupContactDeletion,
  MAX_BACKUP_CONTACT_COUNT,
} from '@/services/backupContacts';

const STATE_TONES = { confirmed: 'success', pending: 'warning', opted_out: undefined } as const;

export default function BackupContactsRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useServerData(backupContactsQuery);
  const [isAdding, setIsAdding] = useState(false);
  const deleteRecord = useDeletion({ message: t('backups.removeWarning') });
  const addAction = {
    icon: 'add',
    label: t('backups.add'),
    onPress: () => setIsAdding(true),
  } as const;
  const explanation = t('backups.explanation');

  const renderContact = (contact: BackupContact): ReactNode => (
    <>
      <Row gap="none">
        <Column fills>
          <ListRow
            title={contact.name}
            subtitle={contact.channel === 'sms' ? formatPhone(contact.address) : contact.address}
            trailing={
              <Badge
                tone={STATE_TONES[contact.state]}
                label={t(`backups.states.${contact.state}`)}
              />
            }
          />
        </Column>
        <IconButton
          icon="trash-outline"
          variant="dangerText"
          label={t('backups.remove', { name: contact.name })}
          onPress={() => deleteRecord(buildBackupContactDeletion(contact))}
        />
      </Row>
      <PendingState recordId={contact.id} />
    </>
  );

  return (
    <Screen
      title={t('backups.title')}
      action={
        query.data && query.data.length < MAX_BACKUP_CONTACT_COUNT && <IconButton {...addAction} />
      }
    >
      <QueryContent query={query}>
        {(contacts) => (
          <RecordList
            query={query}
            items={contacts}
            isGrouped
            renderItem={renderContact}
            footer={<Notice icon="time-outline" text={explanation} />}
            emptyState={
              <EmptyState
                image="people-outline"
                title={t('backups.emptyTitle')}
                text={explanation}
                action={addAction}
              />
            }
          />
        )}
      </QueryContent>
      {isAdding && <BackupContactSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
