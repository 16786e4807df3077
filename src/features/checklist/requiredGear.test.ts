import {
  buildPartnerGear,
  buildStoredEntry,
  buildTestPlan,
  WITH_PARTNER,
} from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_CLIMBER, TEST_PARTNER } from '@/testing/outingFixtures';

import {
  getRequiredGearChanges,
  listKitRequiredGear,
  listRequiredGearStatuses,
  selectUnlistedGear,
} from './requiredGear';
import { buildSuggestionReport } from './suggestions';

const TWO_SCREWS = { gearType: 'ice-screw', quantity: 2 };

function buildRequiringPlan(required, { items = [], coveredGear, teamItem } = {}) {
  const teamGear = buildPartnerGear(teamItem ?? createGearItem({ gearType: null }));
  return buildTestPlan({
    outing: buildOuting({ ...WITH_PARTNER, requiredGear: [required] }),
    ownedItems: items,
    cachedEntries: items.map((item) => buildStoredEntry(item)),
    teamGear: { ...teamGear, members: [{ ...teamGear.members[0], coveredGear }] },
  });
}

test('required gear leads the suggestions', () => {
  const { suggestions } = buildSuggestionReport(buildRequiringPlan(TWO_SCREWS), []);

  expect(suggestions[0].essential).toMatchObject({ gearTypes: ['ice-screw'], isRequired: true });
});

test('a required type replaces the usual suggestion of that type', () => {
  const plan = buildRequiringPlan({ gearType: 'helmet', quantity: 1 });

  const { suggestions } = buildSuggestionReport(plan, []);

  expect(suggestions.filter(({ essential }) => essential.gearTypes[0] === 'helmet')).toHaveLength(
    1,
  );
});

test.each([
  ['the full quantity', { quantity: 2 }, [TEST_CLIMBER.id]],
  ['too few', { quantity: 1 }, []],
  ['retired gear', { quantity: 2, condition: 'retire' }, []],
])("the user's coverage with %s", (_name, fields, expectedUserIds) => {
  const items = [createGearItem({ gearType: 'ice-screw', ...fields })];

  const [status] = listRequiredGearStatuses(buildRequiringPlan(TWO_SCREWS, { items }));

  expect(status.coveredUserIds).toEqual(expectedUserIds);
});

test("an unsent higher quantity ends a partner's coverage", () => {
  const plan = buildRequiringPlan({ ...TWO_SCREWS, quantity: 3 }, { coveredGear: [TWO_SCREWS] });

  expect(listRequiredGearStatuses(plan)[0].missingUserIds).toContain(TEST_PARTNER.id);
});

test("a partner's team entry covers gear that the party needs once", () => {
  const plan = buildRequiringPlan(
    { gearType: 'rope', quantity: 1, isTeam: true },
    { teamItem: createGearItem({ gearType: 'rope' }) },
  );

  expect(listRequiredGearStatuses(plan)[0].isCovered).toBe(true);
});

test("a kit's items are summed by type", () => {
  const items = [TWO_SCREWS, TWO_SCREWS, { gearType: null, quantity: 1 }];

  expect(listKitRequiredGear(items)).toMatchObject([{ gearType: 'ice-screw', quantity: 4 }]);
});

test('adding a listed type keeps its quantity', () => {
  expect(selectUnlistedGear([TWO_SCREWS], [{ ...TWO_SCREWS, quantity: 6 }])).toEqual([]);
});

test('adding a dropped type restores it', () => {
  expect(selectUnlistedGear([{ ...TWO_SCREWS, quantity: 0 }], [TWO_SCREWS])).toEqual([TWO_SCREWS]);
});

test('a quantity of 0 removes a stored type', () => {
  expect(getRequiredGearChanges([TWO_SCREWS], [{ ...TWO_SCREWS, quantity: 0 }])).toEqual({
    changedItems: [],
    removedGearTypes: [TWO_SCREWS.gearType],
  });
});

test('an edit that restores the stored values is no change', () => {
  expect(getRequiredGearChanges([TWO_SCREWS], [{ ...TWO_SCREWS }]).changedItems).toEqual([]);
});
