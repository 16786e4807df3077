import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import { DIFFICULTIES } from '@/lib/difficulties';
import { createTextSchema } from '@/lib/forms';
import { formatNumber } from '@/lib/numbers';
import type { Coordinates } from '@/lib/geo';

import type { Summit } from './types';

const MAX_ALTITUDE_M = API_LIMITS.SummitCreate.altitudeM.maximum;

/** Reads "4478", "4,478" and "4'478". Returns NaN for anything else. */
function parseAltitude(text: string): number {
  return /^\d([,.' ’]?\d{3}|\d{0,2})$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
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
  altitudeM: createNumberSchema(
    parseAltitude,
    1,
    MAX_ALTITUDE_M,
    `Enter whole meters from 1 to ${formatNumber(MAX_ALTITUDE_M)}.`,
  ),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  routeType: z.enum(['hike', 'exposed_hike', 'high_altitude_hike', 'mountaineering']).nullable(),
  region: createTextSchema(
    API_LIMITS.SummitCreate.region.maxLength,
    'Enter the range and country.',
  ),
  timeZone: createTextSchema(API_LIMITS.SummitCreate.timeZone.maxLength),
  description: createTextSchema(API_LIMITS.SummitCreate.description.maxLength),
});

export type SummitFormInput = z.input<typeof summitFormSchema>;
export type SummitFormOutput = z.output<typeof summitFormSchema>;

export function createFormValues(summit: Summit | undefined): Partial<SummitFormInput> {
  return {
    name: summit?.name ?? '',
    altitudeM: String(summit?.altitudeM ?? ''),
    lat: String(summit?.lat ?? ''),
    lng: String(summit?.lng ?? ''),
    difficulty: summit?.difficulty ?? null,
    routeType: summit?.routeType ?? null,
    region: summit?.region ?? '',
    timeZone: summit?.timeZone ?? '',
    description: summit?.description ?? '',
  };
}

/** Returns the typed position, or null while either half is invalid. */
export function parsePosition(lat: string, lng: string): Coordinates | null {
  return positionSchema.safeParse({ lat, lng }).data ?? null;
}
