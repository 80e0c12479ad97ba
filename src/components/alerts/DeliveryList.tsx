import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Delivery } from '@/contract/api.gen';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { formatMoment } from '@/i18n/format';

const CHANNEL_ICONS = {
  push: 'notifications-outline',
  sms: 'chatbox-outline',
  email: 'mail-outline',
} as const;
const STATE_TONES = {
  sent: 'success',
  pending: 'warning',
  limited: 'warning',
  failed: 'danger',
  unavailable: undefined,
} as const;

interface DeliveryListProps {
  deliveries: Delivery[];
}

/** Who was notified on which channel. Repeats with the same outcome show as their latest. */
export function DeliveryList({ deliveries }: DeliveryListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const distinctDeliveries = new Map(
    deliveries.map((delivery) => [
      [delivery.channel, delivery.state, delivery.backupContactName].join('/'),
      delivery,
    ]),
  );

  return (
    <>
      <SectionTitle title={t('deliveries.title')} />
      <ListGroup>
        {deliveries.length === 0 && (
          <ListRow
            icon="notifications-off-outline"
            title={t('deliveries.none')}
            subtitle={t('channels.setUp')}
            onPress={() => router.push('/settings/alerts')}
          />
        )}
        {[...distinctDeliveries.values()].map(
          ({ id, channel, state, backupContactName, createdAt }) => (
            <ListRow
              key={id}
              icon={CHANNEL_ICONS[channel]}
              title={backupContactName ?? t('deliveries.owner')}
              subtitle={joinDetails([t(`channelNames.${channel}`), formatMoment(createdAt, now)])}
              trailing={<Badge tone={STATE_TONES[state]} label={t(`deliveryStates.${state}`)} />}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
