import { normalizeSearchText } from '@/lib/text';
import type { WeightUnit } from '@/lib/weightUnits';

/** Splits "Gewicht (kg)", "weight_g" or "weightG" into lower-case words without accents. */
export function splitWords(text: string): string[] {
  const spacedText = text.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  return normalizeSearchText(spacedText).match(/[a-z]+|\d+|#/g) ?? [];
}

export function normalizePhrase(text: string): string {
  return splitWords(text).join(' ');
}

/** Builds a set from phrases separated by commas. */
export function createPhraseSet(list: string): ReadonlySet<string> {
  return new Set(list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' ')));
}

/** Builds the lookup from each comma-separated phrase to its key in `lists`. */
export function createPhraseMap<Key extends string>(lists: Record<Key, string>): Map<string, Key> {
  return new Map(
    (Object.entries(lists) as [Key, string][]).flatMap(([key, list]) =>
      [...createPhraseSet(list)].map((phrase): [string, Key] => [phrase, key]),
    ),
  );
}

const UNIT_BY_WORD = createPhraseMap<WeightUnit>({
  g: 'g, gr, grs, gm, gms, gram, grams, gramm, gramme, grammes, grammo, grammi, gramo, gramos',
  kg: `kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, kilogramme, kilogrammes, chili,
    chilogrammi, kilogramo, kilogramos`,
  oz: 'oz, ozs, ounce, ounces, unze, unzen, once, onces, oncia, onza, onzas',
  lb: 'lb, lbs, pound, pounds, libbra, libbre, libra, libras',
});

export const WEIGHT_UNIT_WORDS = [...UNIT_BY_WORD.keys()];

/** Reads text that is only a unit, such as "gram", "Oz." or "(kg)". */
export function readWeightUnit(text: string): WeightUnit | undefined {
  return UNIT_BY_WORD.get(text.toLowerCase().replace(/[\s.()[\]]/g, ''));
}

export function isWeightWord(word: string): boolean {
  return /^(weights?|wt|wgt|wght|mass|masse|massa|masa|poids|pesos?|pesi)$|gewicht/.test(word);
}

export function isTotalWord(word: string): boolean {
  return /^((sub|sous)?tot(al[esi]?|aux)?|sum|somme|somma|suma|insgesamt|(teil)?ergebnis)$|^gesamt|summe$/.test(
    word,
  );
}

const NO_VALUE_PATTERN =
  /^(n[/.]?[ad]\.?|s\/n|none|keine?|aucune?|nessuno|ninguno|unknown|unbekannt|inconnue?|sconosciut[oa]|desconocid[oa])$/i;

/** Reports whether a cell is empty or says so, as "-" and "n/a" do. */
export function isBlankCell(text: string): boolean {
  return (
    isEmptyCell(text) ||
    /^(\?+|tb[dac]|k\.? ?a\.?|null|nan)$/i.test(text) ||
    NO_VALUE_PATTERN.test(text)
  );
}

/** Reports whether a cell is empty or a dash. Unlike "?", these express no doubt. */
export function isEmptyCell(text: string): boolean {
  return /^[-–—_/.]*$/.test(text);
}
