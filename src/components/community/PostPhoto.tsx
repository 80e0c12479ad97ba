import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '@/contract/api.gen';
import { RADII } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { getContentPath } from '@/domain/filePaths';
import { useAccount } from '@/hooks/useAccount';
import { formatOwnerName } from '@/i18n/descriptions';

interface PostPhotoProps {
  post: Post;
  /** Whether the photo is still only on this phone. */
  isQueued: boolean;
}

export function PostPhoto({ post, isQueued }: PostPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { api, files, userId } = useAccount();
  const backgroundColor = useColors().primaryContainer;
  const localUri = useQuery({
    queryKey: ['file', 'post', post.id],
    queryFn: () => files.getUri(getContentPath(userId, { recordId: post.id })),
    enabled: isQueued,
  }).data;
  const source = useMemo(
    () => (post.photoPath ? api.buildRemoteSource(post.photoPath) : localUri),
    [api, post.photoPath, localUri],
  );
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={post.id}
      cachePolicy="memory"
      accessibilityLabel={t('community.photoLabel', { name: formatOwnerName(post.author) })}
      style={[styles.photo, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADII.input },
});
