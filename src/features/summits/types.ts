import type { Schemas } from '@/api/types';

export type Summit = Schemas['Summit'];
export type Difficulty = Schemas['Difficulty'];

export interface SummitFilter {
  /** Empty for every grade. */
  difficulties: Difficulty[];
  minAltitudeM?: number;
  maxAltitudeM?: number;
}
