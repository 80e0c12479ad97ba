import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RemindersScreen } from '@/components/reminders/RemindersScreen';

export default function PetRemindersRoute(): ReactNode {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <RemindersScreen petId={petId} />;
}
