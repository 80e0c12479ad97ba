import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Post } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';
import { useRecordMutation } from '@/hooks/usePendingMutations';
import { buildPostDeletion } from '@/services/posts';

import { Byline } from './Byline';
import { PostPetStatus } from './PostPetStatus';
import { PostPhoto } from './PostPhoto';

const FEED_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** On the post's own screen, the text is whole and is no link. */
  isDetail?: boolean;
}

export function PostCard({ post, isDetail }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useRecordMutation(post.id);
  const isLink = !isDetail && !mutation;
  const openPost = (): void => router.push(`/posts/${post.id}`);

  return (
    <Card role="article">
      <Byline
        key={post.id}
        author={post.author}
        createdAt={post.createdAt}
        target={{ targetType: 'post', targetId: post.id }}
        buildOwnDeletion={() => buildPostDeletion(post)}
        onDeleted={isDetail ? goBack : undefined}
      />
      {post.pet && <PostPetStatus pet={post.pet} />}
      {isLink ? (
        <Touchable onPress={openPost} style={styles.text}>
          <AppText numberOfLines={FEED_LINE_COUNT}>{post.text}</AppText>
        </Touchable>
      ) : (
        <AppText selectable>{post.text}</AppText>
      )}
      <PostPhoto post={post} isQueued={mutation?.uploadField !== undefined} />
      <PendingState recordId={post.id} />
      {isLink && (
        <Touchable onPress={openPost} style={styles.text}>
          <Row gap="sm">
            <Icon name="chatbubble-outline" />
            <AppText variant="label" color="primary">
              {post.commentCount > 0
                ? t('community.commentCount', { count: post.commentCount })
                : t('community.comment')}
            </AppText>
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
});
