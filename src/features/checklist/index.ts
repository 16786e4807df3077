export { ChecklistSummaryCard } from './components/ChecklistSummaryCard';
export { NextOutingCard } from './components/NextOutingCard';
export { PackingSummary } from './components/PackingSummary';
export { useSplitChecklistEntries } from './useSplitChecklistEntries';
export { useChecklistsWithItem, useUpcomingPacking } from './useUpcomingChecklists';
