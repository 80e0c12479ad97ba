import type { InfiniteData } from '@tanstack/react-query';

import { isPlainObject } from '@/domain/changedFields';
import type { Page } from '@/network/pages';

import type { ResourceKey } from './queryKeys';

interface IdentifiedRecord {
  id: string;
}

/** The effect of an edit on every cached query whose key starts with key. */
export type RecordChange =
  | { action: 'create'; key: ResourceKey; record: IdentifiedRecord }
  | { action: 'update'; key: ResourceKey; id: string; fields: object }
  | { action: 'delete'; key: ResourceKey; id: string };

export function isPagedData(data: unknown): data is InfiniteData<Page<IdentifiedRecord>> {
  return isPlainObject(data) && 'pages' in data;
}

/**
 * Applies changes to a query's data: a list, a paged list or one record. Applying a change that
 * the data already has is harmless.
 */
export function applyChanges<Data>(data: Data, changes: RecordChange[]): Data {
  return changes.reduce<unknown>(applyChange, data) as Data;
}

function applyChange(data: unknown, change: RecordChange): unknown {
  if (Array.isArray(data)) return applyToList(data as IdentifiedRecord[], change);
  if (isPagedData(data)) {
    const pages = data.pages.map((page, index) =>
      change.action === 'create' && index > 0
        ? page
        : { ...page, items: applyToList(page.items, change) },
    );
    return { ...data, pages };
  }
  const isUpdatedRecord =
    change.action === 'update' && isPlainObject(data) && data.id === change.id;
  return isUpdatedRecord ? mergeFields(data, change.fields) : data;
}

function applyToList(records: IdentifiedRecord[], change: RecordChange): IdentifiedRecord[] {
  switch (change.action) {
    case 'create':
      return records.some((record) => record.id === change.record.id)
        ? records
        : [change.record, ...records];
    case 'update':
      return records.map((record) =>
        record.id === change.id ? mergeFields(record, change.fields) : record,
      );
    case 'delete':
      return records.filter((record) => record.id !== change.id);
  }
}

/** Merges as the API's PATCH does: a nested object keeps the fields that are not given. */
export function mergeFields<Target extends object>(target: Target, fields: object): Target {
  const merged = { ...target } as Record<string, unknown>;
  for (const [name, value] of Object.entries(fields)) {
    const currentValue = merged[name];
    merged[name] =
      isPlainObject(currentValue) && isPlainObject(value)
        ? mergeFields(currentValue, value)
        : value;
  }
  return merged as Target;
}
