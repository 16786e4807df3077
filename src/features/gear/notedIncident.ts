import { normalizeSearchText } from '@/lib/text';

import { isLoadBearing, type TypeFields } from './typeQuestion';
import type { GearItem } from './types';

const INCIDENT_WORDS =
  /\b(falls?|whipper|rockfall|(soft|flat) spot|core ?shot|damaged?|cracked|frayed|melted|acid|sturz|beschadigt|chute|abimee?|caduta|danneggiat[ao]|caida|danad[ao])\b/;
/** Negations, and "fall" as the season. */
const HARMLESS_PHRASES =
  /\b(no|not|never|without|kein\w*|ohne|sans|aucune?|nessuna?|sin)\b[^.,;\n]*|\bfall (of )?['’]?\d{2,4}\b(?! ?(m|ft)\b)/g;

/** Reports whether the notes of load-bearing `item` mention a fall or damage, while its history is empty. */
export function hasNotedIncident(item: TypeFields & Pick<GearItem, 'notes' | 'events'>): boolean {
  if (item.notes === '' || item.events?.length) return false;
  const text = normalizeSearchText(item.notes).replace(HARMLESS_PHRASES, '');
  return INCIDENT_WORDS.test(text) && isLoadBearing(item);
}
