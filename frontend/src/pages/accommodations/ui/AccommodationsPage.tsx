import { useState } from 'react';

import {
  AccommodationListScreen,
  useSelection,
} from '@/features/accommodation-list';
import { AdSlot } from '@/features/partner-ads';
import {
  hasAccommodations,
  isOpenTrip,
  useAllRecords,
  useTrips,
} from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';

import { ListEntry } from './ListEntry';
import { ListHeader } from './ListHeader';

export function AccommodationsPage() {
  const { navigate } = useAppNavigation();
  const { records, complete, lockedTrips } = useAllRecords(
    'accommodation',
    hasAccommodations
  );
  const trips = useTrips().filter(isOpenTrip).filter(hasAccommodations);
  const selection = useSelection(records, complete);
  const [isMap, setMap] = useState(false);

  // A trip that has locked or gone cannot stay the filter, where nothing would show it.
  const { tripId } = selection.filter;
  if (tripId && !trips.some(({ id }) => id === tripId))
    selection.change({ tripId: undefined });

  return (
    <AccommodationListScreen
      header={
        <ListHeader
          selected={complete ? selection.selected : undefined}
          hasAny={trips.length > 0}
          isMap={isMap}
          onToggleMap={() => setMap(!isMap)}
        />
      }
      ad={<AdSlot area="accommodations" />}
      selection={selection}
      isLoading={!complete}
      isMap={isMap}
      trips={trips}
      lockedTrips={lockedTrips}
      today={useToday()}
      Entry={ListEntry}
      help={useHelp('add-an-accommodation')}
      onNew={() => navigate('AccommodationEditor')}
      onImport={() => navigate('AccommodationImport')}
    />
  );
}
