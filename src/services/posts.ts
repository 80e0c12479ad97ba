import type { Comment, OwnerCard, Pet, Post, User } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getCurrentInstant } from '@/domain/dates';
import { buildRequest } from '@/network/request';
import type { DataQuery, PagedQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const feedQuery: PagedQuery<Post> = {
  key: ['posts', 'feed'],
  fetchPage: (api, cursor) => api.callOperation('get', '/posts', { query: { cursor, limit: 20 } }),
};

export function buildAuthorPostsQuery(authorId: string): PagedQuery<Post> {
  return {
    key: ['posts', 'author', authorId],
    fetchPage: (api, cursor) =>
      api.callOperation('get', '/posts', { query: { cursor, authorId, limit: 20 } }),
  };
}

export function buildPostQuery(id: string): DataQuery<Post> {
  return {
    key: ['posts', 'detail', id],
    fetchData: (api) => api.callOperation('get', '/posts/{id}', { path: { id } }),
  };
}

export function buildCommentsQuery(id: string): PagedQuery<Comment> {
  return {
    key: ['comments', 'post', id],
    fetchPage: (api, cursor) =>
      api.callOperation('get', '/posts/{id}/comments', { path: { id }, query: { cursor } }),
  };
}

function toOwnerCard({ id, displayName, createdAt }: User): OwnerCard {
  return { id, displayName, memberSince: createdAt };
}

export function buildPostCreation(
  author: User,
  text: string,
  attachments: { hasPhoto?: boolean; pet?: Pet },
): MutationDraft {
  const { hasPhoto, pet } = attachments;
  const post: Post = {
    id: createId(),
    author: toOwnerCard(author),
    text,
    photoPath: null,
    pet: pet ? { name: pet.name, status: pet.status, url: null } : null,
    commentCount: 0,
    createdAt: getCurrentInstant(),
  };
  return {
    queue: 'community',
    label: 'createPost',
    subject: text,
    recordId: post.id,
    parentId: pet?.id,
    request: buildRequest('post', '/posts', { body: { id: post.id, text, petId: pet?.id } }),
    uploadField: hasPhoto ? 'photoKey' : undefined,
    changes: [{ action: 'create', key: feedQuery.key, record: post }],
  };
}

export function buildPostDeletion(post: Post): MutationDraft {
  return buildDeletion({
    queue: 'community',
    path: '/posts/{id}',
    resource: 'posts',
    recordId: post.id,
    subject: post.text,
  });
}

export function buildCommentCreation(author: User, postId: string, text: string): MutationDraft {
  const comment: Comment = {
    id: createId(),
    postId,
    author: toOwnerCard(author),
    text,
    createdAt: getCurrentInstant(),
  };
  return {
    queue: 'community',
    label: 'createComment',
    subject: text,
    recordId: comment.id,
    parentId: postId,
    request: buildRequest('post', '/posts/{id}/comments', {
      path: { id: postId },
      body: { id: comment.id, text },
    }),
    changes: [{ action: 'create', key: buildCommentsQuery(postId).key, record: comment }],
  };
}

export function buildCommentDeletion({ id, postId, text }: Comment): MutationDraft {
  return buildDeletion({
    queue: 'community',
    path: '/comments/{id}',
    resource: 'comments',
    recordId: id,
    parentId: postId,
    subject: text,
  });
}
