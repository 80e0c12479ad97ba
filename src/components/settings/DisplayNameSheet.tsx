import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/ui/Sheet';
import type { User } from '@/contract/api.gen';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { buildUserUpdate } from '@/services/user';
import { displayNameFormSchema } from '@/validation/accountForms';

interface DisplayNameSheetProps {
  user: User;
  onClose: () => void;
}

export function DisplayNameSheet({ user, onClose }: DisplayNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const form = useAppForm({
    schema: displayNameFormSchema,
    defaultValues: { displayName: user.displayName },
    async onSubmit(fields) {
      await outbox.submitMutation(buildUserUpdate(user, fields));
      onClose();
    },
  });
  return (
    <Sheet title={t('settings.yourName')} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={form.methods.control}
        name="displayName"
        label={t('settings.displayName')}
        hint={t('settings.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}
