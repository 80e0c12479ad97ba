import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/navigation/RecordScreen';
import type { Pet } from '@/contract/api.gen';
import { useListedRecord } from '@/hooks/useServerData';
import { petsQuery } from '@/services/pets';

interface PetScreenProps {
  /** Shown until the pet has loaded. */
  title: string;
  /** Renders the whole screen, header included. */
  children: (pet: Pet) => ReactNode;
}

/** Loads the pet of the route's petId parameter. */
export function PetScreen({ title, children }: PetScreenProps): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return (
    <RecordScreen title={title} query={useListedRecord(petsQuery, petId)}>
      {children}
    </RecordScreen>
  );
}
