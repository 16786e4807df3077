import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui';

import { deriveConditions, type Conditions, type ConditionSources } from './conditions';

interface Hazard {
  name: Exclude<keyof Conditions, 'overnight'>;
  label: string;
  icon?: IconName;
}

export const HAZARDS: readonly Hazard[] = [
  { name: 'hasSnow', label: 'Snow and ice', icon: 'snow' },
  { name: 'hasGlacier', label: 'Glacier' },
  { name: 'hasAvalancheTerrain', label: 'Avalanche terrain' },
];

export const OVERNIGHT_LABELS: Record<Schemas['Overnight'], string> = {
  none: 'Day trip',
  hut: 'Hut',
  tent: 'Tent',
  bivouac: 'Bivouac',
};

export const OVERNIGHT_DESCRIPTIONS: Record<Schemas['Overnight'], string> = {
  none: 'Day trip',
  hut: 'Night in a hut',
  tent: 'Night in a tent',
  bivouac: 'Bivouac',
};

export function listHazards(conditions: Conditions): Hazard[] {
  return HAZARDS.filter(({ name }) => conditions[name]);
}

/** Returns "Snow and ice, glacier, night in a hut". */
export function formatConditions(conditions: Conditions): string {
  const hazardLabels = listHazards(conditions).map(({ label }) => label);
  return [...hazardLabels, OVERNIGHT_DESCRIPTIONS[conditions.overnight]]
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

/** Returns a sentence that says which conditions are assumed, or undefined when all are set. */
export function describeAssumptions(sources: ConditionSources): string | undefined {
  const conditions = deriveConditions(sources);
  const phrases = HAZARDS.filter(({ name }) => sources[name] === null).map(({ name, label }) =>
    conditions[name] ? label : `no ${label}`,
  );
  if (sources.overnight === null) phrases.push(OVERNIGHT_DESCRIPTIONS[conditions.overnight]);
  if (phrases.length === 0) return undefined;
  if (phrases.length > HAZARDS.length) return 'Assumed from the summit and the dates.';
  return `Assumed from the summit and the dates: ${phrases.join(', ').toLowerCase()}.`;
}
