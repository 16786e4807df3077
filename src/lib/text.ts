import { formatNumber } from './numbers';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

/** Returns "1 item" or "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins each number to its unit with a no-break space, so that "60 m" stays on one line. */
export function attachUnits(text: string): string {
  return text.replace(/(\d) (?=(?:mm|cm|m|km|ft|mi|g|kg|oz|lb|ml|l)(?:$|[\s,.)]))/gi, '$1\u00a0');
}

/** Folds case, accents and spacing, so that "monch" matches "Mönch". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþı’]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts Unicode code points, the unit of the API's text limits. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first letters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

// Hermes creates a collator for every call of `localeCompare`.
const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders names ignoring case and accents, with "Sling 60 cm" before "Sling 120 cm". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
