import type { ReactNode } from 'react';

import { RemindersScreen } from '@/components/reminders/RemindersScreen';

export default function AllRemindersRoute(): ReactNode {
  return <RemindersScreen />;
}
