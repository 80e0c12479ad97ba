import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { IDENTIFIER_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { chipBrandValues } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { openExternalUrl } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useCacheInsert, useServerData } from '@/hooks/useServerData';
import { chipsQuery } from '@/services/chips';
import { capabilitiesQuery } from '@/services/user';
import { chipFormSchema } from '@/validation/petForms';

import { getBrandName } from './brands';

interface ChipSheetProps {
  petId: string;
  onClose: () => void;
}

export function ChipSheet({ petId, onClose }: ChipSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const insertChip = useCacheInsert(chipsQuery);
  const supportEmail = useServerData(capabilitiesQuery).data?.supportEmail;
  // Keeping the id makes a second try after a lost response succeed instead of being a duplicate.
  const [id] = useState(createId);
  const form = useAppForm({
    schema: chipFormSchema,
    defaultValues: { number: '', brand: 'other' },
    async onSubmit(fields) {
      insertChip(await api.callOperation('post', '/chips', { body: { id, petId, ...fields } }));
      onClose();
    },
  });
  const { control, formState } = form.methods;
  const isDuplicate = formState.errors.root?.type === 'chip_already_registered';

  return (
    <Sheet title={t('chips.register')} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={control}
        name="number"
        label={t('chips.number')}
        hint={t('chips.numberHint')}
        {...IDENTIFIER_INPUT}
      />
      <ChoiceField
        control={control}
        name="brand"
        label={t('chips.brand')}
        options={chipBrandValues}
        getLabel={getBrandName}
      />
      <SubmitButton form={form} label={t('chips.submit')} offlineText={t('chips.offline')} />
      {isDuplicate && supportEmail && (
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('chips.support', { email: supportEmail })}
          onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
        />
      )}
    </Sheet>
  );
}
