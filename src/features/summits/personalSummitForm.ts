import { z } from 'zod/v3';

import { parseCoordinates } from '@/lib/coordinates';
import { getChangedFields } from '@/lib/forms';
import { formatCoordinates, type Coordinates } from '@/lib/geo';
import { METERS_PER_ALTITUDE_UNIT } from '@/lib/length';
import type { UnitSystem } from '@/lib/preferences';

import { createAltitudeSchema, summitFormSchema } from './summitForm';
import type { PersonalSummitChanges, Summit } from './types';

/** About a meter. */
const POSITION_DECIMAL_COUNT = 5;

export interface PersonalSummitInput extends Pick<Summit, 'name' | 'difficulty'> {
  position: string;
  altitude: string;
}

export type PersonalSummitFields = Pick<
  Summit,
  'name' | 'lat' | 'lng' | 'altitudeM' | 'difficulty'
>;

const positionSchema = z
  .string()
  .transform(parseCoordinates)
  .refine(
    (position) => position !== null,
    'Tap the map, or enter a latitude and longitude such as 46.979, 8.253.',
  );

export function createPersonalSummitSchema(
  unitSystem: UnitSystem,
): z.ZodType<PersonalSummitFields, z.ZodTypeDef, PersonalSummitInput> {
  return summitFormSchema
    .pick({ name: true, difficulty: true })
    .extend({ position: positionSchema, altitude: createAltitudeSchema(unitSystem) })
    .transform(({ position, altitude, ...fields }) => ({
      ...fields,
      ...position,
      altitudeM: altitude,
    }));
}

export function formatPosition(position: Coordinates): string {
  return formatCoordinates(position, POSITION_DECIMAL_COUNT);
}

/** Starts a new summit from what was typed in a search box, which is its position or its name. */
export function createInputFromSearch(text: string): PersonalSummitInput {
  const input = { name: '', position: '', altitude: '', difficulty: null };
  const position = parseCoordinates(text);
  return position
    ? { ...input, position: formatPosition(position) }
    : { ...input, name: text.trim() };
}

export function createInputFromSummit(summit: Summit, unitSystem: UnitSystem): PersonalSummitInput {
  return {
    name: summit.name,
    position: formatPosition(summit),
    altitude: String(Math.round(summit.altitudeM / METERS_PER_ALTITUDE_UNIT[unitSystem])),
    difficulty: summit.difficulty,
  };
}

export function createPersonalSummit(
  id: string,
  fields: PersonalSummitFields,
  timeZone: string,
): Summit {
  return {
    id,
    ...fields,
    timeZone,
    region: '',
    description: '',
    routeType: null,
    isPersonal: true,
  };
}

/** Returns the fields that differ from what the form showed for `summit`, with `timeZone` if it has moved. */
export function getPersonalSummitChanges(
  summit: Summit,
  fields: PersonalSummitFields,
  timeZone: string,
): PersonalSummitChanges {
  const shownPosition = parseCoordinates(formatPosition(summit));
  const { lat, lng, ...changes } = getChangedFields({ ...summit, ...shownPosition }, fields);
  if (lat === undefined && lng === undefined) return changes;
  return { ...changes, lat: fields.lat, lng: fields.lng, timeZone };
}
