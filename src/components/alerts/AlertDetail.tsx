import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/messages/Composer';
import { MessageBubble } from '@/components/messages/MessageBubble';
import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Delivery, ScanEvent } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { useReceipt } from '@/hooks/useReceipt';
import { useListedRecord, useServerData } from '@/hooks/useServerData';
import { describeAlert } from '@/i18n/descriptions';
import { petsQuery } from '@/services/pets';
import { buildScanMessagesQuery, buildScanOpening, buildScanReply } from '@/services/scans';

import { AlertSummary } from './AlertSummary';
import { DeliveryList } from './DeliveryList';

interface AlertDetailProps {
  /** Deliveries are absent while the event comes from the cached list. */
  event: ScanEvent & { deliveries?: Delivery[] };
}

export function AlertDetail({ event }: AlertDetailProps): ReactNode {
  const { t } = useTranslation();
  const petName = useListedRecord(petsQuery, event.petId).data?.name ?? t('reminders.pet');
  const messages = useServerData(buildScanMessagesQuery(event.id));

  useReceipt(event.openedAt ? null : buildScanOpening(event, petName));

  const composer = (
    <Composer
      label={t('alerts.reply')}
      maxLength={MAX_LENGTHS.ScanMessageCreate.text}
      buildMutation={(text) => buildScanReply(event, text)}
    />
  );

  return (
    <Screen title={describeAlert(event, petName)}>
      <ScrollContent query={messages} footer={composer}>
        <AlertSummary event={event} />
        {!messages.data && event.finderMessage && (
          <MessageBubble
            message={{ id: '', text: event.finderMessage, createdAt: event.lastActivityAt }}
          />
        )}
        {[...(messages.data ?? [])].reverse().map((message) => (
          <MessageBubble
            key={message.id}
            message={message}
            isOwn={message.sender === 'owner'}
            isRead={message.readAt !== null}
          />
        ))}
        <Notice icon="shield-outline" text={t('alerts.scamWarning')} />
        {event.deliveries && <DeliveryList deliveries={event.deliveries} />}
      </ScrollContent>
    </Screen>
  );
}
