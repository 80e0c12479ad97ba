import type { ContactCard, Pet, PetCreate, PetStatus, PetUpdate } from '@/contract/api.gen';
import { getCurrentInstant } from '@/domain/dates';
import { EMPTY_LOST_DETAILS } from '@/domain/pets';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { MutationDraft } from '@/queue/mutation';

import { buildDeletion } from './deletion';

type PetFields = Required<Omit<PetCreate, 'id' | 'status' | 'contact'>> & {
  contact: ContactCard;
};

export const petsQuery: DataQuery<Pet[]> = {
  key: ['pets'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/pets', { query })),
};

export function buildPetCreation(id: string, fields: PetFields): MutationDraft {
  const createdAt = getCurrentInstant();
  // The server assigns publicId and publicUrl.
  const pet: Pet = {
    ...fields,
    id,
    publicId: '',
    publicUrl: '',
    status: 'safe',
    lostSince: null,
    lostDetails: EMPTY_LOST_DETAILS,
    coverPhotoId: null,
    createdAt,
    updatedAt: createdAt,
  };
  return {
    queue: 'records',
    label: 'createPet',
    subject: fields.name,
    recordId: id,
    request: buildRequest('post', '/pets', { body: { id, ...fields } }),
    changes: [{ action: 'create', key: petsQuery.key, record: pet }],
  };
}

export function buildPetUpdate(
  { id, name }: Pick<Pet, 'id' | 'name'>,
  fields: PetUpdate,
): MutationDraft {
  return {
    queue: 'records',
    label: 'updatePet',
    subject: name,
    recordId: id,
    request: buildRequest('patch', '/pets/{id}', { path: { id }, body: fields }),
    changes: [{ action: 'update', key: petsQuery.key, id, fields }],
  };
}

export function buildPetStatusUpdate(pet: Pet, status: PetStatus): MutationDraft {
  const isLost = status === 'lost';
  const fields: Partial<Pet> = {
    status,
    lostSince: isLost ? getCurrentInstant() : null,
    lostDetails: EMPTY_LOST_DETAILS,
  };
  return {
    ...buildPetUpdate(pet, { status }),
    label: isLost ? 'markLost' : 'markFound',
    changes: [{ action: 'update', key: petsQuery.key, id: pet.id, fields }],
  };
}

export function buildPetDeletion(pet: Pet): MutationDraft {
  return buildDeletion({
    path: '/pets/{id}',
    resource: 'pets',
    recordId: pet.id,
    subject: pet.name,
  });
}
