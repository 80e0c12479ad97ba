import type { BackupContact } from '@/contract/api.gen';
import { fetchAllPages } from '@/network/pages';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const MAX_BACKUP_CONTACT_COUNT = 3;

export const backupContactsQuery: DataQuery<BackupContact[]> = {
  key: ['backupContacts'],
  fetchData: (api) =>
    fetchAllPages((query) => api.callOperation('get', '/backup-contacts', { query })),
};

export function buildBackupContactDeletion(contact: BackupContact): MutationDraft {
  return buildDeletion({
    path: '/backup-contacts/{id}',
    resource: 'backupContacts',
    recordId: contact.id,
    subject: contact.name,
  });
}
