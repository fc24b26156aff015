import { useTranslation } from 'react-i18next';

import type { SyncStatus } from '@/logbook/sync';
import { useFormat } from '@/shared/i18n';

/** When the last sync was, then a line for each kind of thing that waits. */
export function useSyncSummary({
  lastSyncAt,
  waitingRecords,
  waitingPhotos,
  refusedRecords,
}: SyncStatus): string[] {
  const { t } = useTranslation('sync');
  const format = useFormat();
  return [
    lastSyncAt
      ? t('status.last', { time: format.instant(lastSyncAt) })
      : t('status.never'),
    waitingRecords > 0 && t('status.records', { count: waitingRecords }),
    waitingPhotos > 0 && t('status.photos', { count: waitingPhotos }),
    refusedRecords > 0 && t('status.refused', { count: refusedRecords }),
  ].filter((line) => line !== false);
}
