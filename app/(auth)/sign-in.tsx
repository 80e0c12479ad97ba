import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmailForm } from '@/components/auth/EmailForm';
import { SignInHero } from '@/components/auth/SignInHero';
import { CodeForm } from '@/components/forms/CodeForm';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/design/tokens';
import { useSignIn } from '@/hooks/useSignIn';
import { useSessionStore } from '@/stores/sessionStore';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useSignIn();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return (
    <ScrollContent hero={<SignInHero />}>
      <StatusBar style="light" />
      <Column gap="lg" style={styles.content}>
        <Column gap="xs">
          <AppText role="heading" variant="title" isCentered>
            Pawhail
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('signIn.tagline')}
          </AppText>
        </Column>
        {hasExpired && <Notice icon="time-outline" tone="warning" text={t('signIn.expired')} />}
        {isCodeSent ? (
          <CodeForm
            recipient={email}
            submitLabel={t('signIn.submit')}
            changeRecipientLabel={t('signIn.changeEmail')}
            offlineText={t('signIn.offline')}
            onVerify={(code) => verifyCode(email, code)}
            onResend={() => requestCode(email)}
            onChangeRecipient={() => setProgress({ email, isCodeSent: false })}
          />
        ) : (
          <EmailForm
            initialEmail={email}
            onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
          />
        )}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.sm },
});
