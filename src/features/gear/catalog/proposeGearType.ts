import { findGearType, GEAR_TYPES, getGearType, type GearType } from './gearTypes';
import { parseName, splitWords, type NameWord } from './nameWords';
import { findProductTypeId, hasRopeDimensions, hasSafetyHint } from './productTypes';
import {
  ACCESSORY_TERMS,
  DESCRIPTIVE_WORDS,
  GARMENT_WORDS,
  MODIFIER_WORDS,
  OTHER_PURPOSE_WORDS,
  QUALIFIER_WORDS,
  WEAK_TERMS,
} from './vocabulary';

const GERMAN_ENDINGS = ['', 'e', 'n'];
const MAX_TERM_WORD_COUNT = 4;

interface TermMatch {
  /** Null for an accessory. */
  gearType: GearType | null;
  wordCount: number;
  /** Among several matches the highest rank wins, and then the last, which is the English noun. */
  rank: number;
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
  const match = matchesByTerm.get(`${words[commaIndex + 1]} ${words[commaIndex - 1]}`);
  return match?.gearType ? match : undefined;
}

/** Reports whether `noun` may only qualify `nextWord`, as "water" does in "water resistant". */
function isModifier(noun: NameWord | undefined, nextWord: NameWord | undefined): boolean {
  if (!noun || !nextWord || noun.isPhraseEnd) return false;
  if (QUALIFIER_WORDS.has(nextWord.text) || DESCRIPTIVE_WORDS.has(nextWord.text)) return false;
  return MODIFIER_WORDS.has(noun.text) || WEAK_TERMS.has(noun.text);
}

/** Returns the match of the noun that the name is about, and whether that noun may be a modifier. */
function findNoun(nameWords: NameWord[]): { match?: TermMatch; isDoubtful: boolean } {
  const words = nameWords.map(({ text }) => text);
  let noun = { match: findInvertedMatch(words), isDoubtful: false };
  if (noun.match) return noun;
  let index = 0;
  while (index < words.length) {
    if (noun.match && QUALIFIER_WORDS.has(words[index] ?? '')) break;
    const match = findLongestMatch(words, index);
    index += match?.wordCount ?? 1;
    if (match && match.rank >= (noun.match?.rank ?? 0)) {
      noun = { match, isDoubtful: isModifier(nameWords[index - 1], nameWords[index]) };
    }
  }
  return noun;
}

interface Recognition {
  gearType?: GearType;
  /** Without a `gearType`, it means an unknown product that may be safety gear. */
  isDoubtful: boolean;
}

function recognizeName(name: string): Recognition {
  const words = parseName(name);
  const { gearType, isDoubtful } = recognizeWords(name, words);
  const isSafetyType = gearType?.category === 'protection' || gearType?.category === 'rope';
  const hasOtherPurpose = words.some(({ text }) => OTHER_PURPOSE_WORDS.has(text));
  return { gearType, isDoubtful: isDoubtful || (isSafetyType && hasOtherPurpose) };
}

function recognizeWords(name: string, words: NameWord[]): Recognition {
  const { match, isDoubtful } = findNoun(words);
  const gearType = match?.gearType ?? undefined;
  if (words.some(({ text }) => GARMENT_WORDS.has(text))) {
    return gearType?.category === 'clothing' ? { gearType, isDoubtful } : { isDoubtful: false };
  }
  if (gearType && !isDoubtful) return { gearType, isDoubtful };
  if (hasRopeDimensions(name)) return { gearType: getGearType('rope'), isDoubtful: false };
  if (match) return gearType ? { gearType, isDoubtful } : { isDoubtful: false };
  const productType = findGearType(findProductTypeId(name) ?? null);
  return { gearType: productType, isDoubtful: !productType && hasSafetyHint(name) };
}

/** Returns the type that `name` denotes. A wrong type is worse than none, so a doubt gives none. */
export function proposeGearType(name: string): GearType | undefined {
  const { gearType, isDoubtful } = recognizeName(name);
  return isDoubtful ? undefined : gearType;
}

/** Returns the type that `name` may denote, also when in doubt. Use it only to ask the owner. */
export function guessGearType(name: string): GearType | undefined {
  return recognizeName(name).gearType;
}

/** Reports whether `name` denotes load-bearing gear, or might. */
export function mayBeLoadBearing(name: string): boolean {
  const { gearType, isDoubtful } = recognizeName(name);
  return gearType?.isLoadBearing ?? isDoubtful;
}
