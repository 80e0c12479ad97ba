import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageThread } from '@/components/messages/MessageThread';
import { RecordScreen } from '@/components/navigation/RecordScreen';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useServerData } from '@/hooks/useServerData';
import { formatOwnerName } from '@/i18n/descriptions';
import { buildOwnerQuery } from '@/services/owners';

export default function ThreadRoute(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <RecordScreen title={t('messages.title')} query={useServerData(buildOwnerQuery(userId))}>
      {(peer) => (
        <Screen
          title={formatOwnerName(peer)}
          action={
            <IconButton
              icon="person-outline"
              variant="text"
              label={t('messages.viewMember')}
              onPress={() => router.push(`/owners/${peer.id}`)}
            />
          }
        >
          <MessageThread key={peer.id} peer={peer} />
        </Screen>
      )}
    </RecordScreen>
  );
}
