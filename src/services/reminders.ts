import type { Reminder, ReminderCreate, ReminderUpdate } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getCurrentInstant } from '@/domain/dates';
import { computeNextDueAt } from '@/domain/recurrence';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery, PagedQuery } from '@/query/queryTypes';
import type { RecordChange } from '@/query/recordChanges';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const openRemindersQuery: DataQuery<Reminder[]> = {
  key: ['reminders', 'open'],
  fetchData: (api) =>
    fetchAllPages((page) =>
      api.callOperation('get', '/reminders', { query: { ...page, done: false } }),
    ),
};

/** Paged, because a daily reminder adds one for every day. */
export const doneRemindersQuery: PagedQuery<Reminder> = {
  key: ['reminders', 'done'],
  fetchPage: (api, cursor) =>
    api.callOperation('get', '/reminders', { query: { cursor, done: true, limit: 200 } }),
};

export function buildReminderCreation(fields: Omit<ReminderCreate, 'id'>): MutationDraft {
  const body = { id: createId(), ...fields };
  const reminder: Reminder = {
    ...body,
    seriesStartAt: body.dueAt,
    state: 'scheduled',
    completedAt: null,
  };
  return {
    queue: 'records',
    label: 'createReminder',
    subject: body.title,
    recordId: body.id,
    parentId: body.petId,
    request: buildRequest('post', '/reminders', { body }),
    changes: [{ action: 'create', key: openRemindersQuery.key, record: reminder }],
  };
}

export function buildReminderUpdate(reminder: Reminder, fields: ReminderUpdate): MutationDraft {
  const seriesStartAt = fields.dueAt ?? (fields.repeat ? reminder.dueAt : reminder.seriesStartAt);
  return {
    queue: 'records',
    label: 'updateReminder',
    subject: fields.title ?? reminder.title,
    recordId: reminder.id,
    parentId: reminder.petId,
    request: buildRequest('patch', '/reminders/{id}', { path: { id: reminder.id }, body: fields }),
    changes: [
      {
        action: 'update',
        key: ['reminders'],
        id: reminder.id,
        fields: { ...fields, seriesStartAt },
      },
    ],
  };
}

export function buildReminderCompletion(reminder: Reminder): MutationDraft {
  const body = { nextId: createId(), completedAt: getCurrentInstant() };
  const doneReminder: Reminder = { ...reminder, state: 'done', completedAt: body.completedAt };
  const changes: RecordChange[] = [
    { action: 'delete', key: openRemindersQuery.key, id: reminder.id },
    { action: 'create', key: doneRemindersQuery.key, record: doneReminder },
  ];
  const nextDueAt = computeNextDueAt(reminder, body.completedAt);
  if (nextDueAt) {
    const nextReminder: Reminder = {
      ...reminder,
      id: body.nextId,
      dueAt: nextDueAt,
      state: 'scheduled',
    };
    changes.push({ action: 'create', key: openRemindersQuery.key, record: nextReminder });
  }
  return {
    queue: 'records',
    label: 'completeReminder',
    subject: reminder.title,
    recordId: reminder.id,
    parentId: reminder.petId,
    request: buildRequest('post', '/reminders/{id}/complete', { path: { id: reminder.id }, body }),
    changes,
  };
}

export function buildReminderDeletion({ id, petId, title }: Reminder): MutationDraft {
  return buildDeletion({
    path: '/reminders/{id}',
    resource: 'reminders',
    recordId: id,
    parentId: petId,
    subject: title,
  });
}
