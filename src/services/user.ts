import type { Capabilities, UnreadCounts, User, UserUpdate } from '@/contract/api.gen';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

export const userQuery: DataQuery<User> = {
  key: ['user'],
  fetchData: (api) => api.callOperation('get', '/me'),
};

export const capabilitiesQuery: DataQuery<Capabilities> = {
  key: ['capabilities'],
  fetchData: (api) => api.callOperation('get', '/capabilities'),
};

export const unreadCountsQuery: DataQuery<UnreadCounts> = {
  key: ['unreadCounts'],
  fetchData: (api) => api.callOperation('get', '/me/unread-counts'),
};

export function buildUserUpdate(user: User, fields: UserUpdate): MutationDraft {
  return {
    queue: 'records',
    label: 'updateSettings',
    subject: user.email,
    recordId: user.id,
    request: buildRequest('patch', '/me', { body: fields }),
    changes: [{ action: 'update', key: userQuery.key, id: user.id, fields }],
  };
}
