import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PHONE_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { PendingState } from '@/components/pending/PendingState';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Pet } from '@/contract/api.gen';
import { getChangedFields } from '@/domain/changedFields';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { formatPhone } from '@/i18n/format';
import { mergeFields } from '@/query/recordChanges';
import { buildPetUpdate } from '@/services/pets';
import { lostDetailsFormSchema } from '@/validation/petForms';

import { LostReview } from './LostReview';

interface LostDetailsFormProps {
  pet: Pet;
}

/** The optional details after Mark Lost, and then their review. */
export function LostDetailsForm({ pet }: LostDetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const [reviewedPet, setReviewedPet] = useState<Pet | null>(null);
  const { lostDetails, contact } = pet;

  const form = useAppForm({
    schema: lostDetailsFormSchema,
    isReusable: true,
    defaultValues: {
      ...lostDetails,
      lastSeen: lostDetails.lastSeen ?? '',
      note: lostDetails.note ?? '',
      phone: formatPhone(contact.phone ?? ''),
    },
    async onSubmit({ phone, ...details }) {
      const fields = getChangedFields(
        { lostDetails, contact: { phone: contact.phone } },
        { lostDetails: details, contact: { phone } },
      );
      if (!reviewedPet) return setReviewedPet(mergeFields(pet, fields));
      await outbox.submitMutation(buildPetUpdate(pet, fields)).finally(() => setReviewedPet(null));
      allowLeaving();
      router.dismissTo(`/pets/${pet.id}/search`);
    },
  });
  const allowLeaving = useLeaveGuard(form.isDirty);
  const { control } = form.methods;

  if (reviewedPet) {
    return (
      <ScrollContent key="review" footer={<SubmitButton form={form} label={t('lost.publish')} />}>
        <LostReview pet={reviewedPet} />
        <Button variant="text" label={t('lost.editDetails')} onPress={() => setReviewedPet(null)} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent footer={<SubmitButton form={form} label={t('lost.review')} />}>
      <Notice
        icon="megaphone-outline"
        tone="danger"
        title={t('lost.marked', { name: pet.name })}
        text={t('lost.detailsReason')}
      />
      <TextField
        control={control}
        name="lastSeen"
        label={t('lost.lastSeen')}
        placeholder={t('lost.lastSeenExample')}
      />
      <TextField
        control={control}
        name="note"
        label={t('lost.note')}
        placeholder={t('lost.noteExample')}
        multiline
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        {...PHONE_INPUT}
        hint={contact.showPhone ? t('lost.phoneIsPublic') : undefined}
      />
      <ListGroup>
        {!contact.showPhone && (
          <SwitchField
            control={control}
            name="showPhone"
            label={t('lost.showPhone')}
            hint={t('lost.untilFound')}
          />
        )}
        {pet.medicalNotes && !pet.publicFields.includes('medicalNotes') && (
          <SwitchField
            control={control}
            name="showMedicalNotes"
            label={t('lost.showMedicalNotes')}
            hint={t('lost.untilFound')}
          />
        )}
      </ListGroup>
      <PendingState recordId={pet.id} isPublic />
    </ScrollContent>
  );
}
