import { followDeadlines } from '@/features/reminders';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { deviceReminders } from '@/shared/notifications';

function openAccommodation({
  tripId,
  accommodationId,
}: Record<string, unknown>) {
  if (typeof tripId !== 'string' || typeof accommodationId !== 'string') return;
  const open = () =>
    navigationRef.navigate('AccommodationDetail', { tripId, accommodationId });
  if (navigationRef.isReady()) return open();

  // The tap that starts the app comes before there is a screen.
  function openOnce() {
    navigationRef.removeListener('ready', openOnce);
    open();
  }
  navigationRef.addListener('ready', openOnce);
}

export function startReminders(): () => void {
  if (!deviceReminders.isSupported) return () => {};
  const stops = [followDeadlines(), deviceReminders.onTap(openAccommodation)];
  return () => stops.forEach((stop) => stop());
}
