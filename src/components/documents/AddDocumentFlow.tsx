import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { pickDocument } from '@/device/pickers';
import { type PickedFile, splitFileName } from '@/domain/files';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { buildDocumentCreation } from '@/services/documents';

import { DocumentTitleSheet } from './DocumentTitleSheet';

interface AddDocumentFlowProps {
  petId: string;
  onClose: () => void;
}

/** Asks for the source, and then for the picked file's title. */
export function AddDocumentFlow({ petId, onClose }: AddDocumentFlowProps): ReactNode {
  const { t } = useTranslation();
  const { outbox, files } = useAccount();
  const [file, setFile] = useState<PickedFile | null>(null);
  const photoPicking = usePhotoPicker(setFile);
  const filePicking = useAction(async () => setFile(await pickDocument(files)));
  const heading = t('documents.add');

  if (file) {
    return (
      <DocumentTitleSheet
        heading={heading}
        file={file}
        initialTitle={splitFileName(file.name).baseName}
        onSave={(title) => outbox.enqueueMutation(buildDocumentCreation(petId, title, file), file)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={heading} onClose={onClose}>
      <View>
        <ListRow
          icon="camera-outline"
          title={t('gallery.takePhoto')}
          onPress={() => photoPicking.run('camera')}
        />
        <ListRow
          icon="folder-open-outline"
          title={t('documents.chooseFile')}
          subtitle={t('documents.sizeLimit')}
          onPress={filePicking.run}
        />
      </View>
    </Sheet>
  );
}
