import { applyGearWrites } from '@/features/gear/applyGearWrites';
import { buildPartnerGear, buildTestPlan } from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting, TEST_CLIMBER, TEST_PARTNER } from '@/testing/outingFixtures';

import { createEntriesFrom, createEntry } from './entries';
import { buildPackList, buildTeamList, formatListText, toPageContent } from './sharedList';
import { listTeamEntries } from './plan';

const rope = createGearItem({ name: 'Rope', gearType: 'rope', category: 'rope', weightG: 2400 });
const cachedEntries = [createEntry(rope)];

test('a planned outing shows the live inventory item', () => {
  const plan = buildTestPlan({ cachedEntries, ownedItems: [{ ...rope, weightG: 2000 }] });

  expect(plan.weights.totalG).toBe(2000);
});

test('a planned outing drops a deleted item', () => {
  const plan = buildTestPlan({ cachedEntries, inventory: applyGearWrites([], [rope.id], []) });

  expect(plan.entries).toEqual([]);
});

test('an item that is not in the cached inventory yet stays listed', () => {
  expect(buildTestPlan({ cachedEntries, ownedItems: [] }).weights.totalG).toBe(2400);
});

test.each(['completed', 'cancelled'] as const)(
  'a %s outing keeps its items as they were',
  (status) => {
    const inventory = applyGearWrites([{ ...rope, weightG: 2000 }], [rope.id], []);

    const plan = buildTestPlan({ outing: buildOuting({ status }), cachedEntries, inventory });

    expect(plan).toMatchObject({ isReadOnly: true, weights: { totalG: 2400 } });
  },
);

test.each([
  ['2100-07-17', ['expiresBeforeOutingEnds']],
  ['2100-07-18', []],
])('on 17 and 18 July, an expiry of %s gives the warnings %j', (expiresOn, expectedKinds) => {
  const outing = buildOuting({ endsOn: '2100-07-18' });

  const plan = buildTestPlan({ outing, cachedEntries, ownedItems: [{ ...rope, expiresOn }] });

  expect(plan.warnings.map((warning) => warning.kind)).toEqual(expectedKinds);
});

test('gear that expired after a completed outing has no warning there', () => {
  const plan = buildTestPlan({
    outing: buildOuting({ status: 'completed' }),
    today: '2101-01-01',
    cachedEntries: [createEntry({ ...rope, expiresOn: '2100-09-01' })],
  });

  expect(plan.warnings).toEqual([]);
});

test('a partner’s expired team rope counts in the warnings and not in the total', () => {
  const plan = buildTestPlan({ teamGear: buildPartnerGear({ ...rope, expiresOn: '2100-05-02' }) });

  expect(plan).toMatchObject({ warnings: [{ kind: 'expired' }], weights: { totalG: 0 } });
});

test('the user’s own team entry is not repeated from the server’s team gear', () => {
  const teamGear = buildPartnerGear(rope, { ownerId: TEST_CLIMBER.id });

  expect(listTeamEntries(buildTestPlan({ cachedEntries, teamGear }), new Set())).toHaveLength(1);
});

test('an entry whose carrier has left is carried by its owner', () => {
  const plan = buildTestPlan({
    cachedEntries: [createEntry(rope, { carrierId: TEST_PARTNER.id })],
  });

  expect(listTeamEntries(plan, new Set())).toMatchObject([{ carrierId: TEST_CLIMBER.id }]);
});

test('copied entries leave out carriers and items that are no longer owned', () => {
  const source = [createEntry(rope, { carrierId: TEST_PARTNER.id }), createEntry(createGearItem())];

  expect(createEntriesFrom(source, applyGearWrites([rope], [], []))).toEqual([createEntry(rope)]);
});

test('the shared text has ticks, quantities, subtotals and warnings', () => {
  const carabiner = createGearItem({ name: 'Carabiner', weightG: 60, quantity: 4 });
  const entries = [createEntry({ ...rope, condition: 'retire' }), createEntry(carabiner)];

  const text = formatListText(
    buildPackList(buildTestPlan({ cachedEntries: entries }), new Set([carabiner.id])),
    'metric',
  );

  expect(text.split('\n')).toEqual([
    'Gear for Weissmies · Sat 17 Jul 2100',
    'Total 2.64 kg · 1 of 2 packed',
    '',
    'Protection · 240 g',
    '[x] Carabiner ×4 · 240 g · Age unknown',
    '',
    'Rope · 2.40 kg',
    '[ ] Rope · 2.40 kg · Marked retire',
  ]);
});

test('the shared text marks an estimated weight', () => {
  const plan = buildTestPlan({ cachedEntries, ownedItems: [{ ...rope, isWeightEstimated: true }] });

  expect(formatListText(buildPackList(plan, new Set()), 'metric')).toContain('Rope · ~2.40 kg');
});

test('the shared team list is by carrier and has no personal gear', () => {
  const plan = buildTestPlan({
    cachedEntries: [createEntry(createGearItem({ name: 'Medication' }))],
    teamGear: buildPartnerGear(rope, { carrierId: TEST_CLIMBER.id }),
  });

  expect(toPageContent(buildTeamList(plan, new Set(), 'Anna'), 'metric').rows).toEqual([
    { text: 'Anna carries', figure: '2.40 kg', isHeading: true },
    {
      text: 'Rope',
      figure: '2.40 kg',
      detail: expect.stringContaining('From Jonas Berger'),
      warning: 'Age unknown',
    },
  ]);
});
