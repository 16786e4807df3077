import type { Schemas } from '@/api/types';

const GRADES: readonly Schemas['Difficulty'][] = ['F', 'PD', 'AD', 'D', 'TD', 'ED'];

const USUAL_GRADES: Record<Schemas['Level'], Schemas['Difficulty']> = {
  beginner: 'F',
  intermediate: 'PD',
  advanced: 'AD',
  expert: 'TD',
};

/** Reports whether `difficulty` is at least two grades above what is usual for `level`. */
export function exceedsUserLevel(
  difficulty: Schemas['Difficulty'],
  level: Schemas['Level'],
): boolean {
  return GRADES.indexOf(difficulty) - GRADES.indexOf(USUAL_GRADES[level]) >= 2;
}
