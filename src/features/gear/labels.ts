import type { GearEventKind } from './types';

export const GEAR_EVENT_LABELS: Record<GearEventKind, string> = {
  fall: 'Hard fall',
  damage: 'Damage',
  inspection_passed: 'Inspection passed',
  inspection_failed: 'Inspection failed',
  repair: 'Repair',
  inspection_requested: 'Flagged for inspection',
};
