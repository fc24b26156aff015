import { vehicleSchema } from '@camper/domain/records';
import { z } from 'zod';

import type { Editor, Subject } from '@/logbook';
import { blankOr } from '@/shared/form';
import { typedMeasure } from '@/shared/form/measure';

const { name, type, plate, lengthM, fuel } = vehicleSchema.shape;

export const vehicleFormSchema = z.object({
  name,
  type,
  plate: blankOr(plate.unwrap()),
  lengthM: typedMeasure('length', lengthM.unwrap()),
  fuel,
});

type VehicleValues = z.input<typeof vehicleFormSchema>;
export type VehicleForm = Editor<
  VehicleValues,
  z.output<typeof vehicleFormSchema>
>;

export function toVehicleValues({ record }: Subject<'vehicle'>): VehicleValues {
  return {
    name: record?.name ?? '',
    type: record?.type ?? 'motorhome',
    plate: record?.plate ?? '',
    lengthM: record?.lengthM ?? '',
    fuel: record?.fuel ?? 'diesel',
  };
}
