import { normalizeSearchText } from '@/lib/text';

/** How a name matches a typed text, best first. */
export const MATCH_LEVELS = ['exact', 'equivalent', 'prefix', 'infix', 'typo'] as const;
export type MatchLevel = (typeof MATCH_LEVELS)[number];

const MIN_TYPO_LENGTH = 4;
const LONG_FORMS = new Map([
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['pk', 'peak'],
  ['st', 'saint'],
  ['aig', 'aiguille'],
]);
/** Articles and words for "mountain", which people add, omit and translate. */
const GENERIC_WORDS = new Set(
  'mount mountain peak mont monte pic pico piz pizzo cima punta pointe aiguille cerro nevado ben the le la el de du des di'.split(
    ' ',
  ),
);

/** A name or a typed text in comparable forms. */
export interface Phrase {
  /** The words without spaces. */
  key: string;
  /** The words that are not generic, or all words if each is. */
  coreWords: string[];
}

export function parsePhrase(text: string): Phrase {
  const words = normalizeSearchText(text)
    .replace(/'s\b/g, 's')
    // Undoes the transliteration of umlauts, as in "Moench".
    .replace(/([aou])e/g, '$1')
    .split(/[-\s'.,/();]+/)
    .filter(Boolean)
    .map((word) => LONG_FORMS.get(word) ?? word);
  const coreWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return { key: words.join(''), coreWords: coreWords.length > 0 ? coreWords : words };
}

/** Reports whether `typed` is `name` with one letter added, omitted or changed, or two swapped. */
function hasOneTypo(name: string, typed: string): boolean {
  if (typed.length < MIN_TYPO_LENGTH) return false;
  let index = 0;
  while (index < typed.length && name[index] === typed[index]) index += 1;
  const nameRest = name.slice(index);
  const typedRest = typed.slice(index);
  return (
    nameRest.slice(1) === typedRest.slice(1) ||
    nameRest.slice(1) === typedRest ||
    nameRest === typedRest.slice(1) ||
    nameRest === typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2)
  );
}

export function comparePhrases(name: Phrase, typed: Phrase): MatchLevel | undefined {
  const nameCore = name.coreWords.join('');
  const typedCore = typed.coreWords.join('');
  const hasTypedWords = typed.coreWords.every((word) => name.coreWords.includes(word));
  if (name.key === typed.key) return 'exact';
  if (nameCore === typedCore || (hasTypedWords && nameCore.length === typedCore.length)) {
    return 'equivalent';
  }
  if (name.key.startsWith(typed.key) || nameCore.startsWith(typedCore)) return 'prefix';
  if (typed.coreWords.every((word) => name.key.includes(word))) return 'infix';
  return hasOneTypo(nameCore, typedCore) ? 'typo' : undefined;
}
