import { normalizeSearchText } from '@/lib/text';

import { GEAR_TYPES, type GearType } from './gearTypes';

/** Nouns that turn a name into an accessory of its type: a rope bag is not a rope. */
const ACCESSORY_TERMS = `bag, sack, case, cover, pouch, holder, clip, strap, leash, protector,
  protection, guard, cap, tip, basket, stake, peg, footprint, stand, filter, purification, tablet,
  charger, cable, battery, batteries, wax, brush, mount, lace, shoe, tent pole, pack liner, rope tarp,
  action cam, gopro, -sack, -tasche, -beutel, -hulle, -schutz, -halter, sac, housse, etui, sacca,
  sacco, custodia, porta, bolsa, funda`.split(/,\s+/);

/** Terms that often qualify another noun, as in "casque ski". They count only on their own. */
const WEAK_TERMS = new Set(['ski', 'sci', 'esqui', 'water', 'gas', 'shell', 'fleece', 'pack']);

/** Words after which a name only describes its noun, as in "Helmet with headlamp clips". */
const QUALIFIER_WORDS = new Set(
  ', with w for in and incl mit fur und avec pour et de d a da di con per para y e'.split(' '),
);

const GERMAN_ENDINGS = ['', 'e', 'n'];
const MAX_TERM_WORD_COUNT = 4;

interface TermMatch {
  /** Null for an accessory. */
  gearType: GearType | null;
  wordCount: number;
  /** Among several matches the highest rank wins, and then the last, which is the English noun. */
  rank: number;
}

/** Splits into normalized words. Punctuation that starts a description becomes a "," word. */
function splitWords(text: string): string[] {
  const separatedText = normalizeSearchText(text).replace(/[(;:+&]| [-–] /g, ',');
  const words = separatedText.match(/[a-z]+|,(?!\d)/g) ?? [];
  return words.map((word) => word.replace(/(..)s$/, '$1'));
}

const matchesByTerm = new Map<string, TermMatch>();
const matchesBySuffix = new Map<string, TermMatch>();

function indexTerm(term: string, gearType: GearType | null): void {
  const words = splitWords(term);
  const key = words.join(' ');
  const typeRank = WEAK_TERMS.has(key) ? 0 : words.length;
  const match = { gearType, wordCount: words.length, rank: gearType ? typeRank : Infinity };
  matchesByTerm.set(key, match);
  if (!term.startsWith('-')) return;
  for (const ending of GERMAN_ENDINGS) matchesBySuffix.set(key + ending, match);
}

for (const term of ACCESSORY_TERMS) indexTerm(term, null);
for (const gearType of GEAR_TYPES) {
  for (const term of gearType.terms) indexTerm(term, gearType);
}

function findLongestMatch(words: string[], startIndex: number): TermMatch | undefined {
  const lastEndIndex = Math.min(startIndex + MAX_TERM_WORD_COUNT, words.length);
  for (let endIndex = lastEndIndex; endIndex > startIndex; endIndex -= 1) {
    const match = matchesByTerm.get(words.slice(startIndex, endIndex).join(' '));
    if (match) return match;
  }
  const word = words[startIndex] ?? '';
  for (let offset = 0; offset < word.length; offset += 1) {
    const match = matchesBySuffix.get(word.slice(offset));
    if (match) return match;
  }
  return undefined;
}

/** Matches a two-word term that is written noun first, as in "Boots, hiking". */
function findInvertedMatch(words: string[]): TermMatch | undefined {
  const commaIndex = words.indexOf(',');
  if (commaIndex < 1) return undefined;
  return matchesByTerm.get(`${words[commaIndex + 1]} ${words[commaIndex - 1]}`);
}

/** Returns the catalog type that an item's `name` most likely denotes, if any. */
export function proposeGearType(name: string): GearType | undefined {
  const words = splitWords(name);
  const invertedType = findInvertedMatch(words)?.gearType;
  if (invertedType) return invertedType;

  let bestMatch: TermMatch | undefined;
  let index = 0;
  while (index < words.length) {
    if (bestMatch && QUALIFIER_WORDS.has(words[index] ?? '')) break;
    const match = findLongestMatch(words, index);
    if (match && match.rank >= (bestMatch?.rank ?? 0)) bestMatch = match;
    index += match?.wordCount ?? 1;
  }
  return bestMatch?.gearType ?? undefined;
}
