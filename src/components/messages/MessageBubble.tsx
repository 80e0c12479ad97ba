import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/layout';
import type { Message } from '@/contract/api.gen';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { useRecordMutation } from '@/hooks/usePendingMutations';
import { formatMoment } from '@/i18n/format';

interface MessageBubbleProps {
  message: Pick<Message, 'id' | 'text' | 'createdAt'>;
  isOwn?: boolean;
  isRead?: boolean;
}

export function MessageBubble({ message, isOwn, isRead }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const isUnsent = useRecordMutation(message.id) !== undefined && isOwn;
  const receipt = isRead ? t('messages.read') : t('messages.sent');
  const bubbleColors = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Column gap="xs" style={isOwn ? styles.ownMessage : styles.peerMessage}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble, bubbleColors]}>
        <AppText color={isOwn ? 'onPrimary' : 'text'} selectable>
          {message.text}
        </AppText>
      </View>
      {isUnsent ? (
        <PendingState recordId={message.id} />
      ) : (
        <AppText variant="caption">
          {joinDetails([formatMoment(message.createdAt, now), isOwn && receipt])}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: 'flex-end', paddingLeft: SPACING.xxl },
  peerMessage: { alignItems: 'flex-start', paddingRight: SPACING.xxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs },
  peerBubble: { borderBottomLeftRadius: SPACING.xs },
});
