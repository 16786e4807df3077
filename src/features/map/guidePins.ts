import type { Schemas } from '@/api/types';
import type { GuideMarker } from '@/services';

/** The guides at one coordinate. `id` is that of the first. */
export interface GuideGroup extends GuideMarker {
  areaName: string;
}

/** Merges the guides of a town, who share its coordinate, into one marker. */
export function groupGuidePins(pins: readonly Schemas['GuidePin'][]): GuideGroup[] {
  const groups = new Map<string, GuideGroup>();
  for (const { id, displayName, areaName, lat, lng } of pins) {
    const key = `${lat},${lng}`;
    const group = groups.get(key);
    if (group) {
      group.guideCount += 1;
      group.label = `${group.guideCount} guides`;
    } else {
      groups.set(key, { id, label: displayName, guideCount: 1, areaName, lat, lng });
    }
  }
  return [...groups.values()];
}
