import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Composer } from '@/components/messages/Composer';
import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FooterBar } from '@/components/ui/FooterBar';
import { Column } from '@/components/ui/layout';
import { RecordList } from '@/components/ui/RecordList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Comment, Post } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { SPACING } from '@/design/tokens';
import { useServerData } from '@/hooks/useServerData';
import { useUnblockedList } from '@/hooks/useUnblockedList';
import { buildCommentCreation, buildCommentDeletion, buildCommentsQuery } from '@/services/posts';
import { userQuery } from '@/services/user';

import { Byline } from './Byline';
import { PostCard } from './PostCard';

interface PostDetailProps {
  post: Post;
}

export function PostDetail({ post }: PostDetailProps): ReactNode {
  const { t } = useTranslation();
  const user = useServerData(userQuery).data;
  const comments = useUnblockedList(buildCommentsQuery(post.id), (comment) => comment.author);

  function renderComment(comment: Comment): ReactNode {
    return (
      <Column gap="xs" style={styles.comment}>
        <Byline
          key={comment.id}
          author={comment.author}
          createdAt={comment.createdAt}
          target={{ targetType: 'comment', targetId: comment.id }}
          buildOwnDeletion={() => buildCommentDeletion(comment)}
        />
        <AppText selectable>{comment.text}</AppText>
        <PendingState recordId={comment.id} />
      </Column>
    );
  }

  function renderEmptyState(): ReactNode {
    if (comments.data)
      return (
        <EmptyState
          image="chatbubble-outline"
          title={t('community.noComments')}
          text={t('community.firstComment')}
        />
      );
    return comments.error ? (
      <ErrorState error={comments.error} onRetry={comments.refetch} />
    ) : (
      <Skeleton heights={[96, 96]} />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <RecordList
        query={comments}
        items={comments.data ?? []}
        isGrouped
        getSection={() => ({ title: t('community.comments') })}
        header={<PostCard post={post} isDetail />}
        renderItem={renderComment}
        emptyState={renderEmptyState()}
      />
      {user && (
        <FooterBar>
          <Composer
            label={t('community.writeComment')}
            maxLength={MAX_LENGTHS.CommentCreate.text}
            buildMutation={(text) => buildCommentCreation(user, post.id, text)}
          />
        </FooterBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  comment: { paddingVertical: SPACING.md },
});
