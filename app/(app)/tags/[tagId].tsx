import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/navigation/RecordScreen';
import { TagDetail } from '@/components/tags/TagDetail';
import { useListedRecord } from '@/hooks/useServerData';
import { tagsQuery } from '@/services/tags';

export default function TagRoute(): ReactNode {
  const { t } = useTranslation();
  const { tagId } = useLocalSearchParams<{ tagId: string }>();
  return (
    <RecordScreen title={t('tags.title')} query={useListedRecord(tagsQuery, tagId)}>
      {(tag) => <TagDetail tag={tag} />}
    </RecordScreen>
  );
}
