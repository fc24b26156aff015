import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { EditedTripContext, useTrip } from '@/logbook';
import { ScreenLanguage } from '@/shared/i18n';
import { OverlaysAllowed } from '@/shared/ui/Overlay';

import { FailureBoundary } from './FailureBoundary';
import { LockCover } from './LockCover';

interface ScreenGuardProps {
  children: ReactNode;
}

/**
 * Takes a screen away while its trip is locked. An editor's input outlasts
 * that as its draft, which the lock withholds too.
 */
export function ScreenGuard({ children }: ScreenGuardProps) {
  const params: { tripId?: string } | undefined = useRoute().params;
  const [editedTripId, setEditedTripId] = useState<string>();
  const trips = [useTrip(params?.tripId), useTrip(editedTripId)];
  const isFocused = useIsFocused();
  const locked = trips.find((trip) => trip?.locked === true);

  if (locked) return <LockCover trip={locked} />;
  return (
    <ScreenLanguage isInView={isFocused}>
      <FailureBoundary>
        <OverlaysAllowed value={isFocused}>
          <EditedTripContext value={setEditedTripId}>
            {children}
          </EditedTripContext>
        </OverlaysAllowed>
      </FailureBoundary>
    </ScreenLanguage>
  );
}
