import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostDetail } from '@/components/community/PostDetail';
import { Screen } from '@/components/navigation/Screen';
import { QueryContent } from '@/components/ui/QueryContent';
import { usePagedList, useServerData } from '@/hooks/useServerData';
import { buildPostQuery, feedQuery } from '@/services/posts';

export default function PostRoute(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = useServerData(buildPostQuery(postId));
  // The feed's copy shows at once, and offline.
  const listedPost = usePagedList(feedQuery).data?.find((post) => post.id === postId);
  return (
    <Screen title={t('community.post')}>
      <QueryContent
        query={{ ...query, data: query.data ?? listedPost }}
        skeletonHeights={[200, 96]}
      >
        {(post) => <PostDetail post={post} />}
      </QueryContent>
    </Screen>
  );
}
