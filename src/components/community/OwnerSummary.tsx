import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import type { OwnerCard } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { useAccount } from '@/hooks/useAccount';
import { useBlocking } from '@/hooks/useBlocking';
import { formatOwnerName } from '@/i18n/descriptions';
import { formatDate } from '@/i18n/format';

import { ReportSheet } from './ReportSheet';

interface OwnerSummaryProps {
  owner: OwnerCard;
}

export function OwnerSummary({ owner }: OwnerSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount().userId === owner.id;
  const [isReporting, setIsReporting] = useState(false);
  const blockOwner = useBlocking(owner, () => router.dismissTo('/community'));
  const name = formatOwnerName(owner);

  return (
    <Card>
      <Column gap="xs" style={styles.identity}>
        <Avatar name={name} size={80} />
        <AppText variant="heading" isCentered>
          {name}
        </AppText>
        <AppText variant="caption">
          {t('community.memberSince', { date: formatDate(owner.memberSince, 'monthAndYear') })}
        </AppText>
      </Column>
      {!isOwn && (
        <>
          <Button
            icon="chatbubble-outline"
            label={t('community.message')}
            onPress={() => router.push(`/messages/${owner.id}`)}
          />
          <Row wraps>
            <Button
              fills
              isCompact
              variant="secondary"
              icon="flag-outline"
              label={t('community.report')}
              onPress={() => setIsReporting(true)}
            />
            <Button
              fills
              isCompact
              variant="dangerSecondary"
              icon="ban-outline"
              label={t('community.block')}
              onPress={blockOwner}
            />
          </Row>
        </>
      )}
      {isReporting && (
        <ReportSheet
          target={{ targetType: 'user', targetId: owner.id }}
          ownerName={name}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
});
