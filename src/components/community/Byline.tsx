import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { OwnerCard } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { useAccount } from '@/hooks/useAccount';
import { useBlocking } from '@/hooks/useBlocking';
import { useNow } from '@/hooks/useDeviceState';
import { useDeletion } from '@/hooks/useEnqueue';
import { formatOwnerName } from '@/i18n/descriptions';
import { formatElapsedTime } from '@/i18n/format';
import type { MutationDraft } from '@/queue/mutation';

import { ReportSheet, type ReportTarget } from './ReportSheet';

interface BylineProps {
  author: OwnerCard;
  createdAt: string;
  /** The record that the menu reports, or deletes if it is the user's own. */
  target: ReportTarget;
  buildOwnDeletion: () => MutationDraft;
  onDeleted?: () => void;
}

/** The author and age of a post or comment, with its menu. */
export function Byline({
  author,
  createdAt,
  target,
  buildOwnDeletion,
  onDeleted,
}: BylineProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOwn = useAccount().userId === author.id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const deleteRecord = useDeletion({ onDeleted });
  const blockOwner = useBlocking(author, onDeleted);
  const name = formatOwnerName(author);
  const actions: SheetAction[] = isOwn
    ? [
        {
          icon: 'trash-outline',
          tone: 'danger',
          title: t('common.delete'),
          onPress: () => deleteRecord(buildOwnDeletion()),
        },
      ]
    : [
        {
          icon: 'flag-outline',
          title: t('community.report'),
          onPress: () => setOpenSheet('report'),
        },
        { icon: 'ban-outline', tone: 'danger', title: t('community.block'), onPress: blockOwner },
      ];

  return (
    <Row gap="none">
      <Touchable onPress={() => router.push(`/owners/${author.id}`)} style={styles.author}>
        <Avatar name={name} size={target.targetType === 'post' ? 40 : 32} />
        <Column gap="none" fills>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption">{formatElapsedTime(createdAt, now)}</AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="text"
        label={t('community.options')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={name} actions={actions} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'report' && (
        <ReportSheet target={target} ownerName={name} onClose={() => setOpenSheet(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
