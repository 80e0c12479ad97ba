import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IDENTIFIER_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/navigation/Screen';
import { TagScanner } from '@/components/tags/TagScanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppForm } from '@/hooks/useAppForm';
import { useTagCreation } from '@/hooks/useTagCreation';
import { tagCodeFormSchema } from '@/validation/petForms';

export default function LinkTagRoute(): ReactNode {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const { createTag } = useTagCreation(petId);
  const form = useAppForm({
    schema: tagCodeFormSchema,
    defaultValues: { code: '' },
    onSubmit: async (fields) => router.replace(`/tags/${(await createTag(fields)).id}`),
  });

  function submitScannedCode(text: string): void {
    form.methods.setValue('code', text);
    form.submitForm();
  }

  return (
    <Screen title={t('tags.link')}>
      <ScrollContent
        footer={
          <SubmitButton
            form={form}
            label={t('tags.submitLink')}
            offlineText={t('tags.linkOffline')}
          />
        }
      >
        <TagScanner onScan={submitScannedCode} />
        <TextField
          control={form.methods.control}
          name="code"
          label={t('tags.code')}
          hint={t('tags.codeHint')}
          {...IDENTIFIER_INPUT}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
