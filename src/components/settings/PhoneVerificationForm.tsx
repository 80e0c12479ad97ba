import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/forms/CodeForm';
import { PHONE_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import type { User } from '@/contract/api.gen';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import { formatPhone } from '@/i18n/format';
import { userQuery } from '@/services/user';
import { phoneFormSchema } from '@/validation/accountForms';

interface PhoneVerificationFormProps {
  user: User;
}

export function PhoneVerificationForm({ user }: PhoneVerificationFormProps): ReactNode {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const offlineText = t('phone.offline');

  async function requestCode(phone: string): Promise<void> {
    queryClient.setQueryData(
      userQuery.key,
      await api.callOperation('post', '/me/phone/code', { body: { phone } }),
    );
    setCodeRecipient(phone);
  }

  async function verifyCode(code: string): Promise<void> {
    queryClient.setQueryData(
      userQuery.key,
      await api.callOperation('post', '/me/phone/verify', { body: { code } }),
    );
    showToast(t('phone.success'));
    goBack();
  }

  const form = useAppForm({
    schema: phoneFormSchema,
    isReusable: true,
    defaultValues: { phone: formatPhone(user.phone ?? '') },
    onSubmit: ({ phone }) => requestCode(phone),
  });

  if (codeRecipient) {
    return (
      <CodeForm
        recipient={formatPhone(codeRecipient)}
        submitLabel={t('phone.verify')}
        changeRecipientLabel={t('phone.change')}
        offlineText={offlineText}
        onVerify={verifyCode}
        onResend={() => requestCode(codeRecipient)}
        onChangeRecipient={() => setCodeRecipient(null)}
      />
    );
  }
  return (
    <>
      <AppText color="textSecondary" isCentered>
        {t('phone.explanation')}
      </AppText>
      <TextField
        control={form.methods.control}
        name="phone"
        label={t('common.phone')}
        hint={user.phoneVerified ? t('phone.changeWarning') : undefined}
        {...PHONE_INPUT}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('phone.sendCode')} offlineText={offlineText} />
    </>
  );
}
