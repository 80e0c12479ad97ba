import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { createId } from '@/device/createId';
import { AppError } from '@/domain/errors';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useCacheInsert, useServerData } from '@/hooks/useServerData';
import { backupContactsQuery } from '@/services/backupContacts';
import { capabilitiesQuery } from '@/services/user';
import { backupContactFormSchema } from '@/validation/accountForms';

interface BackupContactSheetProps {
  onClose: () => void;
}

export function BackupContactSheet({ onClose }: BackupContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const insertContact = useCacheInsert(backupContactsQuery);
  const isSmsUnavailable = useServerData(capabilitiesQuery).data?.smsAvailable === false;
  const [id] = useState(createId);
  const form = useAppForm({
    schema: backupContactFormSchema,
    defaultValues: { name: '', address: '' },
    async onSubmit(fields) {
      if (isSmsUnavailable && !fields.address.includes('@'))
        throw new AppError({ code: 'sms_unavailable' });
      insertContact(
        await api.callOperation('post', '/backup-contacts', { body: { id, ...fields } }),
      );
      onClose();
    },
  });
  const { control } = form.methods;

  return (
    <Sheet title={t('backups.add')} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.methods.setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('backups.address')}
        hint={t('backups.addressHint')}
        {...EMAIL_INPUT}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('backups.invite')} offlineText={t('backups.offline')} />
    </Sheet>
  );
}
