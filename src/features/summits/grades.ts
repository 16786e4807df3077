import type { Schemas } from '@/api/types';

import type { Difficulty } from './types';

export const GRADE_DESCRIPTIONS: Record<Difficulty, { name: string; meaning: string }> = {
  F: {
    name: 'Easy',
    meaning: 'Walking, easy scrambling or gentle snow. It can still cross a glacier.',
  },
  PD: {
    name: 'A little difficult',
    meaning: 'Some scrambling, narrow ridges, or snow and ice up to about 45°.',
  },
  AD: {
    name: 'Fairly difficult',
    meaning: 'Exposed climbing that needs belays, or snow and ice up to about 55°.',
  },
  D: {
    name: 'Difficult',
    meaning: 'Sustained climbing on steep rock or ice, for experienced teams.',
  },
  TD: { name: 'Very difficult', meaning: 'Long, serious and technical, with no easy retreat.' },
  ED: {
    name: 'Extremely difficult',
    meaning: 'Sustained hard climbing, often with high objective danger.',
  },
};

export const ROUTE_TYPE_LABELS: Record<Schemas['RouteType'], string> = {
  hike: 'Hike',
  exposed_hike: 'Exposed hike',
  high_altitude_hike: 'High-altitude hike',
  mountaineering: 'Mountaineering',
};

export const ROUTE_TYPE_DESCRIPTIONS: Record<Schemas['RouteType'], string> = {
  hike: 'A path leads to the top when it is free of snow.',
  exposed_hike: 'Steep or cabled passages where a slip is dangerous.',
  high_altitude_hike: 'Not technical, but high enough to need acclimatization.',
  mountaineering: 'Glacier, snow or rock. It takes alpine gear and the skills to use it.',
};
