import type { PlaceKind } from '@camper/domain/records';

import type { IconName } from '@/shared/ui/Icon';

export const placeIcons: Record<PlaceKind, IconName> = {
  place: 'map-marker-outline',
  campsite: 'tent',
  moment: 'star-outline',
};
