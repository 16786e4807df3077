import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { memoizeByIdentity } from '@/lib/memoize';

import { getFirstDay, getLastDay } from './schedule';
import { getSnowLine, getSummerFraction, interpolate } from './snowLine';
import type { Outing, Summit } from './types';

export interface Conditions {
  hasSnow: boolean;
  hasGlacier: boolean;
  hasAvalancheTerrain: boolean;
  overnight: Schemas['Overnight'];
}

/** What the organizer has set. A null value is assumed. */
export type ConditionChoices = Pick<Outing, keyof Conditions>;

export interface ConditionSources extends ConditionChoices {
  summit: Pick<Summit, 'lat' | 'altitudeM' | 'routeType'>;
  activityType: Schemas['ActivityType'];
  firstDay: CalendarDate;
  lastDay: CalendarDate;
}

export const UNSET_CONDITIONS: ConditionChoices = {
  hasSnow: null,
  hasGlacier: null,
  hasAvalancheTerrain: null,
  overnight: null,
};

/** In summer, trails and rock faces are clear this far above the snow line. */
const CLEAR_ROUTE_MARGIN_M = 800;
const TROPIC_LATITUDE = 23.4;
/** November to April in the north, and October to May on a glacier. */
const AVALANCHE_SEASON_MAX_FRACTION = 0.2;
const GLACIER_AVALANCHE_SEASON_MAX_FRACTION = 0.5;
const EXPEDITION_MIN_ALTITUDE_M = 6000;

function assumeOvernight({ summit, firstDay, lastDay }: ConditionSources): Schemas['Overnight'] {
  if (lastDay <= firstDay) return 'none';
  return summit.altitudeM >= EXPEDITION_MIN_ALTITUDE_M ? 'tent' : 'hut';
}

/** Returns the organizer's choices, with each unset one assumed. In doubt it assumes snow. */
export function deriveConditions(sources: ConditionSources): Conditions {
  const { summit, activityType, firstDay, lastDay } = sources;
  const isTrail = summit.routeType !== null && summit.routeType !== 'mountaineering';
  const isWinterSport = activityType === 'ski-touring' || activityType === 'ice';
  const summerFraction = getSummerFraction(summit.lat, firstDay, lastDay);
  const { winterM, summerM } = getSnowLine(summit.lat);
  const summerLineM = summerM + (isTrail || activityType === 'rock' ? CLEAR_ROUTE_MARGIN_M : 0);
  const isAboveSnowLine = summit.altitudeM >= interpolate(winterM, summerLineM, summerFraction);

  const hasGlacier = sources.hasGlacier ?? (!isTrail && summit.altitudeM >= summerLineM);
  const hasSnow =
    sources.hasSnow ??
    (isAboveSnowLine ||
      isWinterSport ||
      activityType === 'alpinism' ||
      hasGlacier ||
      sources.hasAvalancheTerrain === true);
  // The tropics have no winter, and their glaciers get fresh snow in any month.
  const isAvalancheSeason =
    Math.abs(summit.lat) < TROPIC_LATITUDE
      ? hasGlacier
      : summerFraction <=
        (hasGlacier ? GLACIER_AVALANCHE_SEASON_MAX_FRACTION : AVALANCHE_SEASON_MAX_FRACTION);
  return {
    hasSnow,
    hasGlacier,
    hasAvalancheTerrain:
      sources.hasAvalancheTerrain ?? (hasSnow && (isWinterSport || isAvalancheSeason)),
    overnight: sources.overnight ?? assumeOvernight(sources),
  };
}

export function getConditionSources(outing: Outing): ConditionSources {
  return { ...outing, firstDay: getFirstDay(outing), lastDay: getLastDay(outing) };
}

export const getConditions = memoizeByIdentity((outing: Outing): Conditions =>
  deriveConditions(getConditionSources(outing)),
);
