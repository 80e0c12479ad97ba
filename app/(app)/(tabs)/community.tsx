import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ComposeButton } from '@/components/community/ComposeButton';
import { PostCard } from '@/components/community/PostCard';
import { Screen } from '@/components/navigation/Screen';
import { CountBadge } from '@/components/ui/CountBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { useServerData } from '@/hooks/useServerData';
import { useUnblockedList } from '@/hooks/useUnblockedList';
import { feedQuery } from '@/services/posts';
import { unreadCountsQuery } from '@/services/user';

export default function CommunityRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useUnblockedList(feedQuery, (post) => post.author);
  const unreadCount = useServerData(unreadCountsQuery).data?.messages;
  const messagesButton = (
    <>
      <IconButton
        icon="chatbubbles-outline"
        label={t('messages.title')}
        onPress={() => router.push('/messages')}
      />
      <CountBadge count={unreadCount} />
    </>
  );

  return (
    <Screen isTab title={t('tabs.community')} action={messagesButton}>
      <QueryContent query={query} skeletonHeights={[180, 360]}>
        {(posts) => (
          <RecordList
            query={query}
            items={posts}
            renderItem={(post) => <PostCard post={post} />}
            emptyState={
              <EmptyState
                image="people-outline"
                title={t('community.emptyTitle')}
                text={t('community.emptyText')}
                action={{
                  label: t('community.writePost'),
                  onPress: () => router.push('/posts/new'),
                }}
              />
            }
          />
        )}
      </QueryContent>
      {query.data?.length !== 0 && <ComposeButton />}
    </Screen>
  );
}
