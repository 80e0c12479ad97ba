import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import type { Tag } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { useAdapters } from '@/device/environment';
import { getDefaultPaper } from '@/domain/paper';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useEnqueue } from '@/hooks/useEnqueue';
import { getDeviceRegion } from '@/i18n/i18n';
import { renderTagSheet } from '@/printing/tagSheet';
import { prepareSharePath } from '@/services/storedFiles';
import { buildTagUpdate } from '@/services/tags';

import { ColourPicker } from './ColourPicker';
import { TagArt } from './TagArt';

interface ActiveTagProps {
  tag: Tag;
  petName: string;
}

/** The tag's image with the ways to get it onto a collar. */
export function ActiveTag({ tag, petName }: ActiveTagProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { printHtml, sharing } = useAdapters();
  const enqueue = useEnqueue();
  const artRef = useRef<Svg>(null);

  const printing = useAction(async () => {
    const paper = getDefaultPaper(getDeviceRegion());
    await printHtml(await renderTagSheet(tag, petName, paper), paper);
  });
  const imageSharing = useAction(async () => {
    const pngBase64 = await new Promise<string>((resolve) => artRef.current?.toDataURL(resolve));
    const path = await prepareSharePath(account, `${petName} ${tag.code}`, '.png');
    await account.files.writeBase64(path, pngBase64);
    await sharing.shareFile(path, 'image/png');
  });

  return (
    <>
      <Card style={styles.card}>
        <View role="img" accessible aria-label={t('tags.imageLabel', { code: tag.code })}>
          <TagArt ref={artRef} tag={tag} petName={petName} />
        </View>
        <ColourPicker
          value={tag.colour}
          onChange={(colour) => enqueue(buildTagUpdate(tag, { colour }))}
        />
      </Card>
      <Row wraps>
        <Button
          fills
          icon="print-outline"
          label={t('tags.print')}
          onPress={printing.run}
          isLoading={printing.isRunning}
        />
        <Button
          fills
          variant="secondary"
          icon="share-outline"
          label={t('tags.share')}
          onPress={imageSharing.run}
          isLoading={imageSharing.isRunning}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.xl },
});
