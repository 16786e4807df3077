import type { Schemas } from '@/api/types';

import type { GearTypeId } from './gearTypes';

export type ActivityType = Schemas['ActivityType'];

// prettier-ignore
const BASICS: GearTypeId[] = [
  'backpack', 'map', 'phone', 'headlamp', 'shell-jacket', 'insulated-jacket', 'base-layer',
  'trousers', 'sunscreen', 'first-aid-kit', 'emergency-blanket', 'food', 'water',
];
const ROPEWORK: GearTypeId[] = [
  'rope',
  'harness',
  'helmet',
  'locking-carabiner',
  'sling',
  'prusik',
];
const COLD: GearTypeId[] = ['gloves', 'warm-hat'];

/** The usual gear of each activity, as a beginner would buy it. */
// prettier-ignore
export const STARTER_PRESETS: Record<ActivityType, readonly GearTypeId[]> = {
  hiking: [...BASICS, 'hiking-boots', 'sunglasses', 'sun-hat', 'poles'],
  alpinism: [
    ...BASICS, ...ROPEWORK, ...COLD, 'boots', 'crampons', 'ice-axe', 'glacier-glasses',
    'ice-screw', 'pulley', 'belay-device', 'bivouac-bag', 'liner',
  ],
  rock: [...BASICS, ...ROPEWORK, 'rock-shoes', 'belay-device', 'quickdraw', 'nuts', 'cams'],
  ice: [
    ...BASICS, ...ROPEWORK, ...COLD, 'boots', 'crampons', 'ice-tool', 'ice-screw', 'belay-device',
    'quickdraw', 'v-thread-tool',
  ],
  'ski-touring': [
    ...BASICS, ...COLD, 'skis', 'ski-boots', 'poles', 'skins', 'ski-crampons', 'transceiver',
    'shovel', 'probe', 'helmet', 'goggles', 'sunglasses',
  ],
};

export function getPresetTypeIds(activityTypes: readonly ActivityType[]): Set<string> {
  return new Set(activityTypes.flatMap((activityType) => STARTER_PRESETS[activityType]));
}
