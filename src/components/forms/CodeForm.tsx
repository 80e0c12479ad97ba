import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { FONTS } from '@/design/tokens';
import { showToast, useAction } from '@/hooks/useAction';
import { useAppForm } from '@/hooks/useAppForm';
import { codeFormSchema } from '@/validation/accountForms';

import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';

interface CodeFormProps {
  /** The e-mail address or phone number to which the code went. */
  recipient: string;
  submitLabel: string;
  changeRecipientLabel: string;
  offlineText: string;
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeRecipient: () => void;
}

export function CodeForm(props: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => props.onVerify(code),
  });
  const resending = useAction(async () => {
    await props.onResend();
    form.methods.reset();
    showToast(t('code.resent'));
  });
  return (
    <Column>
      <AppText isCentered>{t('code.sentTo', { recipient: props.recipient })}</AppText>
      <TextField
        control={form.methods.control}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
      <SubmitButton form={form} label={props.submitLabel} offlineText={props.offlineText} />
      <Row wraps gap="none">
        <Button
          variant="text"
          isCompact
          fills
          label={t('code.resend')}
          onPress={resending.run}
          isLoading={resending.isRunning}
        />
        <Button
          variant="text"
          isCompact
          fills
          label={props.changeRecipientLabel}
          onPress={props.onChangeRecipient}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 20, letterSpacing: 6, textAlign: 'center' },
});
