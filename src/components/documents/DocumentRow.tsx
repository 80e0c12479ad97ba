import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PendingState } from '@/components/pending/PendingState';
import { ListRow } from '@/components/ui/ListRow';
import type { Document } from '@/contract/api.gen';
import { isViewableImage } from '@/domain/files';
import { describeDocument } from '@/i18n/descriptions';

interface DocumentRowProps {
  document: Document;
}

export function DocumentRow({ document }: DocumentRowProps): ReactNode {
  return (
    <>
      <ListRow
        icon={isViewableImage(document.mime) ? 'image-outline' : 'document-text-outline'}
        title={document.title}
        subtitle={describeDocument(document)}
        onPress={() => router.push(`/documents/${document.id}`)}
      />
      <PendingState recordId={document.id} />
    </>
  );
}
