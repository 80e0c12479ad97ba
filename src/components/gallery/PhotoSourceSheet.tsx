import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { PhotoSource } from '@/device/pickers';

interface PhotoSourceSheetProps {
  onChoose: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onChoose, onClose }: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions: SheetAction[] = [
    { icon: 'camera-outline', title: t('gallery.takePhoto'), onPress: () => onChoose('camera') },
    {
      icon: 'images-outline',
      title: t('gallery.chooseFromLibrary'),
      onPress: () => onChoose('library'),
    },
  ];
  return <ActionSheet title={t('gallery.addPhoto')} actions={actions} onClose={onClose} />;
}
