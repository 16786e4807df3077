export { OutingRow } from './components/OutingRow';
export { SummitOutings } from './components/SummitOutings';
export { formatStart, getFirstDay, getLastDay, getPhase } from './schedule';
export type { Outing } from './types';
export { useOuting, usePastOutings, useUpcomingOutings } from './useOutings';
