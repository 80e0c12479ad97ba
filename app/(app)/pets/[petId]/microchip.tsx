import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipCard } from '@/components/chips/ChipCard';
import { ChipSheet } from '@/components/chips/ChipSheet';
import { RegistryAdvice } from '@/components/chips/RegistryAdvice';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { RecordList } from '@/components/ui/RecordList';
import { usePetRecords } from '@/hooks/useServerData';
import { chipsQuery } from '@/services/chips';

export default function MicrochipRoute(): ReactNode {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const query = usePetRecords(chipsQuery, petId);
  const [isRegistering, setIsRegistering] = useState(false);
  const addAction = {
    icon: 'add',
    label: t('chips.register'),
    onPress: () => setIsRegistering(true),
  } as const;

  return (
    <Screen title={t('chips.title')} action={<IconButton {...addAction} />}>
      <QueryContent query={query} skeletonHeights={[130, 260]}>
        {(chips) => (
          <RecordList
            query={query}
            items={chips}
            renderItem={(chip) => <ChipCard chip={chip} />}
            footer={<RegistryAdvice />}
            emptyState={
              <EmptyState
                image="hardware-chip-outline"
                title={t('chips.emptyTitle')}
                text={t('chips.emptyText')}
                action={addAction}
              />
            }
          />
        )}
      </QueryContent>
      {isRegistering && <ChipSheet petId={petId} onClose={() => setIsRegistering(false)} />}
    </Screen>
  );
}
