import { normalizeSearchText } from '@/lib/text';

export interface NameWord {
  /** Normalized and singular. Punctuation that starts a description is ",". */
  text: string;
  /** True for a plural and before a number, where a noun cannot qualify the next word. */
  isPhraseEnd: boolean;
}

/** Splits `name` into words, and leaves out its numbers. */
export function parseName(name: string): NameWord[] {
  const separatedText = normalizeSearchText(name).replace(/[(;:+&/]| [-–] /g, ',');
  return [...separatedText.matchAll(/([a-z]+|,(?!\d))( ?#?\d)?/g)].map(([, word = '', digit]) => ({
    text: word.replace(/(..)s$/, '$1'),
    isPhraseEnd: digit !== undefined || /..[^s]s$/.test(word),
  }));
}

export function splitWords(text: string): string[] {
  return parseName(text).map((word) => word.text);
}
