import type { Schemas } from '@/api/types';
import { parseCoordinates } from '@/lib/coordinates';
import { getDistanceKm, type Coordinates } from '@/lib/geo';
import { compareNames } from '@/lib/text';

import { findNearbySummits } from './loadedSummits';
import {
  comparePhrases,
  MATCH_LEVELS,
  parsePhrase,
  type MatchLevel,
  type Phrase,
} from './nameMatching';
import type { Summit } from './types';

const PASTED_POSITION_RADIUS_KM = 10;
const QUALITIES: Record<MatchLevel, Schemas['MatchQuality']> = {
  exact: 'exact',
  equivalent: 'equivalent',
  prefix: 'partial',
  infix: 'partial',
  typo: 'approximate',
};

export interface SummitMatch {
  summit: Summit;
  quality: Schemas['MatchQuality'];
}

interface NameMatch extends SummitMatch {
  name: string;
  /** The index of the match's level in `MATCH_LEVELS`. */
  rank: number;
}

type ParsedName = [name: string, phrase: Phrase];

/** Every keystroke compares all loaded summits, so each is parsed once. */
const parsedNamesCache = new WeakMap<Summit, ParsedName[]>();

function getParsedNames(summit: Summit): ParsedName[] {
  const parsedNames =
    parsedNamesCache.get(summit) ??
    [summit.name, ...(summit.alternateNames ?? [])].map<ParsedName>((name) => [
      name,
      parsePhrase(name),
    ]);
  parsedNamesCache.set(summit, parsedNames);
  return parsedNames;
}

/** Returns the matches of the summit's names, its main name first. */
function matchNames(summit: Summit, typed: Phrase): NameMatch[] {
  return getParsedNames(summit).flatMap(([name, phrase]) => {
    const level = comparePhrases(phrase, typed);
    if (!level) return [];
    return { summit, name, quality: QUALITIES[level], rank: MATCH_LEVELS.indexOf(level) };
  });
}

function compareRanks(first: NameMatch, second: NameMatch): number {
  return first.rank - second.rank;
}

/** Returns the summits that `text` names, best first, and among equals the nearest to `origin`. */
export function matchSummits(
  summits: readonly Summit[],
  text: string,
  origin: Coordinates | null = null,
): SummitMatch[] {
  const typed = parsePhrase(text);
  const getRemoteness = ({ summit }: NameMatch): number =>
    origin ? getDistanceKm(origin, summit) : 0;
  return summits
    .flatMap((summit) => matchNames(summit, typed).sort(compareRanks).slice(0, 1))
    .sort(
      (first, second) =>
        compareRanks(first, second) ||
        getRemoteness(first) - getRemoteness(second) ||
        compareNames(first.summit.name, second.summit.name),
    );
}

/** Searches the summits on this phone by name, or around pasted coordinates. */
export function searchSummits(
  summits: readonly Summit[],
  text: string,
  origin: Coordinates | null = null,
): Summit[] {
  const position = parseCoordinates(text);
  const matches = position
    ? findNearbySummits(summits, position, PASTED_POSITION_RADIUS_KM)
    : matchSummits(summits, text, origin);
  return matches.map(({ summit }) => summit);
}

/** Returns the alternate name that `text` matches, unless it also matches the summit's main name. */
export function findMatchedAlternateName(summit: Summit, text: string): string | undefined {
  const matches = matchNames(summit, parsePhrase(text));
  return matches[0]?.name === summit.name ? undefined : matches.sort(compareRanks)[0]?.name;
}
