import type { Schemas } from '@/api/types';

export type GearCategory = Schemas['GearCategory'];
export type GearEvent = Schemas['GearEvent'];
export type GearEventKind = Schemas['GearEventKind'];
export type UsageFrequency = Schemas['UsageFrequency'];
export type GearItem = Schemas['GearItem'];
export type GearOuting = Schemas['GearOuting'];
export type GearItemPatch = Schemas['GearItemPatch'];

/** An item to create, with its client-generated id and every field that a stored item always has. */
export type NewGearItem = Schemas['GearItemCreate'] &
  Omit<GearItem, 'completedOutingCount' | 'needsInspection' | 'overriddenCondition' | 'revision'>;

/** What the form edits. */
export type GearItemFields = Required<Omit<NewGearItem, 'id' | 'events' | 'lentTo' | 'lentUntil'>>;
