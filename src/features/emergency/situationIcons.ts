import type { IconName } from '@/components/ui';

/** The icon of each situation in first_aid.json, by id. */
export const SITUATION_ICONS: Partial<Record<string, IconName>> = {
  not_breathing: 'heart',
  bleeding: 'water',
  injury: 'bone',
  avalanche: 'landslide',
  hypothermia: 'snowflake',
  lost: 'search',
  lightning: 'thunderstorm',
  crevasse: 'image-broken-variant',
  stuck: 'carabiner',
  altitude: 'lungs',
  illness: 'heart-pulse',
  choking: 'account-alert',
  water: 'waves',
  animal: 'paw',
  allergy: 'bee',
  frostbite: 'hand-left',
  heat: 'sunny',
  fire: 'flame',
};
