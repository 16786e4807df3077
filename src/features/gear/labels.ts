import type { GearEventKind, UsageFrequency } from './types';

export const GEAR_EVENT_LABELS: Record<GearEventKind, string> = {
  fall: 'Hard fall',
  damage: 'Damage',
  inspection_passed: 'Inspection passed',
  inspection_failed: 'Inspection failed',
  repair: 'Repair',
  inspection_requested: 'Flagged for inspection',
};

export const USAGE_FREQUENCY_LABELS: Record<UsageFrequency, string> = {
  rarely: 'Once or twice a year',
  monthly: 'Monthly',
  several_times_a_month: 'Several times a month',
  weekly: 'Weekly',
};
