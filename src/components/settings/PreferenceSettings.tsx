import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { type Locale, localeValues, type User, weightUnitValues } from '@/contract/api.gen';
import { useEnqueue } from '@/hooks/useEnqueue';
import { buildUserUpdate } from '@/services/user';

const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español' };

interface PreferenceSettingsProps {
  user: User;
}

export function PreferenceSettings({ user }: PreferenceSettingsProps): ReactNode {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const unitChoice = (
    <View style={styles.units}>
      <ChoiceGroup
        label={t('settings.units')}
        options={weightUnitValues}
        value={user.units}
        getLabel={(unit) => unit}
        onChange={(units) => enqueue(buildUserUpdate(user, { units }))}
      />
    </View>
  );
  const languageActions = localeValues.map((locale): SheetAction => ({
    title: LANGUAGE_NAMES[locale],
    icon: locale === user.locale ? 'radio-button-on' : 'radio-button-off',
    onPress: () => enqueue(buildUserUpdate(user, { locale })),
  }));

  return (
    <>
      <ListGroup>
        <ListRow
          icon="scale-outline"
          title={t('settings.units')}
          subtitle={t('settings.unitsPurpose')}
          trailing={unitChoice}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[user.locale]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ListGroup>
      {isChoosingLanguage && (
        <ActionSheet
          title={t('settings.language')}
          actions={languageActions}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  units: { width: 112 },
});
