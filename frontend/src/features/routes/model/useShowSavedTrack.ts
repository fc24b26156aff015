import type { TrackDestination } from '@/logbook/recorder';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { showToast } from '@/shared/ui/toast';

/** Leaves the page for the place in the trip where the track now shows. */
export function useShowSavedTrack() {
  const { popTo } = useAppNavigation();
  return ({ tripId, stage }: TrackDestination, message: string) => {
    showToast(message);
    popTo('TripDetail', { tripId, section: stage ? 'stages' : 'map' });
  };
}
