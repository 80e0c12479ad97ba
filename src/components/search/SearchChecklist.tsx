import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/contract/api.gen';
import { useCheckedSteps } from '@/hooks/useCheckedSteps';

const COMMON_STEPS = ['neighbours', 'shelters', 'posters'] as const;
const STEPS_BY_SPECIES = {
  dog: ['dogRoutes', 'dogCalm', ...COMMON_STEPS],
  cat: ['catHiding', 'catNight', ...COMMON_STEPS],
  bird: COMMON_STEPS,
  rabbit: COMMON_STEPS,
  other: COMMON_STEPS,
} as const;

interface SearchChecklistProps {
  pet: Pet;
}

export function SearchChecklist({ pet }: SearchChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { checkedSteps, toggleStep } = useCheckedSteps(pet);
  return (
    <ListGroup>
      {STEPS_BY_SPECIES[pet.species].map((step) => (
        <Touchable
          key={step}
          role="checkbox"
          aria-checked={checkedSteps.includes(step)}
          onPress={() => toggleStep(step)}
        >
          <ListRow
            leading={<CheckCircle isChecked={checkedSteps.includes(step)} />}
            title={t(`checklist.${step}.title`)}
            subtitle={t(`checklist.${step}.text`)}
          />
        </Touchable>
      ))}
    </ListGroup>
  );
}
