import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar } from '@/components/ui/FooterBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Message, OwnerCard } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { SPACING } from '@/design/tokens';
import { useAccount } from '@/hooks/useAccount';
import { useReceipt } from '@/hooks/useReceipt';
import { usePagedList } from '@/hooks/useServerData';
import { buildMessageCreation, buildReadReceipt, buildThreadQuery } from '@/services/messages';

import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

interface MessageThreadProps {
  peer: OwnerCard;
}

export function MessageThread({ peer }: MessageThreadProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const thread = usePagedList(buildThreadQuery(peer.id));
  const latestIncoming = thread.data?.find((message) => message.fromId === peer.id);
  useReceipt(latestIncoming && !latestIncoming.read ? buildReadReceipt(latestIncoming) : null);

  function renderMessages(messages: Message[]): ReactNode {
    if (messages.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            image="chatbubbles-outline"
            title={t('messages.sayHello')}
            text={t('messages.privacy')}
          />
        </ScrollContent>
      );
    }
    return (
      <FlashList
        tabIndex={0}
        data={[...messages].reverse()}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => (
          <View style={styles.message}>
            <MessageBubble message={item} isOwn={item.fromId === userId} isRead={item.read} />
          </View>
        )}
        onStartReached={thread.fetchNextPage}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.3,
        }}
        keyboardDismissMode="interactive"
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <QueryContent query={thread}>{renderMessages}</QueryContent>
      <FooterBar>
        <Composer
          label={t('messages.write')}
          maxLength={MAX_LENGTHS.MessageCreate.text}
          buildMutation={(text) => buildMessageCreation(userId, peer.id, text)}
        />
      </FooterBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  message: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
