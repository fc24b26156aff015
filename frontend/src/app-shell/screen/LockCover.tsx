import { LockScreen, unlockTrip, useHasPasscode } from '@/features/lock';
import type { LockedTrip } from '@/logbook';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useHelp } from '@/shared/navigation/useHelp';

interface LockCoverProps {
  trip: LockedTrip;
}

export function LockCover({ trip }: LockCoverProps) {
  return (
    <LockScreen
      header={<PageHeader title={trip.title} />}
      canUnlock={useHasPasscode() !== false}
      help={useHelp('protect-a-trip')}
      onUnlock={() => void unlockTrip(trip.id)}
    />
  );
}
