import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '@/components/messages/ConversationRow';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { useNow } from '@/hooks/useDeviceState';
import { useUnblockedList } from '@/hooks/useUnblockedList';
import { conversationsQuery } from '@/services/messages';

export default function ConversationListRoute(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useUnblockedList(conversationsQuery, (conversation) => conversation.peer);
  return (
    <Screen title={t('messages.title')}>
      <QueryContent query={query}>
        {(conversations) => (
          <RecordList
            query={query}
            items={conversations}
            isGrouped
            renderItem={(conversation) => <ConversationRow conversation={conversation} now={now} />}
            emptyState={
              <EmptyState
                image="chatbubbles-outline"
                title={t('messages.emptyTitle')}
                text={t('messages.emptyText')}
                action={{
                  label: t('messages.openCommunity'),
                  onPress: () => router.dismissTo('/community'),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
