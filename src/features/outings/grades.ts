import type { Schemas } from '@/api/types';
import { DIFFICULTIES } from '@/lib/difficulties';

import type { Conditions } from './conditions';
import type { Outing } from './types';

type Difficulty = Schemas['Difficulty'];
type Level = Schemas['Level'];

/** The easiest grade that gets a notice, outside and inside avalanche terrain. */
const NOTICE_GRADES: Record<Level, { usual: Difficulty; avalancheTerrain: Difficulty } | null> = {
  beginner: { usual: 'AD', avalancheTerrain: 'AD' },
  intermediate: { usual: 'D', avalancheTerrain: 'AD' },
  advanced: { usual: 'TD', avalancheTerrain: 'D' },
  expert: null,
};

/** Returns the outing's own grade, or else its summit's. Null means not graded. */
export function getOutingDifficulty(
  outing: Pick<Outing, 'difficulty' | 'summit'>,
): Difficulty | null {
  return outing.difficulty ?? outing.summit.difficulty;
}

export function isAtLeastGrade(difficulty: Difficulty, minimum: Difficulty): boolean {
  return DIFFICULTIES.indexOf(difficulty) >= DIFFICULTIES.indexOf(minimum);
}

/** Returns the headline of the level notice, or undefined when the outing suits `level`. */
export function getLevelNoticeTitle(
  level: Level,
  difficulty: Difficulty | null,
  { hasSnow, hasGlacier, hasAvalancheTerrain }: Conditions,
): string | undefined {
  const noticeGrades = NOTICE_GRADES[level];
  if (difficulty && noticeGrades && isAtLeastGrade(difficulty, noticeGrades.usual)) {
    return `Grade ${difficulty} is well above your level`;
  }
  if (level === 'beginner') {
    if (hasGlacier) return 'A glacier needs rope and crevasse rescue skills';
    if (hasAvalancheTerrain) return 'Avalanche terrain needs training';
    if (hasSnow) return 'Snow and ice need axe and crampon skills';
  }
  if (!hasAvalancheTerrain) return undefined;
  if (difficulty && noticeGrades && isAtLeastGrade(difficulty, noticeGrades.avalancheTerrain)) {
    return `Grade ${difficulty} in avalanche terrain is above your level`;
  }
  return level === 'intermediate' && hasGlacier
    ? 'A glacier in avalanche terrain is above your level'
    : undefined;
}
