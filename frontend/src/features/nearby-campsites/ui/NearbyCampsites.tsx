import type { Position } from '@camper/domain/geo';
import type { Campsite } from '@camper/domain/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationProblem } from '@/shared/location/LocationProblem';
import { useLocating } from '@/shared/location/useLocating';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { CampsiteResults } from './CampsiteResults';

interface NearbyCampsitesProps {
  /** Where to search. Without it, the search is around the current position. */
  position?: Position;
  /** The name is empty where the map data has none. */
  onPick: (campsite: Campsite) => void;
}

export function NearbyCampsites({ position, onPick }: NearbyCampsitesProps) {
  const { t } = useTranslation('nearby');
  const [centre, setCentre] = useState<Position>();
  const { isLocating, failure, locate } = useLocating(setCentre);
  const close = () => setCentre(undefined);
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="tent"
        label={t('find')}
        busy={isLocating}
        onPress={() => (position ? setCentre(position) : locate())}
        testID="nearby-find"
      />
      {failure && !position && (
        <LocationProblem cause={failure} testID="nearby-location-problem" />
      )}
      <Sheet
        tall
        open={!!centre}
        onClose={close}
        title={t('title')}
        testID="nearby-sheet"
      >
        {centre && (
          <CampsiteResults
            centre={centre}
            onPick={(campsite) => {
              close();
              onPick(campsite);
            }}
          />
        )}
      </Sheet>
    </>
  );
}
