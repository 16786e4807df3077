import { normalizeSearchText } from '@/lib/text';

import { GEAR_TYPES, type GearType } from './gearTypes';

// Each word follows a space, so that `includes` can test for the start of a word.
const searchEntries = GEAR_TYPES.map((gearType) => ({
  gearType,
  nameText: ` ${normalizeSearchText(gearType.name).replaceAll('-', ' ')}`,
  termText: ` ${gearType.terms.join(', ').replaceAll('-', '')}`,
}));

/** Returns the types with a word that starts with `query`: by name first, then by search term. */
export function searchGearTypes(query: string): GearType[] {
  const prefix = ` ${normalizeSearchText(query).replaceAll('-', ' ')}`;
  const matches = [
    ...searchEntries.filter(({ nameText }) => nameText.startsWith(prefix)),
    ...searchEntries.filter(({ nameText }) => nameText.includes(prefix)),
    ...searchEntries.filter(({ termText }) => termText.includes(prefix)),
  ];
  return [...new Set(matches.map(({ gearType }) => gearType))];
}
