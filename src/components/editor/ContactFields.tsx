import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT, PHONE_INPUT } from '@/components/forms/inputPresets';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';

import type { PetFieldProps } from './petFieldProps';
import { VisibilityToggle } from './VisibilityToggle';

export function ContactFields({ control }: PetFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: showPhone, onChange: setShowPhone } = useController({
    control,
    name: 'contact.showPhone',
  }).field;
  const { value: showEmail, onChange: setShowEmail } = useController({
    control,
    name: 'contact.showEmail',
  }).field;
  const hasPublicPhone = useWatch({ control, name: 'contact.phone' }) !== '' && showPhone;
  const phoneLabel = t('common.phone');
  const emailLabel = t('common.email');

  return (
    <>
      <SectionTitle title={t('editor.contact')} />
      <TextField
        control={control}
        name="contact.phone"
        label={phoneLabel}
        {...PHONE_INPUT}
        accessory={
          <VisibilityToggle label={phoneLabel} isPublic={showPhone} onChange={setShowPhone} />
        }
      />
      <TextField
        control={control}
        name="contact.email"
        label={emailLabel}
        {...EMAIL_INPUT}
        accessory={
          <VisibilityToggle label={emailLabel} isPublic={showEmail} onChange={setShowEmail} />
        }
      />
      {!hasPublicPhone && <Notice icon="call-outline" text={t('editor.phoneAdvice')} />}
    </>
  );
}
