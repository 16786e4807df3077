import type { Schemas } from '@/api/types';

export type Summit = Schemas['Summit'];
export type Difficulty = Schemas['Difficulty'];

export interface SummitFilter {
  /** Empty for every grade. */
  difficulties: Difficulty[];
  minAltitudeM?: number;
  maxAltitudeM?: number;
  /** Leaves out mountaineering routes and summits of unknown route type. */
  isHikeOnly?: boolean;
}

export type PersonalSummitChanges = Pick<
  Schemas['SummitPatch'],
  'name' | 'lat' | 'lng' | 'altitudeM' | 'difficulty' | 'timeZone' | 'isProposed'
>;
