import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDetail } from '@/components/alerts/AlertDetail';
import { RecordScreen } from '@/components/navigation/RecordScreen';
import { usePagedList, useServerData } from '@/hooks/useServerData';
import { buildScanQuery, scansQuery } from '@/services/scans';

export default function AlertRoute(): ReactNode {
  const { t } = useTranslation();
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const query = useServerData(buildScanQuery(scanId));
  // The list's copy shows at once, and offline.
  const listedEvent = usePagedList(scansQuery).data?.find((event) => event.id === scanId);
  return (
    <RecordScreen title={t('tabs.alerts')} query={{ ...query, data: query.data ?? listedEvent }}>
      {(event) => <AlertDetail key={event.id} event={event} />}
    </RecordScreen>
  );
}
