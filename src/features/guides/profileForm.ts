import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod/v3';

import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { createTextSchema } from '@/lib/forms';
import { CURRENCIES, formatMoneyInput, parseMoney, type Currency } from '@/lib/money';

type Profile = Schemas['GuideProfile'];
type Area = Pick<Profile, 'areaName' | 'lat' | 'lng'>;

export const MAX_BIO_LENGTH = API_LIMITS.GuideProfile.bio.maxLength;
const DEFAULT_MAX_PARTY_SIZE = 4;
const MAX_DAY_RATE_CENTS = API_LIMITS.GuideProfile.dayRateCents.maximum;
const MAX_LANGUAGE_COUNT = API_LIMITS.GuideProfile.languages.maxItems;
const MAX_RADIUS_KM = API_LIMITS.GuideProfile.radiusKm.maximum;
export const MAX_PARTY_SIZE = API_LIMITS.GuideProfile.maxPartySize.maximum;

export const profileSchema = z
  .object({
    bio: createTextSchema(MAX_BIO_LENGTH, 'Tell climbers how and where you guide.'),
    specialties: z.array(z.custom<Schemas['ActivityType']>()).min(1, 'Choose at least one.'),
    languages: z
      .array(z.custom<Schemas['Language']>())
      .min(1, 'Choose at least one.')
      .max(MAX_LANGUAGE_COUNT, `Choose at most ${MAX_LANGUAGE_COUNT}.`),
    rate: z
      .object({ amount: z.string(), currency: z.custom<Currency>() })
      .transform(({ amount, currency }, context) => {
        const dayRateCents = parseMoney(amount, currency) ?? 0;
        if (dayRateCents <= 0 || dayRateCents > MAX_DAY_RATE_CENTS) {
          const example = CURRENCIES[currency].digitCount === 0 ? '45000' : '650 or 649.50';
          context.addIssue({
            code: 'custom',
            path: ['amount'],
            message: `Enter an amount like ${example}.`,
          });
        }
        return { dayRateCents, currency };
      }),
    maxPartySize: z.number(),
    area: z.custom<Area>(Boolean, 'Choose the town that you work from.'),
    radiusKm: z
      .string()
      .transform(Number)
      .refine(
        (radiusKm) => Number.isInteger(radiusKm) && radiusKm >= 1 && radiusKm <= MAX_RADIUS_KM,
        `Enter a whole number from 1 to ${MAX_RADIUS_KM}.`,
      ),
  })
  .transform(({ rate, area, ...fields }): Profile => ({ ...fields, ...rate, ...area }));

export type ProfileValues = z.input<typeof profileSchema>;

export const EMPTY_PROFILE_VALUES: DefaultValues<ProfileValues> = {
  bio: '',
  specialties: [],
  languages: [],
  rate: { amount: '', currency: 'EUR' },
  radiusKm: '50',
  maxPartySize: DEFAULT_MAX_PARTY_SIZE,
};

export function getProfileValues(profile: Profile): ProfileValues {
  const { bio, specialties, languages, dayRateCents, currency, areaName, lat, lng } = profile;
  return {
    bio,
    specialties,
    languages,
    rate: { amount: formatMoneyInput(dayRateCents, currency), currency },
    area: { areaName, lat, lng },
    radiusKm: String(profile.radiusKm),
    maxPartySize: profile.maxPartySize ?? MAX_PARTY_SIZE,
  };
}

/** The fields that have a meaning only together. */
const FIELD_GROUPS: (keyof Profile)[][] = [
  ['bio'],
  ['specialties'],
  ['languages'],
  ['dayRateCents', 'currency'],
  ['areaName', 'lat', 'lng'],
  ['radiusKm'],
  ['maxPartySize'],
];

/** Returns what `edited` changes in `shown`, so that a save overwrites nothing else. */
export function getProfilePatch(shown: Profile, edited: Profile): Schemas['GuideProfilePatch'] {
  const previous = { maxPartySize: MAX_PARTY_SIZE, ...shown };
  const changedNames = FIELD_GROUPS.filter((names) =>
    names.some((name) => String(previous[name]) !== String(edited[name])),
  ).flat();
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}
