import type { OpenTrip } from '@/logbook';
import type { MenuAction } from '@/shared/ui/ActionSheet';

export function useShareActions(_listing: OpenTrip): MenuAction[] {
  return [];
}
