import type { GearTypeId } from '@/features/gear';
import { buildPartnerGear, buildTestPlan } from '@/testing/checklistFixtures';
import { createTypedItem } from '@/testing/gearFixtures';
import { buildOuting } from '@/testing/outingFixtures';

import { createEntry } from './entries';
import { getEssentialId } from './essentials';
import { buildSuggestionReport, listMissingTeamGear, type Suggestion } from './suggestions';

function findByType(suggestions: Suggestion[], gearType: GearTypeId) {
  return suggestions.find(({ essential }) => getEssentialId(essential) === gearType);
}

function findSuggestion(gearType: GearTypeId, sources: Parameters<typeof buildTestPlan>[0] = {}) {
  const report = buildSuggestionReport(buildTestPlan(sources), sources.ownedItems ?? []);
  return findByType(report.suggestions, gearType);
}

describe('suggestions', () => {
  const helmet = createTypedItem('helmet');
  const rope = createTypedItem('rope');

  test('an owned, unlisted item is suggested', () => {
    expect(findSuggestion('helmet', { ownedItems: [helmet] })?.item).toBe(helmet);
  });

  test('a listed item satisfies its essential', () => {
    const plan = buildTestPlan({ cachedEntries: [createEntry(helmet)] });

    expect(buildSuggestionReport(plan, [helmet]).satisfiedCount).toBe(1);
  });

  test('gear with a warning is never suggested', () => {
    const ownedItems = [{ ...helmet, expiresOn: '2100-07-16' }];

    expect(findSuggestion('helmet', { ownedItems })).toMatchObject({
      item: undefined,
      isTypeOwned: true,
    });
  });

  test('listed gear with a warning does not satisfy its essential', () => {
    const cachedEntries = [createEntry({ ...helmet, condition: 'retire' })];

    expect(findSuggestion('helmet', { cachedEntries })).toBeDefined();
  });

  test('the most used item of a type is preferred', () => {
    const mostUsed = createTypedItem('helmet', { completedOutingCount: 9 });

    expect(findSuggestion('helmet', { ownedItems: [helmet, mostUsed] })?.item).toBe(mostUsed);
  });

  test('one listed ice tool of two owned is raised to two', () => {
    const tools = createTypedItem('ice-tool', { quantity: 2 });
    const outing = buildOuting({ activityType: 'ice' });
    const cachedEntries = [createEntry(tools, { quantity: 1 })];

    expect(
      findSuggestion('ice-tool', { outing, cachedEntries, ownedItems: [tools] }),
    ).toMatchObject({ item: tools, quantity: 2 });
  });

  test('an item that satisfies two essentials is suggested once', () => {
    const bivouacBag = createTypedItem('bivouac-bag');

    const { suggestions } = buildSuggestionReport(buildTestPlan(), [bivouacBag]);

    expect(suggestions.filter(({ item }) => item === bivouacBag)).toHaveLength(1);
  });

  test('a partner’s team rope satisfies the rope', () => {
    expect(findSuggestion('rope', { teamGear: buildPartnerGear(rope) })).toBeUndefined();
  });

  test('a partner’s helmet does not satisfy the user’s', () => {
    expect(findSuggestion('helmet', { teamGear: buildPartnerGear(helmet) })).toBeDefined();
  });
});

describe('team gaps', () => {
  const rope = createTypedItem('rope');

  test('a partner’s expired rope leaves the rope uncovered', () => {
    const plan = buildTestPlan({
      teamGear: buildPartnerGear({ ...rope, expiresOn: '2100-05-02' }),
    });

    expect(findByType(listMissingTeamGear(plan, []), 'rope')).toBeDefined();
  });

  test('a rope listed as personal is the one offered to the team', () => {
    const lighterRope = createTypedItem('rope', { weightG: 1 });
    const plan = buildTestPlan({ cachedEntries: [createEntry(rope, { isTeam: false })] });

    expect(findByType(listMissingTeamGear(plan, [lighterRope, rope]), 'rope')?.item).toBe(rope);
  });

  test('three people need a second bivouac bag', () => {
    const teamGear = buildPartnerGear(createTypedItem('bivouac-bag'));
    const plan = buildTestPlan({ outing: buildOuting({ participantCount: 3 }), teamGear });

    expect(findByType(listMissingTeamGear(plan, []), 'bivouac-bag')).toMatchObject({
      coveredQuantity: 1,
      quantity: 1,
    });
  });
});
