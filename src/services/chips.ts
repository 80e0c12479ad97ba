import type { Microchip } from '@/contract/api.gen';
import { groupCharacters } from '@/domain/text';
import { fetchAllPages } from '@/network/pages';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

export const chipsQuery: DataQuery<Microchip[]> = {
  key: ['chips'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/chips', { query })),
};

export function buildChipDeletion(chip: Microchip): MutationDraft {
  return buildDeletion({
    path: '/chips/{id}',
    resource: 'chips',
    recordId: chip.id,
    parentId: chip.petId,
    subject: groupCharacters(chip.number),
  });
}
