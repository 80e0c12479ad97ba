import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Pet } from '@/contract/api.gen';
import { useColors } from '@/design/useColors';
import { getPublicDetails } from '@/domain/pets';
import { formatPhone } from '@/i18n/format';

import { LostHighlight } from './LostHighlight';

const NEXT_STEPS = [
  { name: 'page', icon: 'globe-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
  { name: 'kit', icon: 'print-outline' },
] as const;

interface LostReviewProps {
  pet: Pet;
}

export function LostReview({ pet }: LostReviewProps): ReactNode {
  const { t } = useTranslation();
  const { phone, medicalNotes } = getPublicDetails(pet);
  const hiddenText = t('lost.notShown');
  return (
    <>
      <SectionTitle title={t('lost.reviewTitle')} />
      <LostHighlight pet={pet} />
      <ListGroup>
        <ListRow
          icon="chatbox-outline"
          title={t('lost.note')}
          subtitle={pet.lostDetails.note ?? hiddenText}
        />
        <ListRow
          icon="call-outline"
          title={t('common.phone')}
          subtitle={phone ? formatPhone(phone) : hiddenText}
        />
        <ListRow
          icon="medkit-outline"
          title={t('petFields.medicalNotes')}
          subtitle={medicalNotes ?? hiddenText}
        />
      </ListGroup>
      <Card style={{ backgroundColor: useColors().primaryContainer }}>
        <AppText role="heading" variant="subheading" color="primary">
          {t('lost.nextTitle')}
        </AppText>
        {NEXT_STEPS.map(({ name, icon }) => (
          <Row key={name}>
            <Icon name={icon} />
            <AppText color="primary" fills>
              {t(`lost.next.${name}`)}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
