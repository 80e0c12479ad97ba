import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { useInputStyle } from '@/components/forms/useInputStyle';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';
import { SIZES } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { MutationDraft } from '@/queue/mutation';
import { buildTextSchema } from '@/validation/fields';

interface ComposerProps {
  label: string;
  maxLength: number;
  buildMutation: (text: string) => MutationDraft;
}

/** The input bar of a reply, a comment or a message. */
export function Composer({ label, maxLength, buildMutation }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { outbox } = useAccount();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState('');
  const parsedText = buildTextSchema(maxLength).safeParse(text);
  const inputStyle = useInputStyle(!parsedText.success);
  useLeaveGuard(text.trim() !== '');
  const sending = useAction(async () => {
    await outbox.enqueueMutation(buildMutation(text.trim()));
    setText('');
  });

  return (
    <>
      {parsedText.error && (
        <AppText role="alert" variant="caption" color="danger">
          {parsedText.error.issues[0]?.message}
        </AppText>
      )}
      <Row gap="sm">
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          multiline
          value={text}
          onChangeText={setText}
          style={[
            inputStyle,
            styles.input,
            text === '' && { height: SIZES.input * Math.max(1, fontScale) },
          ]}
        />
        <IconButton
          icon="arrow-up"
          label={t('messages.send')}
          isDisabled={!parsedText.data}
          onPress={sending.run}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: 120, paddingTop: 14 },
});
