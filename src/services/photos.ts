import type { Pet, Photo } from '@/contract/api.gen';
import { getCurrentInstant } from '@/domain/dates';
import { fetchAllPages } from '@/network/pages';
import { buildRequest } from '@/network/request';
import type { DataQuery } from '@/query/queryTypes';
import type { RecordChange } from '@/query/recordChanges';
import type { MutationDraft } from '@/queue/mutation';
import { Outbox } from '@/queue/Outbox';

import { buildDeletion } from './deletion';
import { buildPetUpdate, petsQuery } from './pets';

type PetReference = Pick<Pet, 'id' | 'name'>;

export const photosQuery: DataQuery<Photo[]> = {
  key: ['photos'],
  fetchData: (api) => fetchAllPages((query) => api.callOperation('get', '/photos', { query })),
};

export function buildPhotoCreation(
  pet: PetReference,
  id: string,
  setAsCover: boolean,
): MutationDraft {
  const photo: Photo = {
    id,
    petId: pet.id,
    objectKey: '',
    width: 0,
    height: 0,
    createdAt: getCurrentInstant(),
  };
  const coverChange: RecordChange = {
    action: 'update',
    key: petsQuery.key,
    id: pet.id,
    fields: { coverPhotoId: id },
  };
  return {
    queue: 'uploads',
    label: setAsCover ? 'createCoverPhoto' : 'createPhoto',
    subject: pet.name,
    recordId: id,
    parentId: pet.id,
    request: buildRequest('post', '/photos', {
      body: { id, petId: pet.id, objectKey: '', setAsCover },
    }),
    uploadField: 'objectKey',
    changes: [
      { action: 'create', key: photosQuery.key, record: photo },
      ...(setAsCover ? [coverChange] : []),
    ],
  };
}

export function buildPhotoDeletion(photo: Photo, subject: string): MutationDraft {
  return buildDeletion({
    path: '/photos/{id}',
    resource: 'photos',
    recordId: photo.id,
    parentId: photo.petId,
    subject,
  });
}

/**
 * For a queued photo, the choice becomes part of its upload. The pet's other queued uploads lose
 * it, so that none of them can replace the cover later.
 */
export async function setCoverPhoto(
  outbox: Outbox,
  pet: PetReference,
  photoId: string,
): Promise<void> {
  const uploads = outbox.store
    .listMutations()
    .filter(
      ({ label, parentId }) =>
        parentId === pet.id && (label === 'createPhoto' || label === 'createCoverPhoto'),
    );
  await Promise.all(
    uploads.map((upload) =>
      outbox.store.saveMutation({
        ...upload,
        ...buildPhotoCreation(pet, upload.recordId, upload.recordId === photoId),
      }),
    ),
  );
  if (!uploads.some((upload) => upload.recordId === photoId)) {
    await outbox.enqueueMutation({
      ...buildPetUpdate(pet, { coverPhotoId: photoId }),
      parentId: photoId,
    });
  }
}
