import type { VehicleType } from '@camper/domain/records';

import type { IconName } from '@/shared/ui/Icon';

export const vehicleIcons: Record<VehicleType, IconName> = {
  motorhome: 'rv-truck',
  caravan: 'caravan',
  van: 'van-utility',
  car: 'car-side',
  other: 'steering',
};
