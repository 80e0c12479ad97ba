import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import type { Conversation } from '@/contract/api.gen';
import { truncateText } from '@/domain/text';
import { formatOwnerName } from '@/i18n/descriptions';
import { formatElapsedTime } from '@/i18n/format';

const PREVIEW_LENGTH = 60;

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
}

export function ConversationRow({
  conversation: { peer, lastMessage, unreadCount },
  now,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const name = formatOwnerName(peer);
  const trailing = (
    <Column gap="xs" style={styles.trailing}>
      <AppText variant="caption">{formatElapsedTime(lastMessage.createdAt, now)}</AppText>
      {unreadCount > 0 && (
        <Badge tone="primary" isSolid label={t('messages.unread', { count: unreadCount })} />
      )}
    </Column>
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={truncateText(lastMessage.text.replace(/\s+/g, ' '), PREVIEW_LENGTH)}
      trailing={trailing}
      onPress={() => router.push(`/messages/${peer.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});
