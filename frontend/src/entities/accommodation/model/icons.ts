import type { AccommodationKind, Facility } from '@camper/domain/records';

import type { IconName } from '@/shared/ui/Icon';

export const kindIcons: Record<AccommodationKind, IconName> = {
  pitch: 'rv-truck',
  campsite: 'tent',
  hotel: 'bed-outline',
  holiday_rental: 'home-outline',
  parking: 'parking',
  other: 'map-marker-outline',
};

export const facilityIcons: Record<Facility, IconName> = {
  electricity: 'power-plug-outline',
  freshWater: 'water-outline',
  greyWater: 'water-pump',
  toiletEmptying: 'pail-outline',
  toilets: 'toilet',
  showers: 'shower-head',
  wifi: 'wifi',
  laundry: 'washing-machine',
  dogs: 'dog-side',
  levelGround: 'spirit-level',
  mobileSignal: 'signal',
};
