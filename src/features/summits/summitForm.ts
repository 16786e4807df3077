import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { DIFFICULTIES } from '@/lib/difficulties';
import { createTextSchema } from '@/lib/forms';
import type { Coordinates } from '@/lib/geo';
import { METERS_PER_ALTITUDE_UNIT } from '@/lib/length';
import { formatNumber } from '@/lib/numbers';
import type { UnitSystem } from '@/lib/preferences';

import type { Summit } from './types';

const MAX_ALTITUDE_M = API_LIMITS.SummitCreate.altitudeM.maximum;

export const ALTITUDE_UNIT_NAMES: Record<UnitSystem, string> = {
  metric: 'meters',
  imperial: 'feet',
};

/** Reads "4478", "4,478" and "14'692". Returns NaN for anything else. */
function parseAltitude(text: string): number {
  return /^(\d{1,2}[,.' ’]\d{3}|\d+)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Reads decimal degrees with a point or a comma, and a sign or a hemisphere letter. */
function parseDegrees(text: string, hemispheres: 'NS' | 'EW'): number {
  const pattern = new RegExp(`^([-−]?)(\\d+(?:[.,]\\d+)?)\\s*°?\\s*([${hemispheres}]?)$`);
  const [, sign, digits, hemisphere] = pattern.exec(text.toUpperCase()) ?? [];
  if (!digits || (sign && hemisphere)) return NaN;
  return Number(digits.replace(',', '.')) * (sign || hemisphere === hemispheres[1] ? -1 : 1);
}

function createNumberSchema(
  parse: (text: string) => number,
  minimum: number,
  maximum: number,
  message: string,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .transform(parse)
    .pipe(z.number({ message }).min(minimum, message).max(maximum, message));
}

/** Reads whole meters or feet, and returns whole meters. */
export function createAltitudeSchema(
  unitSystem: UnitSystem,
): z.ZodType<number, z.ZodTypeDef, string> {
  const metersPerUnit = METERS_PER_ALTITUDE_UNIT[unitSystem];
  const minimum = Math.ceil(1 / metersPerUnit);
  const maximum = Math.round(MAX_ALTITUDE_M / metersPerUnit);
  const message = `Enter whole ${ALTITUDE_UNIT_NAMES[unitSystem]} from ${minimum} to ${formatNumber(maximum)}.`;
  return createNumberSchema(parseAltitude, minimum, maximum, message).transform((altitude) =>
    Math.round(altitude * metersPerUnit),
  );
}

const positionSchema = z.object({
  lat: createNumberSchema(
    (text) => parseDegrees(text, 'NS'),
    -90,
    90,
    'Enter degrees from -90 to 90.',
  ),
  lng: createNumberSchema(
    (text) => parseDegrees(text, 'EW'),
    -180,
    180,
    'Enter degrees from -180 to 180.',
  ),
});

export const summitFormSchema = positionSchema.extend({
  name: createTextSchema(API_LIMITS.SummitCreate.name.maxLength, 'Enter the summit’s name.'),
  altitudeM: createAltitudeSchema('metric'),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  routeType: z.enum(['hike', 'exposed_hike', 'high_altitude_hike', 'mountaineering']).nullable(),
  region: createTextSchema(API_LIMITS.SummitCreate.region.maxLength),
  /** Empty unless it overrides the summit's zone or that of its new position. */
  timeZone: createTextSchema(API_LIMITS.SummitCreate.timeZone.maxLength),
  description: createTextSchema(API_LIMITS.SummitCreate.description.maxLength),
});

export type SummitFormInput = z.input<typeof summitFormSchema>;
export type SummitFormOutput = z.output<typeof summitFormSchema>;

export function createFormValues(summit: Summit | undefined): SummitFormInput {
  return {
    name: summit?.name ?? '',
    altitudeM: String(summit?.altitudeM ?? ''),
    lat: String(summit?.lat ?? ''),
    lng: String(summit?.lng ?? ''),
    difficulty: summit?.difficulty ?? null,
    routeType: summit?.routeType ?? null,
    region: summit?.region ?? '',
    timeZone: '',
    description: summit?.description ?? '',
  };
}

/** Returns the typed position, or null while either half is invalid. */
export function parsePosition(lat: string, lng: string): Coordinates | null {
  return positionSchema.safeParse({ lat, lng }).data ?? null;
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
