import type { SummitFilter } from '@/features/summits';
import { DIFFICULTIES } from '@/lib/difficulties';

export const EMPTY_FILTER: SummitFilter = { difficulties: [] };

export function hasAltitudeLimit({ minAltitudeM, maxAltitudeM }: SummitFilter): boolean {
  return minAltitudeM !== undefined || maxAltitudeM !== undefined;
}

export function isFilterActive(filter: SummitFilter): boolean {
  return filter.difficulties.length > 0 || hasAltitudeLimit(filter) || filter.isHikeOnly === true;
}

/** Returns "Grade" with none selected, "F – AD" for a run of three or more, and otherwise "F, D". */
export function formatGradeFilter({ difficulties }: SummitFilter): string {
  const grades = DIFFICULTIES.filter((grade) => difficulties.includes(grade));
  if (grades.length === 0) return 'Grade';
  const isRun = `,${DIFFICULTIES.join()},`.includes(`,${grades.join()},`);
  return isRun && grades.length > 2 ? [grades[0], grades.at(-1)].join(' – ') : grades.join(', ');
}

export function formatAltitudeFilter(
  { minAltitudeM, maxAltitudeM }: SummitFilter,
  formatAltitude: (altitudeM: number) => string,
): string {
  if (minAltitudeM === undefined) {
    return maxAltitudeM === undefined ? 'Altitude' : `Up to ${formatAltitude(maxAltitudeM)}`;
  }
  return maxAltitudeM === undefined
    ? `From ${formatAltitude(minAltitudeM)}`
    : `${formatAltitude(minAltitudeM)} – ${formatAltitude(maxAltitudeM)}`;
}

/** Sets one altitude limit, and clears the other if the two would leave no range. */
export function setAltitudeLimit(
  filter: SummitFilter,
  limit: 'minAltitudeM' | 'maxAltitudeM',
  altitudeM: number | undefined,
): SummitFilter {
  const next = { ...filter, [limit]: altitudeM };
  const hasRange = (next.minAltitudeM ?? 0) < (next.maxAltitudeM ?? Infinity);
  const otherLimit = limit === 'minAltitudeM' ? 'maxAltitudeM' : 'minAltitudeM';
  return hasRange ? next : { ...next, [otherLimit]: undefined };
}
