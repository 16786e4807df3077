import type { Schemas } from '@/api/types';
import { createEntry, toChecklistItem } from '@/features/checklist/entries';
import { buildPlan, type ChecklistPlan, type PlanSources } from '@/features/checklist/plan';
import type { GearItem } from '@/features/gear';
import { applyGearWrites } from '@/features/gear/applyGearWrites';

import { buildOuting, TEST_CLIMBER, TEST_PARTNER } from './outingFixtures';

type StoredEntry = Schemas['ChecklistEntry'];

/** The overrides of `buildOuting` for an outing that TEST_PARTNER has joined. */
export const WITH_PARTNER = { participantCount: 2, participants: [TEST_CLIMBER, TEST_PARTNER] };

/** Returns `item` as the server lists it: unpacked and personal by default. */
export function buildStoredEntry(
  item: GearItem,
  overrides: Partial<StoredEntry> = {},
): StoredEntry {
  return { ...createEntry(item), isTeam: false, packed: false, ...overrides };
}

/** Returns team gear in which TEST_PARTNER lists only `item`, for the team. */
export function buildPartnerGear(
  item: GearItem,
  overrides: Partial<Schemas['TeamEntry']> = {},
): Schemas['TeamGear'] {
  const { id: gearItemId, quantity, weightG } = item;
  const ownerId = TEST_PARTNER.id;
  return {
    members: [
      { user: TEST_PARTNER, entryCount: 1, packedCount: 0, totalWeightG: weightG * quantity },
    ],
    entries: [
      {
        ownerId,
        carrierId: ownerId,
        gearItemId,
        quantity,
        packed: false,
        item: toChecklistItem(item),
        ...overrides,
      },
    ],
  };
}

/** Returns TEST_CLIMBER's plan on 1 July 2100, with `ownedItems` as the inventory. */
export function buildTestPlan({
  ownedItems = [],
  ...sources
}: Partial<PlanSources> & { ownedItems?: GearItem[] } = {}): ChecklistPlan {
  return buildPlan({
    outing: buildOuting(),
    userId: TEST_CLIMBER.id,
    today: '2100-07-01',
    cachedEntries: [],
    writes: [],
    inventory: applyGearWrites(ownedItems, [], []),
    teamGear: undefined,
    ...sources,
  });
}
