import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag, TagCreate } from '@/contract/api.gen';
import { createId } from '@/device/createId';
import { tagsQuery } from '@/services/tags';

import { useAccount } from './useAccount';
import { useCacheInsert } from './useServerData';

interface TagCreation {
  defaultDesign: Pick<Tag, 'label' | 'caption' | 'colour'>;
  /** Creates a tag, or with a code links a blank one. The server issues codes, so this is never queued. */
  createTag: (fields: Omit<TagCreate, 'id' | 'petId'>) => Promise<Tag>;
}

export function useTagCreation(petId: string): TagCreation {
  const { t } = useTranslation();
  const { api } = useAccount();
  const insertTag = useCacheInsert(tagsQuery);
  // Keeping the id makes a second try after a lost response return the same tag.
  const [id] = useState(createId);
  const defaultDesign = {
    label: t('tags.defaultLabel'),
    caption: t('tags.defaultCaption'),
    colour: 'teal',
  } as const;

  async function createTag(fields: Omit<TagCreate, 'id' | 'petId'>): Promise<Tag> {
    const tag = await api.callOperation('post', '/tags', {
      body: { id, petId, ...defaultDesign, ...fields },
    });
    insertTag(tag);
    return tag;
  }

  return { defaultDesign, createTag };
}
