import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostForm } from '@/components/community/PostForm';
import { Screen } from '@/components/navigation/Screen';
import { QueryContent } from '@/components/ui/QueryContent';
import { useServerData } from '@/hooks/useServerData';
import { userQuery } from '@/services/user';

export default function NewPostRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('community.newPost')}>
      <QueryContent query={useServerData(userQuery)}>
        {(user) => <PostForm author={user} />}
      </QueryContent>
    </Screen>
  );
}
