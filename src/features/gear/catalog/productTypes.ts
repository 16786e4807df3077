import { normalizeSearchText } from '@/lib/text';

import type { GearTypeId } from './gearTypes';
import { BRAND_ALIASES, MODELS_BY_BRAND, UNBRANDED_MODELS } from './knownModels';
import { splitWords } from './nameWords';

/** Words that shops put between a brand and its model. */
const FILLER_WORDS = new Set([',', 's', 'men', 'women', 'kid', 'mm', 'm', 'equipment']);

/** 7.1 to 11.9 with a decimal, or 8 to 11 with "mm". Anything thinner is accessory cord. */
const ROPE_DIAMETER =
  /(?<![\d.,])(7[.,][1-9]|(8|9|10|11)([.,]\d| ?mm))(?![\d.,]\d| ?(cm|kg|oz|l)\b)/;
/** 20 to 200 m. The unit may be missing in "9.8 x 60". */
const ROPE_LENGTH = /(?<![\d.,])([2-9]\d|1\d\d|200) ?(m|mt|meters?|metres?)\b|\d ?x ?[3-8]0$/;
const SAFETY_BRAND =
  /\b(petze?l|black ?diamond|bd|beal|edelrid|edelweiss|mammut|dmm|sterling|tendon|grivel|metolius|ocun|singing rock|wild country|blue ice|simond|skylotec|trango|kong|climbing technology|ct|cassin|misty mountain|blue ?water|maxim|roca|fixe|totem|austri ?alpin|lacd|rock empire|omega pacific|teufelberger|gilmonte)\b/;
/** Words for cord that no type's terms claim, because they also name shoelaces and cables. */
const CORD_WORD = /\b(cord|tag ?line|haul line|rap line|static)\b/;
const SLING_MATERIAL = /\b(dyneema|dynex|dynatec|spectra|aramid)\b/;
const SLING_LENGTH = /\b(30|60|80|90|120|180|240) ?cm\b/;

function toPhrase(text: string): string {
  return ` ${splitWords(text)
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ')} `;
}

function listModelPhrases(
  brand: string,
  modelsByType: Partial<Record<GearTypeId, string>> = {},
): { phrase: string; typeId: GearTypeId }[] {
  return Object.entries(modelsByType).flatMap(([typeId, models]) =>
    models
      .split(', ')
      .map((model) => ({ phrase: toPhrase(`${brand} ${model}`), typeId: typeId as GearTypeId })),
  );
}

let modelPhrases: ReturnType<typeof listModelPhrases> | undefined;

/** Builds the list on first use, which keeps it out of the app's start. */
function getModelPhrases(): NonNullable<typeof modelPhrases> {
  modelPhrases ??= [
    ...Object.entries(MODELS_BY_BRAND).flatMap(([brand, models]) =>
      listModelPhrases(brand, models),
    ),
    ...Object.entries(BRAND_ALIASES).flatMap(([alias, brand]) =>
      listModelPhrases(alias, MODELS_BY_BRAND[brand]),
    ),
    ...listModelPhrases('', UNBRANDED_MODELS),
  ];
  return modelPhrases;
}

/** Reports whether `name` has a safety maker's brand, a rope's diameter, or cord with a size. */
export function hasSafetyHint(name: string): boolean {
  const text = normalizeSearchText(name);
  const isSizedCord = CORD_WORD.test(text) && /\d ?mm\b/.test(text);
  return SAFETY_BRAND.test(text) || ROPE_DIAMETER.test(text) || isSizedCord;
}

/** Reports whether `name` gives a rope's diameter and length, as in "9.1 60m". */
export function hasRopeDimensions(name: string): boolean {
  const text = normalizeSearchText(name);
  return ROPE_DIAMETER.test(text) && ROPE_LENGTH.test(text);
}

/** Returns the type of a `name` that has no noun: a known model, or a sling's material and length. */
export function findProductTypeId(name: string): GearTypeId | undefined {
  const text = normalizeSearchText(name);
  if (SLING_MATERIAL.test(text) && SLING_LENGTH.test(text)) return 'sling';
  const namePhrase = toPhrase(name);
  return getModelPhrases().find(({ phrase }) => namePhrase.includes(phrase))?.typeId;
}
