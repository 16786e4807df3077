import type { Schemas } from '@/api/types';

export type Kit = Schemas['Kit'];
export type KitEntry = Schemas['KitEntry'];
export type KitEntryInput = Schemas['KitEntryInput'];
export type KitPatch = Schemas['KitPatch'];
export type NewKit = Schemas['KitCreate'];
