import type { Delivery, ScanEvent, ScanMessage } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getCurrentInstant } from '@/domain/dates';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import { invalidateResources } from '@/query/queryKeys';
import type { DataQuery, PagedQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import type { Account } from './account';

type ScanEventWithDeliveries = ScanEvent & { deliveries: Delivery[] };

export const scansQuery: PagedQuery<ScanEvent> = {
  key: ['scans', 'list'],
  fetchPage: (api, cursor) => api.callOperation('get', '/scans', { query: { cursor } }),
};

export function buildScanQuery(id: string): DataQuery<ScanEventWithDeliveries> {
  return {
    key: ['scans', 'detail', id],
    async fetchData(api) {
      const { event, deliveries } = await api.callOperation('get', '/scans/{id}', { path: { id } });
      return { ...event, deliveries };
    },
  };
}

/** A list of its own, newest first, so that a queued reply can join it. */
export function buildScanMessagesQuery(id: string): DataQuery<ScanMessage[]> {
  return {
    key: ['scans', 'messages', id],
    fetchData: async (api) =>
      (await api.callOperation('get', '/scans/{id}', { path: { id } })).messages.reverse(),
  };
}

/** The events with a location that was shared since the pet was marked lost. */
export function buildSightingsQuery(petId: string, locatedSince: string): DataQuery<ScanEvent[]> {
  return {
    key: ['scans', 'sightings', `${petId}/${locatedSince}`],
    fetchData: (api) =>
      fetchAllPages((page) =>
        api.callOperation('get', '/scans', { query: { ...page, petId, locatedSince } }),
      ),
  };
}

export function buildScanOpening(
  { id, petId, lastActivityAt }: ScanEvent,
  petName: string,
): MutationDraft {
  return {
    queue: 'records',
    label: 'openAlert',
    subject: petName,
    recordId: id,
    parentId: petId,
    request: buildRequest('post', '/scans/{id}/open', { path: { id }, body: { lastActivityAt } }),
    changes: [{ action: 'update', key: ['scans'], id, fields: { openedAt: getCurrentInstant() } }],
  };
}

export function buildScanReply(event: ScanEvent, text: string): MutationDraft {
  const message: ScanMessage = {
    id: createId(),
    sender: 'owner',
    text,
    createdAt: getCurrentInstant(),
    readAt: null,
  };
  return {
    queue: 'records',
    label: 'replyToFinder',
    subject: text,
    recordId: message.id,
    parentId: event.petId,
    request: buildRequest('post', '/scans/{id}/messages', {
      path: { id: event.id },
      body: { id: message.id, text },
    }),
    changes: [{ action: 'create', key: buildScanMessagesQuery(event.id).key, record: message }],
  };
}

/** A shared link can bring hundreds of views, which no one would open one by one. */
export async function openRoutineAlerts(
  { api, queryClient }: Account,
  latestEvent: ScanEvent,
): Promise<void> {
  await api.callOperation('post', '/me/routine-alerts/open', {
    body: { lastActivityAt: latestEvent.lastActivityAt },
  });
  await invalidateResources(queryClient, ['scans']);
}
