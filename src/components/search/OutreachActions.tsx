import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingState } from '@/components/pending/PendingState';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Pet, User } from '@/contract/api.gen';
import { useAdapters } from '@/device/environment';
import type { Paper } from '@/domain/paper';
import { getPublicDetails } from '@/domain/pets';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useListedRecord, useServerData } from '@/hooks/useServerData';
import { describeAppearance } from '@/i18n/descriptions';
import { renderPoster } from '@/printing/poster';
import { photosQuery } from '@/services/photos';
import { buildPostCreation } from '@/services/posts';
import { loadRecordFile } from '@/services/storedFiles';
import { userQuery } from '@/services/user';

const PAPER_NAMES: Record<Paper, string> = {
  letter: 'Letter (8.5 × 11 in)',
  a4: 'A4 (210 × 297 mm)',
};
const PAPERS = ['letter', 'a4'] as const;

interface OutreachActionsProps {
  pet: Pet;
}

/** The poster, the share link and the community post. */
export function OutreachActions({ pet }: OutreachActionsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { printHtml, sharing } = useAdapters();
  const [isChoosingPaper, setIsChoosingPaper] = useState(false);
  const [postId, setPostId] = useState<string | null>(null);
  const user = useServerData(userQuery).data;
  const coverPhoto = useListedRecord(photosQuery, pet.coverPhotoId).data;
  const { lastSeen, note } = pet.lostDetails;
  const appeal = [
    t('search.appeal', { name: pet.name }),
    describeAppearance(getPublicDetails(pet)),
    lastSeen && t('lost.lastSeenAt', { place: lastSeen }),
    note,
  ]
    .filter(Boolean)
    .join('\n');

  const printing = useAction(async (paper: Paper) => {
    // Offline, the thumbnail may be the only copy on the phone.
    const photoUri =
      coverPhoto &&
      (await loadRecordFile(account, coverPhoto, 'full').catch(() =>
        loadRecordFile(account, coverPhoto, 'thumbnail'),
      ));
    await printHtml(
      await renderPoster(pet, photoUri ? await account.files.readBase64(photoUri) : null, paper),
      paper,
    );
  });
  const linkSharing = useAction(() => sharing.shareText(`${appeal}\n${pet.publicUrl}`));
  const posting = useAction(async (author: User) => {
    const draft = buildPostCreation(author, appeal, { pet });
    await account.outbox.submitMutation(draft);
    setPostId(draft.recordId);
  });

  if (!pet.publicUrl)
    return (
      <Notice icon="cloud-offline-outline" tone="warning" text={t('search.needsConnection')} />
    );
  return (
    <>
      <ListGroup>
        <ListRow
          icon="print-outline"
          title={t('search.poster')}
          subtitle={t('search.posterHint')}
          onPress={() => setIsChoosingPaper(true)}
        />
        <ListRow
          icon="share-outline"
          title={t('search.share')}
          subtitle={t('search.shareHint')}
          onPress={linkSharing.run}
        />
        {postId && (
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('search.viewPost')}
            onPress={() => router.dismissTo('/community')}
          />
        )}
        {!postId && user && (
          <ListRow
            icon="people-outline"
            title={t('search.post')}
            subtitle={t('search.postHint')}
            onPress={() => posting.run(user)}
          />
        )}
      </ListGroup>
      {postId && <PendingState recordId={postId} />}
      {isChoosingPaper && (
        <ActionSheet
          title={t('search.paper')}
          actions={PAPERS.map((paper) => ({
            title: PAPER_NAMES[paper],
            icon: 'document-outline',
            onPress: () => printing.run(paper),
          }))}
          onClose={() => setIsChoosingPaper(false)}
        />
      )}
    </>
  );
}
