import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerSummary } from '@/components/community/OwnerSummary';
import { PostCard } from '@/components/community/PostCard';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import type { OwnerCard } from '@/contract/api.gen';
import { usePagedList, useServerData } from '@/hooks/useServerData';
import { buildOwnerQuery } from '@/services/owners';
import { buildAuthorPostsQuery } from '@/services/posts';

export default function OwnerRoute(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useServerData(buildOwnerQuery(userId));
  const posts = usePagedList(buildAuthorPostsQuery(userId));

  const renderOwner = (owner: OwnerCard): ReactNode => (
    <QueryContent query={posts} skeletonHeights={[300, 180]}>
      {(items) => (
        <RecordList
          query={posts}
          items={items}
          getSection={() => ({ title: t('community.posts') })}
          renderItem={(post) => <PostCard post={post} />}
          header={<OwnerSummary owner={owner} />}
          emptyState={
            <EmptyState
              image="newspaper-outline"
              title={t('community.emptyTitle')}
              text={t('community.noOwnerPosts')}
            />
          }
        />
      )}
    </QueryContent>
  );

  return (
    <Screen title={t('community.member')}>
      <QueryContent query={query} skeletonHeights={[300, 180]}>
        {renderOwner}
      </QueryContent>
    </Screen>
  );
}
