import { findGearType, proposeGearType, type GearCategory, type GearTypeId } from '@/features/gear';

import type { ChecklistItem, Entry } from './types';

const UNUSED_OUTING_COUNT = 3;

/** Every other type counts as safety gear, which is carried in the hope of not using it. */
const OPTIONAL_TYPES: readonly GearTypeId[] = [
  'base-layer',
  'bottle',
  'cookware',
  'gaiters',
  'liner',
  'neck-gaiter',
  'poles',
  'rock-shoes',
  'snowshoes',
  'socks',
  'sun-hat',
  'thermos',
  'toiletries',
  'trousers',
];
const SAFETY_CATEGORIES: readonly GearCategory[] = ['protection', 'rope', 'navigation'];
const SAFETY_WORDS =
  /emergenc|rescue|surviv|medic|epi-?pen|inhaler|insulin|tablets|pills|splint|beacon|flare|radio|\b(sos|plb|meds)\b/i;

/** Reports whether `item` is safety gear, or may be. An item without a type is judged by its name. */
function isSafetyGear({ name, category, gearType }: ChecklistItem): boolean {
  if (SAFETY_CATEGORIES.includes(category) || SAFETY_WORDS.test(name)) return true;
  const typeId = (findGearType(gearType) ?? proposeGearType(name))?.id;
  return typeId !== undefined && !OPTIONAL_TYPES.includes(typeId);
}

/** The packed entries of one completed outing, by item id. */
export type PackedEntries = ReadonlyMap<string, Entry>;

/** Returns what the debriefs of `pastChecklists`, latest first, say about `entry`. */
export function getUsageHint(
  entry: Entry,
  pastChecklists: readonly PackedEntries[],
): string | undefined {
  const outcomes = pastChecklists
    .flatMap((checklist) => checklist.get(entry.gearItemId) ?? [])
    .slice(0, UNUSED_OUTING_COUNT)
    .map(({ outcome }) => outcome);
  if (outcomes[0] === 'used_up') return 'Used up last time: restock';
  const isUnused =
    outcomes.filter((outcome) => outcome === 'unused').length === UNUSED_OUTING_COUNT;
  return isUnused && !isSafetyGear(entry.item)
    ? `Unused on your last ${UNUSED_OUTING_COUNT} outings`
    : undefined;
}
