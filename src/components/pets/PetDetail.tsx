import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from '@/components/navigation/OfflineBar';
import { PendingState } from '@/components/pending/PendingState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Pet } from '@/contract/api.gen';
import { useColors } from '@/design/useColors';
import { groupCharacters, joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { useServerData } from '@/hooks/useServerData';
import { describePet } from '@/i18n/descriptions';
import { petsQuery } from '@/services/pets';

import { CareTab } from './CareTab';
import { IdentificationTab } from './IdentificationTab';
import { PetHero } from './PetHero';
import { PetName } from './PetName';
import { ProfileTab } from './ProfileTab';
import { StatusButton } from './StatusButton';

const NO_BREAK_SPACE = '\u00a0';
const TAB_CONTENTS = { profile: ProfileTab, identification: IdentificationTab, care: CareTab };
const TAB_NAMES = ['profile', 'identification', 'care'] as const;

interface PetDetailProps {
  pet: Pet;
}

export function PetDetail({ pet }: PetDetailProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const [tabName, setTabName] = useState<keyof typeof TAB_CONTENTS>('profile');
  const TabContent = TAB_CONTENTS[tabName];

  return (
    <Column gap="none" fills style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <OfflineBar />
      <ScrollContent hero={<PetHero pet={pet} />} query={useServerData(petsQuery)}>
        <Column gap="xs">
          <PetName pet={pet} role="heading" variant="title" />
          <AppText variant="caption" selectable>
            {joinDetails([
              describePet(pet, now),
              pet.publicId && `ID ${groupCharacters(pet.publicId)}`.replaceAll(' ', NO_BREAK_SPACE),
            ])}
          </AppText>
        </Column>

        <PendingState recordId={pet.id} isPublic />
        {pet.status === 'lost' && (
          <Button
            variant="danger"
            icon="search-outline"
            label={t('search.open')}
            onPress={() => router.push(`/pets/${pet.id}/search`)}
          />
        )}
        <ChoiceGroup
          isTabs
          label={pet.name}
          options={TAB_NAMES}
          value={tabName}
          getLabel={(name) => t(`petTabs.${name}`)}
          onChange={setTabName}
        />
        <TabContent pet={pet} />
        <StatusButton pet={pet} />
      </ScrollContent>
    </Column>
  );
}
