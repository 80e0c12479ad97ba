import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/ui/Sheet';
import type { Tag } from '@/contract/api.gen';
import { getChangedFields } from '@/domain/changedFields';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useTagCreation } from '@/hooks/useTagCreation';
import { buildTagUpdate } from '@/services/tags';
import { tagFormSchema } from '@/validation/petForms';

import { ColourPicker } from './ColourPicker';

interface TagSheetProps {
  petId: string;
  /** Absent for a new tag. */
  tag?: Tag;
  onClose: () => void;
}

export function TagSheet({ petId, tag, onClose }: TagSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { defaultDesign, createTag } = useTagCreation(petId);
  const { label, caption, colour } = tag ?? defaultDesign;
  const form = useAppForm({
    schema: tagFormSchema,
    defaultValues: { label, caption, colour },
    async onSubmit(design) {
      if (tag)
        await outbox.submitMutation(
          buildTagUpdate(tag, getChangedFields({ label, caption, colour }, design)),
        );
      else router.push(`/tags/${(await createTag(design)).id}`);
      onClose();
    },
  });
  const { control } = form.methods;

  return (
    <Sheet title={tag ? t('tags.edit') : t('tags.new')} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={t('tags.label')}
        hint={t('tags.labelHint')}
      />
      <TextField
        control={control}
        name="caption"
        label={t('tags.caption')}
        hint={t('tags.captionHint')}
      />
      <FieldFrame label={t('petFields.colour')}>
        <Controller
          control={control}
          name="colour"
          render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
        />
      </FieldFrame>
      {tag ? (
        <SubmitButton form={form} />
      ) : (
        <SubmitButton form={form} label={t('tags.create')} offlineText={t('tags.createOffline')} />
      )}
    </Sheet>
  );
}
