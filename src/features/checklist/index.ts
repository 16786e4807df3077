export { ChecklistSummaryCard } from './components/ChecklistSummaryCard';
export { NextOutingCard } from './components/NextOutingCard';
export { PackingSummary } from './components/PackingSummary';
export { useOutingsUsingItem, useUpcomingPacking } from './useUpcomingChecklists';
