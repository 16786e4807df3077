import { PER_METER_PATTERN } from './weightCell';
import { WEIGHT_UNIT_WORDS } from './words';

/** A longer line is prose, and is not searched. */
const MAX_LINE_LENGTH = 300;
/** A larger number before a name is a size, as in "120 sling". */
const MAX_BARE_QUANTITY = 30;

const NUMBER = String.raw`(?:\d{1,2}[ '’\u202f]\d{3}|(?:\d )?\d/\d|\d[\d.,]*[¼½¾]?|[¼½¾]|\.\d+|\?)`;
const AMOUNT = String.raw`${NUMBER}\s?(?:${WEIGHT_UNIT_WORDS.join('|')})\b\.?`;
const WEIGHT = String.raw`(?:[~≈]|\bca\.?|\bapprox\.?)?\s?${AMOUNT}(?:\s${AMOUNT})?(?:${PER_METER_PATTERN.source})?`;
const WORD_START = String.raw`(?<![\p{L}\d/])`;
/** A weight inside a name is a size, as in "Gas 230 g cartridge". */
const WEIGHT_PATTERNS = [
  new RegExp(String.raw`[([](${WEIGHT})(?:\s(?:each|ea\.?))?[)\]]`, 'iu'),
  new RegExp(
    String.raw`${WORD_START}(${WEIGHT})(?:\s(?:each|ea\.?))?(?=$|[,;)]|\s[-–—(]|\s[x×]\s?\d+$)`,
    'iu',
  ),
  new RegExp(String.raw`^(${WEIGHT})\s`, 'iu'),
];

const QUANTITY_PATTERNS = [
  /^(\d{1,3})\s?(?:×\s*|x\s+)/i,
  // "Tarp 3 x 3" has a size.
  /(?<!\d(?=\s[x×]\s))\s[x×]\s?(\d{1,3})$/,
  /\s(\d{1,3})\s?(?:[x×]|pcs\.?|Stk\.?|Stück)$/,
  /\([x×]?(\d{1,3})[x×]?\)/,
];
const BARE_QUANTITY_PATTERN =
  /^(\d{1,2})\s+(?:(?:pairs?|paar|paires?|paia|pares) (?:of |de |di )?)?/i;
/** After a leading number, these make it a measure. */
const MEASURE_PATTERN =
  /^(?:[^\p{L}]|(?:[mc]?m|m?l|ft|in|inch|p|mah|feet|foot|met(?:er|re|ro|ri)s?|lit(?:er|re|ro|ri)s?|person(?:en)?|man|season|degree|point|layer|hours?|days?)(?!\p{L}))/iu;

/** Splits a line such as "2 ice screws (85 g)" into a name, a weight and a quantity cell. */
export function splitListLine(line: string): string[] {
  if (line.length > MAX_LINE_LENGTH) return [line, '', ''];
  const [withoutWeight, weight] = extractWeight(line.replace(/\s+/g, ' '));
  const [name, quantity] = extractQuantity(withoutWeight);
  return [name, weight, quantity];
}

function extractWeight(line: string): [string, string] {
  for (const pattern of WEIGHT_PATTERNS) {
    const match = pattern.exec(line);
    // "5G" is part of a product's name.
    if (match?.[1] && !/\dG$/.test(match[1])) return [removeMatch(line, match), match[1].trim()];
  }
  return [line, ''];
}

function extractQuantity(line: string): [string, string] {
  for (const pattern of QUANTITY_PATTERNS) {
    const match = pattern.exec(line);
    if (match?.[1]) return [removeMatch(line, match), match[1]];
  }
  const [prefix = '', count = ''] = BARE_QUANTITY_PATTERN.exec(line) ?? [];
  const name = line.slice(prefix.length);
  const isCount = count !== '' && Number(count) <= MAX_BARE_QUANTITY && !MEASURE_PATTERN.test(name);
  return isCount ? [name, count] : [line, ''];
}

/** Removes `match` from `line`, with the punctuation that led to it. */
function removeMatch(line: string, match: RegExpExecArray): string {
  const before = line.slice(0, match.index).replace(/(?:[\s,;:=@–—-]|\sà(?=\s|$))+$/, '');
  const after = line.slice(match.index + match[0].length);
  return `${before}${/^[\p{L}\d]/u.test(after) ? ' ' : ''}${after}`.replace(/^[\s,;:–—-]+/, '');
}
