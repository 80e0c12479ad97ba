import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GalleryStrip } from '@/components/gallery/GalleryStrip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { Pet } from '@/contract/api.gen';
import { SPACING } from '@/design/tokens';
import { getPublicDetails } from '@/domain/pets';
import { joinDetails } from '@/domain/text';
import { formatDate, formatPhone } from '@/i18n/format';

import { VisibilityBadge } from './VisibilityBadge';

interface ProfileTabProps {
  pet: Pet;
}

export function ProfileTab({ pet }: ProfileTabProps): ReactNode {
  const { t } = useTranslation();
  const { phone, email, showEmail } = pet.contact;
  const publicDetails = getPublicDetails(pet);
  const attributes = [
    ['breed', pet.breed],
    ['sex', pet.sex && t(`sexes.${pet.sex}`)],
    ['birthDate', pet.birthDate && formatDate(pet.birthDate)],
    ['colour', pet.colour],
  ] as const;

  return (
    <>
      <Row wraps style={styles.tiles}>
        {attributes.map(([field, value]) => (
          <Card key={field} gap="none" style={styles.tile}>
            <AppText variant="caption">{t(`petFields.${field}`)}</AppText>
            <AppText variant="bodyStrong">{value ?? '—'}</AppText>
          </Card>
        ))}
      </Row>
      {pet.medicalNotes && (
        <Card gap="xs">
          <Row>
            <AppText variant="caption" fills>
              {t('petFields.medicalNotes')}
            </AppText>
            <VisibilityBadge isPublic={publicDetails.medicalNotes !== null} />
          </Row>
          <AppText selectable>{pet.medicalNotes}</AppText>
        </Card>
      )}
      {pet.careFlags.length > 0 && (
        <Notice
          icon="medkit-outline"
          tone="warning"
          text={joinDetails(pet.careFlags.map((flag) => t(`careFlags.${flag}`)))}
        />
      )}
      <ListGroup>
        {phone ? (
          <ListRow
            icon="call-outline"
            title={formatPhone(phone)}
            trailing={<VisibilityBadge isPublic={publicDetails.phone !== null} />}
          />
        ) : (
          <ListRow
            icon="call-outline"
            title={t('pets.addPhone')}
            subtitle={t('pets.addPhoneReason')}
            onPress={() => router.push(`/pets/${pet.id}/edit`)}
          />
        )}
        {email && (
          <ListRow
            icon="mail-outline"
            title={email}
            trailing={<VisibilityBadge isPublic={showEmail} />}
          />
        )}
      </ListGroup>
      <GalleryStrip petId={pet.id} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.md },
});
