import type { components } from '@/api/schema';

import { listItem } from './checklists';
import { findSummit, planOuting } from './outings';
import type { TestUser } from './users';

type Schemas = components['schemas'];

/** 16 January of next year, so that it is in the future whenever the tests run. */
export const WINTER_DAY = `${new Date().getFullYear() + 1}-01-16`;

/** Plans a hike on Ben Nevis that starts at 07:30 on WINTER_DAY. */
export async function planWinterHike(
  organizer: TestUser,
  fields: Partial<Schemas['OutingCreate']> = {},
): Promise<Schemas['Outing']> {
  const summit = await findSummit(organizer, 'Ben Nevis');
  return planOuting(organizer, {
    summitId: summit.id,
    startAt: `${WINTER_DAY}T07:30:00Z`,
    meetingPoint: 'North Face car park',
    ...fields,
  });
}

/** Lists five pieces of protection, of which two are packed, and an expired rope. */
export async function listWinterGear(owner: TestUser, outing: Schemas['Outing']): Promise<void> {
  for (const [name, gearType, weightG, packed] of [
    ['Crampons', 'crampons', 880, true],
    ['Ice axe', 'ice-axe', 450, false],
    ['Probe', 'probe', 240, true],
    ['Snow shovel', 'shovel', 450, false],
    ['Transceiver', 'transceiver', 210, false],
  ] as const) {
    await listItem(owner, outing, { name, gearType, weightG }, { packed });
  }
  await listItem(owner, outing, {
    name: 'Blue half rope',
    gearType: 'rope',
    category: 'rope',
    weightG: 2520,
    expiresOn: '2020-05-02',
  });
}
