import type { Conversation, Message } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getCurrentInstant } from '@/domain/dates';
import { buildRequest } from '@/network/request';
import type { PagedQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

/** A conversation is identified by its peer. */
export const conversationsQuery: PagedQuery<Conversation & { id: string }> = {
  key: ['messages', 'conversations'],
  async fetchPage(api, cursor) {
    const page = await api.callOperation('get', '/conversations', { query: { cursor } });
    return {
      ...page,
      items: page.items.map((conversation) => ({ ...conversation, id: conversation.peer.id })),
    };
  },
};

export function buildThreadQuery(peerId: string): PagedQuery<Message> {
  return {
    key: ['messages', 'thread', peerId],
    fetchPage: (api, cursor) =>
      api.callOperation('get', '/messages', { query: { cursor, peerId } }),
  };
}

export function buildMessageCreation(fromId: string, toId: string, text: string): MutationDraft {
  const body = { id: createId(), toId, text };
  const message: Message = { ...body, fromId, read: false, createdAt: getCurrentInstant() };
  return {
    queue: 'community',
    label: 'sendMessage',
    subject: text,
    recordId: body.id,
    request: buildRequest('post', '/messages', { body }),
    changes: [{ action: 'create', key: buildThreadQuery(toId).key, record: message }],
  };
}

/** Marks the peer's messages as read, up to and including latestMessage. */
export function buildReadReceipt(latestMessage: Message): MutationDraft {
  const { id, fromId, text, createdAt } = latestMessage;
  return {
    queue: 'community',
    label: 'markRead',
    subject: text,
    recordId: id,
    request: buildRequest('post', '/conversations/{userId}/read', {
      path: { userId: fromId },
      body: { until: createdAt },
    }),
    changes: [
      { action: 'update', key: buildThreadQuery(fromId).key, id, fields: { read: true } },
      { action: 'update', key: conversationsQuery.key, id: fromId, fields: { unreadCount: 0 } },
    ],
  };
}
