import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentViewer } from '@/components/documents/DocumentViewer';
import { RecordScreen } from '@/components/navigation/RecordScreen';
import { useListedRecord } from '@/hooks/useServerData';
import { documentsQuery } from '@/services/documents';

export default function DocumentRoute(): ReactNode {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return (
    <RecordScreen title={t('documents.title')} query={useListedRecord(documentsQuery, documentId)}>
      {(document) => <DocumentViewer document={document} />}
    </RecordScreen>
  );
}
