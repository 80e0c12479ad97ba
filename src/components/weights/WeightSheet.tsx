import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { type WeightEntry, type WeightUnit, weightUnitValues } from '@/contract/api.gen';
import { getToday } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { useDeletion } from '@/hooks/useEnqueue';
import { formatNumber } from '@/i18n/format';
import { buildWeightCreation, buildWeightDeletion, buildWeightUpdate } from '@/services/weights';
import { weightFormSchema } from '@/validation/careForms';

interface WeightSheetProps {
  petId: string;
  /** Absent for a new entry. */
  entry?: WeightEntry;
  defaultUnit: WeightUnit;
  onClose: () => void;
}

export function WeightSheet({ petId, entry, defaultUnit, onClose }: WeightSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const deleteRecord = useDeletion({ onDeleted: onClose });
  const form = useAppForm({
    schema: weightFormSchema,
    defaultValues: {
      enteredValue: entry ? formatNumber(entry.enteredValue) : '',
      enteredUnit: entry?.enteredUnit ?? defaultUnit,
      measuredOn: entry?.measuredOn ?? getToday(),
    },
    async onSubmit(fields) {
      await outbox.submitMutation(
        entry ? buildWeightUpdate(entry, fields) : buildWeightCreation(petId, fields),
      );
      onClose();
    },
  });
  const { control } = form.methods;

  return (
    <Sheet
      title={entry ? t('weights.edit') : t('weights.add')}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="enteredValue"
        label={t('weights.title')}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
      />
      <ChoiceField
        control={control}
        name="enteredUnit"
        label={t('settings.units')}
        options={weightUnitValues}
        getLabel={(unit) => unit}
      />
      <DateTimeField
        control={control}
        name="measuredOn"
        label={t('common.date')}
        mode="date"
        maximumDate={getToday()}
      />
      <SubmitButton form={form} />
      {entry && (
        <Button
          variant="dangerText"
          label={t('common.delete')}
          onPress={() => deleteRecord(buildWeightDeletion(entry))}
        />
      )}
    </Sheet>
  );
}
