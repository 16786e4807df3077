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
