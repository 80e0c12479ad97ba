import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ZoomPager } from '@/components/gallery/ZoomPager';
import { Screen } from '@/components/navigation/Screen';
import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterBar } from '@/components/ui/FooterBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Document } from '@/contract/api.gen';
import { useAdapters } from '@/device/environment';
import { isViewableImage } from '@/domain/files';
import { goBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useDeletion } from '@/hooks/useEnqueue';
import { useStoredFile } from '@/hooks/useStoredFile';
import { describeDocument } from '@/i18n/descriptions';
import { buildDocumentDeletion, buildDocumentRename } from '@/services/documents';
import { exportDocument } from '@/services/storedFiles';

import { DocumentTitleSheet } from './DocumentTitleSheet';

interface DocumentViewerProps {
  document: Document;
}

export function DocumentViewer({ document }: DocumentViewerProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sharing } = useAdapters();
  const [isRenaming, setIsRenaming] = useState(false);
  // Opening the screen stores the file, which keeps it readable offline.
  const file = useStoredFile(document, 'full');
  const deleteRecord = useDeletion({ onDeleted: goBack });
  const viewing = useAction(async () =>
    sharing.viewFile(await exportDocument(account, document), document.mime),
  );
  const fileSharing = useAction(async () =>
    sharing.shareFile(await exportDocument(account, document), document.mime),
  );

  function renderContent(uri: string): ReactNode {
    if (isViewableImage(document.mime)) {
      return (
        <ZoomPager
          items={[uri]}
          renderImage={() => (
            <Image
              source={uri}
              accessibilityLabel={document.title}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        />
      );
    }
    return (
      <ScrollContent>
        <EmptyState
          image="document-text-outline"
          title={document.title}
          text={t('documents.availableOffline')}
          action={{
            label: t('documents.open'),
            icon: 'open-outline',
            onPress: viewing.run,
            isLoading: viewing.isRunning,
          }}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={document.title}
      action={
        <IconButton
          icon="pencil"
          variant="text"
          label={t('documents.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <QueryContent query={file} skeletonHeights={[360]}>
        {renderContent}
      </QueryContent>
      <FooterBar>
        <PendingState recordId={document.id} />
        <AppText variant="caption" isCentered>
          {describeDocument(document)}
        </AppText>
        <Row wraps>
          <Button
            fills
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={fileSharing.run}
            isLoading={fileSharing.isRunning}
          />
          <Button
            fills
            variant="dangerSecondary"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => deleteRecord(buildDocumentDeletion(document))}
          />
        </Row>
      </FooterBar>
      {isRenaming && (
        <DocumentTitleSheet
          heading={t('documents.rename')}
          initialTitle={document.title}
          onSave={(title) => account.outbox.submitMutation(buildDocumentRename(document, title))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
