import type { GearCategory } from '../types';
import { CAMPING_TYPES } from './campingTypes';
import { CLOTHING_TYPES } from './clothingTypes';
import type { GearTypeDefinition } from './gearTypeDefinition';
import { NAVIGATION_TYPES } from './navigationTypes';
import { OTHER_TYPES } from './otherTypes';
import { PROTECTION_TYPES } from './protectionTypes';
import { ROPE_TYPES } from './ropeTypes';

const DEFINITIONS_BY_CATEGORY = {
  protection: PROTECTION_TYPES,
  rope: ROPE_TYPES,
  clothing: CLOTHING_TYPES,
  camping: CAMPING_TYPES,
  navigation: NAVIGATION_TYPES,
  other: OTHER_TYPES,
};

/** The value of an item's `gearType`. Ids are stored, so they never change. */
export type GearTypeId = {
  [Category in GearCategory]: keyof (typeof DEFINITIONS_BY_CATEGORY)[Category];
}[GearCategory];

export interface GearType extends Required<Omit<GearTypeDefinition, 'terms'>> {
  id: GearTypeId;
  category: GearCategory;
  terms: string[];
}

/** The categories in display order. */
export const GEAR_CATEGORIES = Object.keys(DEFINITIONS_BY_CATEGORY) as GearCategory[];

export const GEAR_TYPES: readonly GearType[] = GEAR_CATEGORIES.flatMap((category) =>
  Object.entries<GearTypeDefinition>(DEFINITIONS_BY_CATEGORY[category]).map(([id, definition]) => ({
    id: id as GearTypeId,
    category,
    quantity: 1,
    isTeam: false,
    isConsumable: false,
    isWearable: category === 'clothing',
    isLoadBearing: false,
    ...definition,
    terms: definition.terms.split(', '),
  })),
);

const gearTypesById = new Map<string | null, GearType>(GEAR_TYPES.map((type) => [type.id, type]));

/** Returns `undefined` for an untyped item, and for an id from a newer catalog. */
export function findGearType(id: string | null): GearType | undefined {
  return gearTypesById.get(id);
}

export function getGearType(id: GearTypeId): GearType {
  const gearType = findGearType(id);
  if (!gearType) throw new Error(`gear type "${id}" is not in the catalog`);
  return gearType;
}
