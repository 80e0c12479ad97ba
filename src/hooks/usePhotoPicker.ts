import type { Pet } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { useAdapters } from '@/device/environment';
import { compressImage, type PhotoSource, pickImages, pickPhoto } from '@/device/pickers';
import type { PickedFile } from '@/domain/files';
import { buildPhotoCreation } from '@/services/photos';

import { useAccount } from './useAccount';
import { type Action, showErrorToast, useAction } from './useAction';

const MAX_SELECTION_COUNT = 20;

/** Picks one photo and compresses it. */
export function usePhotoPicker(onPick: (photo: PickedFile) => void): Action<[PhotoSource]> {
  const { files } = useAdapters();
  return useAction(async (source: PhotoSource) => {
    const photo = await pickPhoto(source, files);
    if (photo) onPick(photo);
  });
}

/** Picks several photos and queues each for the pet's gallery. A bad one does not stop the others. */
export function useGalleryPicker(pet: Pet): Action<[PhotoSource]> {
  const { outbox, files } = useAccount();
  return useAction(async (source: PhotoSource) => {
    for (const asset of await pickImages(source, MAX_SELECTION_COUNT)) {
      try {
        await outbox.enqueueMutation(
          buildPhotoCreation(pet, createId(), false),
          await compressImage(asset, files),
        );
      } catch (error) {
        showErrorToast(error);
      }
    }
  });
}
