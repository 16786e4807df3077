import type { Schemas } from '@/api/types';

/** From easiest to hardest. */
export const DIFFICULTIES = [
  'F',
  'PD',
  'AD',
  'D',
  'TD',
  'ED',
] as const satisfies Schemas['Difficulty'][];

export const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({ value, label: value }));

export const NOT_GRADED_LABEL = 'Not graded';

/** Returns "grade PD" or "not graded", as part of a sentence. */
export function formatGrade(difficulty: Schemas['Difficulty'] | null): string {
  return difficulty ? `grade ${difficulty}` : NOT_GRADED_LABEL.toLowerCase();
}
