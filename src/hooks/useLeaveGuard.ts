import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscardingInput } from '@/stores/confirmationStore';

/** Asks before an edited screen is left. The returned function lifts the guard, after a save. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    void confirmDiscardingInput().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
