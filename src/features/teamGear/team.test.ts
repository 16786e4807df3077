import fc from 'fast-check';

import { createGearItem } from '@/testing/gearFixtures';

import { computeLoad, type TeamEntry } from './team';

const USER_IDS = ['anna', 'jonas', 'aiko'];

function createTeamEntry(
  ownerId: string,
  carrierId: string,
  weightG: number,
  quantity = 1,
): TeamEntry {
  const item = createGearItem({ weightG });
  return { ownerId, carrierId, gearItemId: item.id, quantity, packed: false, item };
}

test('a load is the total, plus what is received, minus what is handed over', () => {
  const entries = [
    createTeamEntry('anna', 'jonas', 2400),
    createTeamEntry('jonas', 'anna', 270, 2),
    createTeamEntry('anna', 'anna', 300),
  ];

  expect(computeLoad('anna', 9000, entries)).toEqual({
    receivedG: 540,
    handedOverG: 2400,
    loadG: 7140,
  });
});

test('the loads add up to the sum of everyone’s totals', () => {
  const userArbitrary = fc.constantFrom(...USER_IDS);
  const entryArbitrary = fc
    .tuple(userArbitrary, userArbitrary, fc.nat(50_000), fc.integer({ min: 1, max: 999 }))
    .map((fields) => createTeamEntry(...fields));
  fc.assert(
    fc.property(fc.array(entryArbitrary), fc.nat(), (entries, totalWeightG) => {
      const loads = USER_IDS.map((userId) => computeLoad(userId, totalWeightG, entries).loadG);

      expect(loads.reduce((sumG, loadG) => sumG + loadG)).toBe(totalWeightG * USER_IDS.length);
    }),
    { seed: 840 },
  );
});
