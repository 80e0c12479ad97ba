import type { WeightEntry, WeightEntryUpdate } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getChangedFields } from '@/domain/changedFields';
import { getCurrentInstant } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { convertToKilograms, roundToHundredths } from '@/domain/weights';
import { formatDate, formatWeight } from '@/i18n/format';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

type WeightFields = Required<WeightEntryUpdate>;

export const weightsQuery: DataQuery<WeightEntry[]> = {
  key: ['weights'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/weights', { query })),
};

function computeKilograms({ enteredValue, enteredUnit }: WeightFields): number {
  return roundToHundredths(convertToKilograms(enteredValue, enteredUnit));
}

function describeEntry({ enteredValue, enteredUnit, measuredOn }: WeightFields): string {
  return joinDetails([formatWeight(enteredValue, enteredUnit), formatDate(measuredOn)]);
}

export function buildWeightCreation(petId: string, fields: WeightFields): MutationDraft {
  const body = { id: createId(), petId, ...fields };
  const entry: WeightEntry = {
    ...body,
    kg: computeKilograms(fields),
    createdAt: getCurrentInstant(),
  };
  return {
    queue: 'records',
    label: 'createWeight',
    subject: describeEntry(fields),
    recordId: body.id,
    parentId: petId,
    request: buildRequest('post', '/weights', { body }),
    changes: [{ action: 'create', key: weightsQuery.key, record: entry }],
  };
}

export function buildWeightUpdate(entry: WeightEntry, fields: WeightFields): MutationDraft {
  return {
    queue: 'records',
    label: 'updateWeight',
    subject: describeEntry(fields),
    recordId: entry.id,
    parentId: entry.petId,
    request: buildRequest('patch', '/weights/{id}', {
      path: { id: entry.id },
      body: getChangedFields(entry, fields),
    }),
    changes: [
      {
        action: 'update',
        key: weightsQuery.key,
        id: entry.id,
        fields: { ...fields, kg: computeKilograms(fields) },
      },
    ],
  };
}

export function buildWeightDeletion(entry: WeightEntry): MutationDraft {
  return buildDeletion({
    path: '/weights/{id}',
    resource: 'weights',
    recordId: entry.id,
    parentId: entry.petId,
    subject: describeEntry(entry),
  });
}
