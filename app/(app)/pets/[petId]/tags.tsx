import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { TagSheet } from '@/components/tags/TagSheet';
import { TagStateBadge } from '@/components/tags/TagStateBadge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar } from '@/components/ui/FooterBar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import type { Tag } from '@/contract/api.gen';
import { RADII, TAG_COLORS } from '@/design/tokens';
import { groupCharacters } from '@/domain/text';
import { usePetRecords } from '@/hooks/useServerData';
import { describeScanCount } from '@/i18n/descriptions';
import { tagsQuery } from '@/services/tags';

export default function TagListRoute(): ReactNode {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const query = usePetRecords(tagsQuery, petId);
  const [isCreating, setIsCreating] = useState(false);

  const renderTag = (tag: Tag): ReactNode => (
    <>
      <ListRow
        leading={
          <View style={[styles.swatch, { backgroundColor: TAG_COLORS[tag.colour] }]}>
            <Icon name="qr-code" color="onEmphasis" />
          </View>
        }
        title={tag.label || t('tags.defaultLabel')}
        subtitle={`${groupCharacters(tag.code)}\n${describeScanCount(tag)}`}
        trailing={<TagStateBadge state={tag.state} />}
        onPress={() => router.push(`/tags/${tag.id}`)}
      />
      <PendingState recordId={tag.id} isPublic={tag.state === 'deactivated'} />
    </>
  );

  return (
    <Screen title={t('tags.title')}>
      <QueryContent query={query}>
        {(tags) => (
          <RecordList
            query={query}
            items={tags}
            isGrouped
            renderItem={renderTag}
            emptyState={
              <EmptyState
                image="qr-code-outline"
                title={t('tags.emptyTitle')}
                text={t('tags.emptyText')}
              />
            }
          />
        )}
      </QueryContent>
      <FooterBar>
        <Button icon="add" label={t('tags.new')} onPress={() => setIsCreating(true)} />
        <Button
          variant="secondary"
          icon="scan-outline"
          label={t('tags.link')}
          onPress={() => router.push(`/pets/${petId}/link-tag`)}
        />
      </FooterBar>
      {isCreating && <TagSheet petId={petId} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 40,
    height: 54,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
