import type { Track } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';

export function useTrackText() {
  const { t } = useTranslation('stages');
  const format = useFormat();
  return {
    name: ({ name, source }: Track) => name || t(`track.source.${source}`),
    facts: ({ startedAt, distanceKm }: Track) =>
      [startedAt && format.instant(startedAt), format.distance(distanceKm)]
        .filter(Boolean)
        .join(' · '),
  };
}
