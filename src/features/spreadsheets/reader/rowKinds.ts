import { isCategoryHeading } from './categories';
import { getFilledCells } from './cells';
import { isWarningHeading, type Section } from './Section';
import { createPhraseSet, isTotalWord, isWeightWord, readWeightUnit, splitWords } from './words';

const TOTAL_QUALIFIER_WORDS = createPhraseSet(`grand, sub, sous, base, basis, worn, consumable,
  consumables, carried, packed, overall, all, skin, out, items, general, de, du, di, del, in, en, w, o,
  with, without, incl, excl, food, water, and, pack, sac, rucksack, zaino, mochila, gear`);

/** A sum or a count, as in "3,710", "3.7 kg" or "12 items". */
const AMOUNT_PATTERN = /^\d[\d.,'’\s]*\p{L}*$/u;

/** True for "Total" followed only by amounts, which a spreadsheet can put under any column. */
export function isAmountsOnlyTotal(cells: string[]): boolean {
  const [label = '', ...otherCells] = getFilledCells(cells);
  const words = splitWords(label);
  return (
    words.some(isTotalWord) &&
    words.every(
      (word) => isTotalWord(word) || isWeightWord(word) || TOTAL_QUALIFIER_WORDS.has(word),
    ) &&
    otherCells.every((cell) => AMOUNT_PATTERN.test(cell))
  );
}

/** True for "Total", "Base weight" and "Shelter total", but not for "Colgate Total". */
export function isTotalLabel(label: string, weightG: number, section: Section): boolean {
  const words = splitWords(label).filter((word) => !readWeightUnit(word));
  const otherWords = words.filter((word) => !isTotalWord(word) && !isWeightWord(word));
  if (otherWords.length === words.length) return false;
  if (otherWords.every((word) => TOTAL_QUALIFIER_WORDS.has(word))) return true;
  if (!words.some(isTotalWord)) return false;
  const equalsSectionWeight = weightG > 0 && Math.abs(weightG - section.weightG) <= weightG * 0.01;
  return (
    equalsSectionWeight ||
    label.endsWith(':') ||
    isCategoryHeading(otherWords) ||
    otherWords.join() === splitWords(section.heading).join()
  );
}

/** Tells a section heading from an item with no weight, for a row in which only `name` is filled. */
export function isSectionHeading(name: string): boolean {
  const isDecorated = /:$|^(#+(?![\d#])|[-=*]{2})/.test(name);
  return isDecorated || isCategoryHeading(splitWords(name)) || isWarningHeading(name);
}
