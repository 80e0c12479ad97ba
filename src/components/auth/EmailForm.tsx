import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT } from '@/components/forms/inputPresets';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { useAction } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useSignIn } from '@/hooks/useSignIn';
import { emailFormSchema } from '@/validation/accountForms';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const { requestCode, signInWithGoogle } = useSignIn();
  const isOnline = useIsOnline();
  const googleSignIn = useAction(async () => signInWithGoogle?.());
  const form = useAppForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <Column>
      <TextField
        control={form.methods.control}
        name="email"
        label={t('common.email')}
        placeholder={t('signIn.emailExample')}
        {...EMAIL_INPUT}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} offlineText={t('signIn.offline')} />
      {signInWithGoogle && (
        <>
          <AppText variant="caption" isCentered>
            {t('signIn.or')}
          </AppText>
          <Button
            variant="secondary"
            icon="logo-google"
            label={t('signIn.google')}
            onPress={googleSignIn.run}
            isLoading={googleSignIn.isRunning}
            isDisabled={!isOnline}
          />
        </>
      )}
    </Column>
  );
}
