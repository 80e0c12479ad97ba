import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Microchip } from '@/contract/api.gen';
import { groupCharacters } from '@/domain/text';
import { showToast, useAction } from '@/hooks/useAction';
import { useDeletion } from '@/hooks/useEnqueue';
import { buildChipDeletion } from '@/services/chips';

import { getBrandName } from './brands';
import { SyncRow } from './SyncRow';

interface ChipCardProps {
  chip: Microchip;
}

export function ChipCard({ chip }: ChipCardProps): ReactNode {
  const { t } = useTranslation();
  const deleteRecord = useDeletion({ message: t('chips.removeWarning') });
  const copying = useAction(async () => {
    await setStringAsync(chip.number);
    showToast(t('chips.copied'));
  });

  return (
    <Column>
      <Card>
        <Row>
          <IconTile icon="hardware-chip-outline" />
          <Column gap="none" fills>
            <AppText variant="subheading" selectable>
              {groupCharacters(chip.number)}
            </AppText>
            <AppText variant="caption">{getBrandName(chip.brand)}</AppText>
          </Column>
        </Row>
        <PendingState recordId={chip.id} />
        {chip.brand === 'save_this_life' && (
          <Notice icon="warning-outline" tone="warning" text={t('chips.closedBrand')} />
        )}
        <Row wraps>
          <Button
            fills
            isCompact
            variant="secondary"
            icon="copy-outline"
            label={t('chips.copy')}
            onPress={copying.run}
          />
          <Button
            fills
            isCompact
            variant="dangerSecondary"
            icon="trash-outline"
            label={t('common.remove')}
            onPress={() => deleteRecord(buildChipDeletion(chip))}
          />
        </Row>
      </Card>
      <SectionTitle title={t('chips.whereFound')} />
      <ListGroup>
        <ListRow
          title="Pawhail"
          subtitle={t('chips.ownLookup')}
          trailing={<Badge tone="success" icon="checkmark" label={t('chips.registered')} />}
        />
        {chip.syncs.map((sync) => (
          <SyncRow key={sync.database} chipId={chip.id} sync={sync} />
        ))}
      </ListGroup>
    </Column>
  );
}
