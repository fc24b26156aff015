import type { NightRun } from '@camper/domain/accommodations';

import { TripAccommodations } from '@/features/trip-accommodations';
import { mayChange, useTripRecords } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { StateView } from '@/shared/ui/StateView';

import type { SectionProps } from './sectionProps';

export function AccommodationsSection({ listing, header }: SectionProps) {
  const { id: tripId, trip, access } = listing;
  const { navigate, push } = useAppNavigation();
  const accommodations = useTripRecords('accommodation', tripId);
  const expenses = useTripRecords('expense', tripId);
  const today = useToday();
  const help = useHelp('check-your-nights');
  if (!accommodations || !expenses) return <StateView kind="loading" />;

  const add = (gap?: NightRun) =>
    navigate('AccommodationEditor', {
      tripId,
      ...(gap && { checkIn: gap.from, checkOut: gap.to }),
    });

  return (
    <TripAccommodations
      header={header}
      trip={trip}
      accommodations={accommodations}
      expenses={expenses}
      today={today}
      help={help}
      onOpen={({ id }) =>
        push('AccommodationDetail', { tripId, accommodationId: id })
      }
      onAdd={mayChange(access, 'accommodation') ? add : undefined}
    />
  );
}
