import type { LockedTrip } from '@/logbook';
import { PageHeader } from '@/shared/navigation/PageHeader';

interface LockCoverProps {
  trip: LockedTrip;
}

export function LockCover({ trip }: LockCoverProps) {
  return <PageHeader title={trip.title} />;
}
