import { useQuery } from '@tanstack/react-query';

import type { Pet } from '@/contract/api.gen';
import { toggleItem } from '@/domain/lists';

import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** The ticked steps of one search. They are kept on this phone only. */
export function useCheckedSteps(pet: Pet): {
  checkedSteps: string[];
  toggleStep: (step: string) => void;
} {
  const { storage, queryClient } = useAccount();
  const storageKey = `checklist/${pet.id}/${pet.lostSince}`;
  const queryKey = ['checklist', storageKey];
  const { data: checkedSteps = [] } = useQuery({
    queryKey,
    queryFn: async () => JSON.parse((await storage.getItem(storageKey)) ?? '[]') as string[],
  });
  const toggling = useAction(async (step: string) => {
    const steps = toggleItem(checkedSteps, step);
    await storage.setItem(storageKey, JSON.stringify(steps));
    queryClient.setQueryData(queryKey, steps);
  });
  return { checkedSteps, toggleStep: toggling.run };
}
