import { z } from 'zod';

import { between, requiredText, stamps, text } from './fields.ts';

export const vehicleTypes = [
  'motorhome',
  'caravan',
  'van',
  'car',
  'other',
] as const;
export type VehicleType = (typeof vehicleTypes)[number];

export const fuels = ['diesel', 'petrol', 'lpg', 'electric', 'other'] as const;
export type Fuel = (typeof fuels)[number];

export const MAX_VEHICLE_LENGTH_M = 25;

export const vehicleSchema = z.object({
  ...stamps,
  name: requiredText(80),
  type: z.enum(vehicleTypes),
  plate: text(20).optional(),
  lengthM: between(0, MAX_VEHICLE_LENGTH_M).optional(),
  fuel: z.enum(fuels),
});
export type Vehicle = z.output<typeof vehicleSchema>;
