import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddDocumentFlow } from '@/components/documents/AddDocumentFlow';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { SearchInput } from '@/components/documents/SearchInput';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { matchesSearch } from '@/domain/text';
import { usePetRecords } from '@/hooks/useServerData';
import { documentsQuery } from '@/services/documents';

export default function DocumentListRoute(): ReactNode {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const query = usePetRecords(documentsQuery, petId);
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    icon: 'add',
    label: t('documents.add'),
    onPress: () => setIsAdding(true),
  } as const;
  const emptyState = searchText ? (
    <EmptyState
      image="search-outline"
      title={t('documents.noMatchTitle')}
      text={t('documents.noMatchText', { searchText })}
      action={{ label: t('documents.clearSearch'), onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      image="document-text-outline"
      title={t('documents.emptyTitle')}
      text={t('documents.emptyText')}
      action={addAction}
    />
  );

  return (
    <Screen title={t('documents.title')} action={<IconButton {...addAction} />}>
      <QueryContent query={query}>
        {(documents) => (
          <>
            {documents.length > 0 && (
              <SearchInput
                label={t('documents.search')}
                value={searchText}
                onChange={setSearchText}
              />
            )}
            <RecordList
              query={query}
              items={
                searchText
                  ? documents.filter((document) => matchesSearch(document.title, searchText))
                  : documents
              }
              isGrouped
              renderItem={(document) => <DocumentRow document={document} />}
              emptyState={emptyState}
            />
          </>
        )}
      </QueryContent>
      {isAdding && <AddDocumentFlow petId={petId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
