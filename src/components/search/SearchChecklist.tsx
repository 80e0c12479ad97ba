import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Species } from '@/contract/api.gen';

const COMMON_STEPS = ['neighbours', 'shelters', 'posters'] as const;
const STEPS_BY_SPECIES = {
  dog: ['dogRoutes', 'dogCalm', ...COMMON_STEPS],
  cat: ['catHiding', 'catNight', ...COMMON_STEPS],
  bird: COMMON_STEPS,
  rabbit: COMMON_STEPS,
  other: COMMON_STEPS,
} as const;

interface SearchChecklistProps {
  species: Species;
}

export function SearchChecklist({ species }: SearchChecklistProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {STEPS_BY_SPECIES[species].map((step, index) => (
        <ListRow
          key={step}
          leading={<Badge tone="primary" label={String(index + 1)} />}
          title={t(`checklist.${step}.title`)}
          subtitle={t(`checklist.${step}.text`)}
        />
      ))}
    </ListGroup>
  );
}
