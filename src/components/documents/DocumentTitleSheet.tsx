import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/ui/Sheet';
import type { PickedFile } from '@/domain/files';
import { joinDetails } from '@/domain/text';
import { useAppForm } from '@/hooks/useAppForm';
import { formatFileSize } from '@/i18n/format';
import { documentFormSchema } from '@/validation/careForms';

interface DocumentTitleSheetProps {
  heading: string;
  initialTitle: string;
  /** A picked file that closing the sheet would lose. */
  file?: PickedFile;
  onSave: (title: string) => Promise<unknown>;
  onClose: () => void;
}

export function DocumentTitleSheet({
  heading,
  initialTitle,
  file,
  onSave,
  onClose,
}: DocumentTitleSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: documentFormSchema,
    defaultValues: { title: initialTitle },
    async onSubmit({ title }) {
      await onSave(title);
      onClose();
    },
  });
  return (
    <Sheet title={heading} isDirty={form.isDirty || file !== undefined} onClose={onClose}>
      <TextField
        control={form.methods.control}
        name="title"
        label={t('common.title')}
        hint={file && joinDetails([file.name, formatFileSize(file.sizeBytes)])}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}
