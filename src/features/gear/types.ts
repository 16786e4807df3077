import type { Schemas } from '@/api/types';

export type GearCategory = Schemas['GearCategory'];
export type GearItem = Schemas['GearItem'];
export type GearItemPatch = Schemas['GearItemPatch'];

/** Every field of an item to create, including its client-generated id. */
export type NewGearItem = Required<Schemas['GearItemCreate']>;

/** What the form edits. */
export type GearItemFields = Omit<NewGearItem, 'id'>;
