export { OutingArtwork } from './components/OutingArtwork';
export { OutingConditions } from './components/OutingConditions';
export { OutingRow } from './components/OutingRow';
export { SummitOutings } from './components/SummitOutings';
export { getConditions, type Conditions } from './conditions';
export { getOutingDifficulty, isAtLeastGrade } from './grades';
export { formatStart, getFirstDay, getLastDay, getPhase } from './schedule';
export type { Outing } from './types';
export { useOuting, usePastOutings, useUpcomingOutings } from './useOutings';
