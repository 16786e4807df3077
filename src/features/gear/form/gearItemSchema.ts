import { z } from 'zod/v3';

import { createTextSchema } from '@/lib/forms';
import type { UnitSystem } from '@/lib/preferences';
import { formatWeight, type WeightUnit } from '@/lib/weight';

import { GEAR_LIMITS } from '../limits';
import type { GearItemFields } from '../types';
import { formatWeightInput, parseWeightInput } from './weightInput';

export const BLANK_ITEM_FIELDS: GearItemFields = {
  name: '',
  category: 'other',
  weightG: 0,
  quantity: 1,
  condition: 'good',
  expiresOn: null,
  gearType: null,
  isConsumable: false,
  isWeightEstimated: false,
  notes: '',
  manufacturedOn: null,
  firstUsedOn: null,
  usageFrequency: null,
  serialNumber: null,
};

function getWeightError(weightG: number | null, unit: WeightUnit): string {
  if (weightG === null) return 'Enter a number, such as 600 or 1.5.';
  const unitSystem = unit === 'oz' || unit === 'lb' ? 'imperial' : 'metric';
  return `Enter at most ${formatWeight(GEAR_LIMITS.weightG, unitSystem)}.`;
}

/** Compares months, because a serial number can give a day and the first use has none. */
function isUsedAfterManufacture({
  manufacturedOn,
  firstUsedOn,
}: Pick<GearItemFields, 'manufacturedOn' | 'firstUsedOn'>): boolean {
  return !manufacturedOn || !firstUsedOn || firstUsedOn >= manufacturedOn.slice(0, 7);
}

/** Validates what is typed. The other fields have controls that allow only valid values. */
export const gearItemSchema = z
  .object({
    name: createTextSchema(GEAR_LIMITS.nameLength, 'Enter a name.'),
    category: z.custom<GearItemFields['category']>(),
    weight: z
      .object({ text: z.string(), unit: z.custom<WeightUnit>() })
      .transform(({ text, unit }, context) => {
        const weightG = parseWeightInput(text, unit);
        if (weightG !== null && weightG <= GEAR_LIMITS.weightG) return weightG;
        context.addIssue({
          code: 'custom',
          path: ['text'],
          message: getWeightError(weightG, unit),
        });
        return z.NEVER;
      }),
    quantity: z.number(),
    condition: z.custom<GearItemFields['condition']>(),
    expiresOn: z.string().nullable(),
    gearType: z.string().nullable(),
    isConsumable: z.boolean(),
    isWeightEstimated: z.boolean(),
    notes: createTextSchema(GEAR_LIMITS.notesLength),
    manufacturedOn: z.string().nullable(),
    firstUsedOn: z.string().nullable(),
    usageFrequency: z.custom<GearItemFields['usageFrequency']>(),
    serialNumber: createTextSchema(GEAR_LIMITS.serialNumberLength),
  })
  .refine(isUsedAfterManufacture, {
    path: ['firstUsedOn'],
    message: 'That is before it was made.',
  })
  .transform(({ weight, serialNumber, ...fields }): GearItemFields => ({
    ...fields,
    weightG: weight,
    serialNumber: serialNumber || null,
  }));

export type GearItemFormValues = z.input<typeof gearItemSchema>;

export function createFormValues(
  { weightG, serialNumber, ...fields }: GearItemFields,
  unitSystem: UnitSystem,
): GearItemFormValues {
  const unit = unitSystem === 'metric' ? 'g' : 'oz';
  return {
    ...fields,
    serialNumber: serialNumber ?? '',
    weight: { text: formatWeightInput(weightG, unit), unit },
  };
}
