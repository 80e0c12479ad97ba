import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Pet } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { getChangedFields } from '@/domain/changedFields';
import type { PickedFile } from '@/domain/files';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { buildPetCreation, buildPetUpdate } from '@/services/pets';
import { buildPhotoCreation } from '@/services/photos';
import { getPetFormValues, petFormSchema } from '@/validation/petForms';

import { ContactFields } from './ContactFields';
import { CoverPhotoField } from './CoverPhotoField';
import { DescriptionFields } from './DescriptionFields';
import { PetActions } from './PetActions';

interface PetEditorProps {
  /** Absent for a new pet. */
  pet?: Pet;
}

export function PetEditor({ pet }: PetEditorProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [petId] = useState(() => pet?.id ?? createId());
  // The changes are relative to what the form first showed, not to what a refetch brings later.
  const [initialValues] = useState(() => getPetFormValues(pet));
  const [coverPhoto, setCoverPhotoFile] = useState<PickedFile | null>(null);

  const form = useAppForm({
    schema: petFormSchema,
    defaultValues: initialValues,
    async onSubmit(fields) {
      await outbox.submitMutation(
        pet
          ? buildPetUpdate(pet, getChangedFields(petFormSchema.parse(initialValues), fields))
          : buildPetCreation(petId, fields),
      );
      if (coverPhoto)
        await outbox.enqueueMutation(
          buildPhotoCreation({ id: petId, name: fields.name }, createId(), true),
          coverPhoto,
        );
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty || coverPhoto !== null);
  const { control } = form.methods;
  const species = useWatch({ control, name: 'species' });

  return (
    <Screen title={pet ? t('editor.editTitle', { name: pet.name }) : t('editor.newTitle')}>
      <ScrollContent footer={<SubmitButton form={form} />}>
        <CoverPhotoField
          pet={{ species, coverPhotoId: pet?.coverPhotoId ?? null }}
          pickedPhoto={coverPhoto}
          onPick={setCoverPhotoFile}
        />
        <DescriptionFields control={control} />
        <ContactFields control={control} />
        {pet && <PetActions pet={pet} allowLeaving={allowLeaving} />}
      </ScrollContent>
    </Screen>
  );
}
