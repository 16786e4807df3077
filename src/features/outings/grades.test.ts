import { buildOuting } from '@/testing/outingFixtures';

import { getLevelNoticeTitle, getOutingDifficulty } from './grades';

const DRY = { hasSnow: false, hasGlacier: false, hasAvalancheTerrain: false, overnight: 'none' };

test.each([
  ['PD', 'beginner', false],
  ['AD', 'beginner', true],
  ['AD', 'intermediate', false],
  ['D', 'intermediate', true],
  ['TD', 'advanced', true],
  ['ED', 'expert', false],
  [null, 'beginner', false],
])('a dry route of grade %s gives level %s a notice: %s', (difficulty, level, isExpected) => {
  expect(getLevelNoticeTitle(level, difficulty, DRY) !== undefined).toBe(isExpected);
});

test.each([
  ['beginner', 'F', { hasGlacier: true }, true],
  ['beginner', null, { hasSnow: true }, true],
  ['beginner', 'F', { hasAvalancheTerrain: true }, true],
  ['intermediate', 'PD', { hasGlacier: true }, false],
  ['intermediate', 'PD', { hasAvalancheTerrain: true }, false],
  ['intermediate', 'AD', { hasAvalancheTerrain: true }, true],
  ['intermediate', 'F', { hasGlacier: true, hasAvalancheTerrain: true }, true],
  ['advanced', 'AD', { hasGlacier: true, hasAvalancheTerrain: true }, false],
  ['advanced', 'D', { hasAvalancheTerrain: true }, true],
])('level %s at grade %s with %o gets a notice: %s', (level, difficulty, hazards, isExpected) => {
  const title = getLevelNoticeTitle(level, difficulty, { ...DRY, ...hazards });

  expect(title !== undefined).toBe(isExpected);
});

test.each([
  [null, 'PD'],
  ['D', 'D'],
])('an outing of grade %s on a PD summit is graded %s', (difficulty, expectedDifficulty) => {
  expect(getOutingDifficulty(buildOuting({ difficulty }))).toBe(expectedDifficulty);
});
