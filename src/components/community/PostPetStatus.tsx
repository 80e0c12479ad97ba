import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { PostPet } from '@/contract/api.gen';
import { openExternalUrl } from '@/hooks/navigation';

interface PostPetStatusProps {
  pet: PostPet;
}

/** The current status of the pet that a post is about. */
export function PostPetStatus({ pet: { name, status, url } }: PostPetStatusProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'safe')
    return <Notice icon="home" tone="success" text={t('found.title', { name })} />;
  const title = t('community.petLost', { name });
  if (!url) return <Notice icon="alert-circle" tone="danger" text={title} />;
  return (
    <Touchable role="link" onPress={() => openExternalUrl(url)}>
      <Notice icon="alert-circle" tone="danger" title={title} text={t('community.openPage')} />
    </Touchable>
  );
}
