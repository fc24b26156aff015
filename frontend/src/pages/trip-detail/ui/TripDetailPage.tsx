import { TripDetailScreen, TripOverview } from '@/features/trip-detail';
import { type OpenTrip, useTrip, useVehicles } from '@/logbook';
import { AbsentPage } from '@/shared/navigation/AbsentPage';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { tripSections } from '@/shared/navigation/routeTable';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';

import { useAdditions } from '../model/useAdditions';
import { AccommodationsSection } from './AccommodationsSection';
import { ExpensesSection } from './ExpensesSection';
import { MapSection } from './MapSection';
import { StagesSection } from './StagesSection';
import { TripMenu } from './TripMenu';

const sections = {
  map: MapSection,
  stages: StagesSection,
  accommodations: AccommodationsSection,
  expenses: ExpensesSection,
};

export function TripDetailPage() {
  const listing = useTrip(useParams<'TripDetail'>().tripId);
  return listing?.locked === false ? (
    <TripDetail listing={listing} />
  ) : (
    <AbsentPage state="missing" />
  );
}

interface TripDetailProps {
  listing: OpenTrip;
}

function TripDetail({ listing }: TripDetailProps) {
  const { setParams } = useAppNavigation();
  const params = useParams<'TripDetail'>();
  const section =
    tripSections.find((known) => known === params.section) ?? 'accommodations';
  const vehicle = useVehicles().find(({ id }) => id === listing.trip.vehicleId);
  const Section = sections[section];
  return (
    <TripDetailScreen
      header={
        <PageHeader
          title={listing.title}
          last={<TripMenu listing={listing} />}
        />
      }
      section={section}
      onSectionChange={(chosen) => setParams({ section: chosen })}
      additions={useAdditions(listing)}
    >
      <Section
        listing={listing}
        header={<TripOverview listing={listing} vehicleName={vehicle?.name} />}
      />
    </TripDetailScreen>
  );
}
