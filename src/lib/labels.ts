import type { Schemas } from '@/api/types';

export const LEVEL_LABELS: Record<Schemas['Level'], string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};

export const OUTING_OUTCOME_LABELS: Record<Schemas['OutingOutcome'], string> = {
  summited: 'Reached the top',
  turned_back: 'Turned back',
};

export const ENTRY_OUTCOME_LABELS: Record<Schemas['EntryOutcome'], string> = {
  unused: 'Unused',
  fall: 'Took a fall',
  damaged: 'Damaged',
  used_up: 'Used up',
  lost: 'Lost',
};

export const ACTIVITY_TYPE_LABELS: Record<Schemas['ActivityType'], string> = {
  alpinism: 'Alpinism',
  rock: 'Rock',
  ice: 'Ice',
  'ski-touring': 'Ski touring',
  hiking: 'Hiking',
};

export const GEAR_CATEGORY_LABELS: Record<Schemas['GearCategory'], string> = {
  protection: 'Protection',
  rope: 'Rope',
  clothing: 'Clothing',
  camping: 'Camping',
  navigation: 'Navigation',
  other: 'Other',
};

export const GEAR_CONDITION_LABELS: Record<Schemas['GearCondition'], string> = {
  new: 'New',
  good: 'Good',
  worn: 'Worn',
  retire: 'Retire',
};

/** Converts a label table to the `options` of a chip group or segmented control, in its order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
