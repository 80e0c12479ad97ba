import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { FormFieldProps } from '@/components/forms/fieldProps';
import { TextField } from '@/components/forms/TextField';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/layout';
import { careFlagValues, type PublicField, sexValues } from '@/contract/api.gen';
import { getToday } from '@/domain/dates';
import { toggleItem } from '@/domain/lists';
import type { PetFormValues } from '@/validation/petForms';

import type { PetFieldProps } from './petFieldProps';
import { SpeciesField } from './SpeciesField';
import { VisibilityToggle } from './VisibilityToggle';

const SEX_OPTIONS = [...sexValues, 'unknown'] as const;

export function DescriptionFields({ control }: PetFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: publicFields, onChange: setPublicFields } = useController({
    control,
    name: 'publicFields',
  }).field;
  const { value: careFlags, onChange: setCareFlags } = useController({
    control,
    name: 'careFlags',
  }).field;

  function getFieldProps(name: PublicField): FormFieldProps<PetFormValues> {
    const label = t(`petFields.${name}`);
    const accessory = (
      <VisibilityToggle
        label={label}
        isPublic={publicFields.includes(name)}
        onChange={() => setPublicFields(toggleItem(publicFields, name))}
      />
    );
    return { control, name, label, accessory };
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('common.required')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SpeciesField {...getFieldProps('species')} />
      <TextField {...getFieldProps('breed')} autoCapitalize="words" />
      <ChoiceField
        {...getFieldProps('sex')}
        options={SEX_OPTIONS}
        getLabel={(sex) => t(`sexes.${sex}`)}
      />
      <DateTimeField
        {...getFieldProps('birthDate')}
        mode="date"
        maximumDate={getToday()}
        isOptional
      />
      <TextField {...getFieldProps('colour')} />
      <TextField {...getFieldProps('medicalNotes')} multiline />
      <FieldFrame label={t('editor.careFlags')} hint={t('editor.careFlagsHint')}>
        <Row wraps gap="sm">
          {careFlagValues.map((flag) => (
            <Chip
              key={flag}
              role="checkbox"
              label={t(`careFlags.${flag}`)}
              isSelected={careFlags.includes(flag)}
              onPress={() => setCareFlags(toggleItem(careFlags, flag))}
            />
          ))}
        </Row>
      </FieldFrame>
    </>
  );
}
