import type { AdArea } from '@camper/domain/sync';
import { z } from 'zod';

import {
  definePreference,
  type Preference,
} from '@/shared/storage/preferences';

const offByDefault = (name: string) =>
  definePreference(name, z.boolean(), false);

export const adPreferences: Record<AdArea, Preference<boolean>> = {
  dashboard: offByDefault('adsDashboard'),
  trips: offByDefault('adsTrips'),
  vehicles: offByDefault('adsVehicles'),
  accommodations: offByDefault('adsAccommodations'),
};
