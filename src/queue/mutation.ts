import type { ErrorDetails } from '@/domain/errors';
import type { MutationLabel } from '@/i18n/i18n';
import type { ApiRequest } from '@/network/request';
import type { RecordChange } from '@/query/recordChanges';

/** Separate queues, so that Mark Lost never waits behind a file or a rate-limited post. */
export const QUEUE_NAMES = ['records', 'uploads', 'community'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** One edit, as plain data. */
export interface MutationDraft {
  queue: QueueName;
  /** With subject, describes the edit in the list of pending changes. */
  label: MutationLabel;
  subject: string;
  /** The record whose row shows the edit's state. */
  recordId: string;
  /** The pet or post that must exist on the server first. */
  parentId?: string;
  request: ApiRequest;
  /** The body field that receives the object key of the record's file, which is uploaded first. */
  uploadField?: 'objectKey' | 'photoKey';
  changes: RecordChange[];
}

/** The stored form. Changing it needs a new formatVersion and a migration in MutationStore. */
export interface QueuedMutation extends MutationDraft {
  formatVersion: 1;
  /** Increases with each edit, across all queues. */
  sequence: number;
  rejection?: ErrorDetails;
}

function isCreation(mutation: MutationDraft, id: string | undefined): boolean {
  return mutation.changes.some((change) => change.action === 'create' && change.record.id === id);
}

/** Whether mutation needs a record that the earlier mutation creates. */
export function dependsOn(mutation: QueuedMutation, earlier: QueuedMutation): boolean {
  return (
    earlier.sequence < mutation.sequence &&
    (isCreation(earlier, mutation.recordId) || isCreation(earlier, mutation.parentId))
  );
}

/** Edits to a deleted record's children, and what would hold up the deletion: its upload or a rejection. */
export function isObsoleteAfterDeletion(mutation: QueuedMutation, deletedId: string): boolean {
  return (
    mutation.parentId === deletedId ||
    (mutation.recordId === deletedId && Boolean(mutation.uploadField ?? mutation.rejection))
  );
}

/** A rejected edit does not show as applied, but a rejected new record keeps its row. */
export function getVisibleChanges(mutation: QueuedMutation): RecordChange[] {
  if (!mutation.rejection) return mutation.changes;
  return mutation.changes.filter(
    (change) => change.action === 'create' && change.record.id === mutation.recordId,
  );
}
