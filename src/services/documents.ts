import type { Document } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getCurrentInstant } from '@/domain/dates';
import { type PickedFile, splitFileName } from '@/domain/files';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const documentsQuery: DataQuery<Document[]> = {
  key: ['documents'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/documents', { query })),
};

export function buildDocumentCreation(
  petId: string,
  title: string,
  file: PickedFile,
): MutationDraft {
  const body = { id: createId(), petId, title, objectKey: '' };
  const document: Document = {
    ...body,
    mime: file.mime,
    extension: splitFileName(file.name).extension,
    sizeBytes: file.sizeBytes,
    createdAt: getCurrentInstant(),
  };
  return {
    queue: 'uploads',
    label: 'createDocument',
    subject: title,
    recordId: body.id,
    parentId: petId,
    request: buildRequest('post', '/documents', { body }),
    uploadField: 'objectKey',
    changes: [{ action: 'create', key: documentsQuery.key, record: document }],
  };
}

export function buildDocumentRename({ id, petId }: Document, title: string): MutationDraft {
  return {
    queue: 'records',
    label: 'renameDocument',
    subject: title,
    recordId: id,
    parentId: petId,
    request: buildRequest('patch', '/documents/{id}', { path: { id }, body: { title } }),
    changes: [{ action: 'update', key: documentsQuery.key, id, fields: { title } }],
  };
}

export function buildDocumentDeletion({ id, petId, title }: Document): MutationDraft {
  return buildDeletion({
    path: '/documents/{id}',
    resource: 'documents',
    recordId: id,
    parentId: petId,
    subject: title,
  });
}
