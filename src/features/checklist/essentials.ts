import type { Schemas } from '@/api/types';
import type { GearTypeId } from '@/features/gear';
import { getFirstDay, getLastDay, type Outing } from '@/features/outings';

type ActivityType = Schemas['ActivityType'];
type Grade = Schemas['Difficulty'];

/** One thing that an outing calls for. */
export interface Essential {
  /** Any of these satisfies it. The first is offered to a user who owns none, and identifies it. */
  gearTypes: readonly [GearTypeId, ...GearTypeId[]];
  activityTypes: readonly ActivityType[];
  /** Shown to the user. */
  reason: string;
  minimumGrade?: Grade;
  isOvernightOnly?: boolean;
  /** A partner's team entry satisfies it too. */
  isTeam?: boolean;
  isWorn?: boolean;
  /** Defaults to 1. */
  minimumQuantity?: number;
  /** Raises the minimum with the size of the party. */
  participantsPerItem?: number;
}

const GRADES: readonly Grade[] = ['F', 'PD', 'AD', 'D', 'TD', 'ED'];
const ALL: readonly ActivityType[] = ['hiking', 'alpinism', 'rock', 'ice', 'ski-touring'];
const ROPED: readonly ActivityType[] = ['alpinism', 'rock', 'ice'];
const SNOW: readonly ActivityType[] = ['alpinism', 'ice', 'ski-touring'];

// prettier-ignore
const ESSENTIALS: readonly Essential[] = [
  { gearTypes: ['helmet'], activityTypes: ROPED, reason: 'Against falling rock and ice' },
  { gearTypes: ['harness'], activityTypes: ROPED, reason: 'To tie in' },
  { gearTypes: ['boots'], activityTypes: ['alpinism', 'ice'], reason: 'Stiff enough for crampons', isWorn: true },
  { gearTypes: ['crampons'], activityTypes: ['alpinism', 'ice'], reason: 'For hard snow and ice' },
  { gearTypes: ['ice-axe', 'ice-tool'], activityTypes: ['alpinism'], reason: 'For balance and self-arrest' },
  { gearTypes: ['ice-tool'], activityTypes: ['ice'], reason: 'One for each hand', minimumQuantity: 2 },
  { gearTypes: ['glacier-glasses'], activityTypes: ['alpinism'], reason: 'Against snow blindness' },

  { gearTypes: ['ice-screw'], activityTypes: ['alpinism'], reason: 'For crevasse rescue' },
  { gearTypes: ['sling'], activityTypes: ['alpinism'], reason: 'For crevasse rescue' },
  { gearTypes: ['locking-carabiner'], activityTypes: ['alpinism'], reason: 'For crevasse rescue' },
  { gearTypes: ['prusik'], activityTypes: ['alpinism'], reason: 'For crevasse rescue' },
  { gearTypes: ['pulley'], activityTypes: ['alpinism'], reason: 'For crevasse rescue' },

  { gearTypes: ['belay-device'], activityTypes: ['alpinism'], minimumGrade: 'AD', reason: 'For pitches and abseils' },
  { gearTypes: ['belay-device'], activityTypes: ['rock', 'ice'], reason: 'For pitches and abseils' },
  { gearTypes: ['locking-carabiner'], activityTypes: ['rock', 'ice'], reason: 'For belays' },
  { gearTypes: ['prusik'], activityTypes: ['rock', 'ice'], reason: 'To back up an abseil' },

  { gearTypes: ['rope'], activityTypes: ['alpinism'], reason: 'One per four people', isTeam: true, participantsPerItem: 4 },
  { gearTypes: ['rope'], activityTypes: ['rock'], reason: 'One per three people', isTeam: true, participantsPerItem: 3 },
  { gearTypes: ['rope'], activityTypes: ['ice'], reason: 'Two per team', isTeam: true, minimumQuantity: 2 },
  { gearTypes: ['bivouac-bag'], activityTypes: ['alpinism'], reason: 'One per two people', isTeam: true, participantsPerItem: 2 },
  { gearTypes: ['quickdraw'], activityTypes: ['alpinism'], minimumGrade: 'AD', reason: 'Part of a small rack', isTeam: true },
  { gearTypes: ['cams', 'nuts'], activityTypes: ['alpinism'], minimumGrade: 'AD', reason: 'Part of a small rack', isTeam: true },
  { gearTypes: ['quickdraw'], activityTypes: ['rock', 'ice'], reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['sling'], activityTypes: ['rock'], reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['nuts'], activityTypes: ['rock'], reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['cams'], activityTypes: ['rock'], reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['ice-screw'], activityTypes: ['ice'], reason: 'At least eight per team', isTeam: true, minimumQuantity: 8 },

  { gearTypes: ['transceiver'], activityTypes: ['ski-touring'], reason: 'For avalanche rescue', isWorn: true },
  { gearTypes: ['shovel'], activityTypes: ['ski-touring'], reason: 'For avalanche rescue' },
  { gearTypes: ['probe'], activityTypes: ['ski-touring'], reason: 'For avalanche rescue' },
  { gearTypes: ['skins'], activityTypes: ['ski-touring'], reason: 'For the way up' },
  { gearTypes: ['ski-crampons'], activityTypes: ['ski-touring'], reason: 'For icy traverses' },

  { gearTypes: ['backpack', 'airbag-pack'], activityTypes: ALL, reason: 'To carry it all' },
  { gearTypes: ['map', 'gps'], activityTypes: ALL, reason: 'Or a GPS, one per team', isTeam: true },
  { gearTypes: ['headlamp'], activityTypes: ALL, reason: 'For a late return' },
  { gearTypes: ['shell-jacket'], activityTypes: ALL, reason: 'Against wind and rain' },
  { gearTypes: ['insulated-jacket', 'fleece'], activityTypes: ALL, reason: 'A warm layer' },
  { gearTypes: ['gloves'], activityTypes: SNOW, reason: 'For snow and cold metal' },
  { gearTypes: ['sunscreen'], activityTypes: ALL, reason: 'Sun protection' },
  { gearTypes: ['first-aid-kit'], activityTypes: ALL, reason: 'One per team', isTeam: true },
  { gearTypes: ['food'], activityTypes: ALL, reason: 'With a little to spare' },
  { gearTypes: ['water', 'bottle', 'thermos'], activityTypes: ALL, reason: 'More on a hot day' },
  { gearTypes: ['emergency-blanket', 'bivouac-bag', 'tent'], activityTypes: ALL, reason: 'Emergency shelter' },
  { gearTypes: ['liner', 'sleeping-bag'], activityTypes: ALL, isOvernightOnly: true, reason: 'For the night' },
];

export function listEssentials(outing: Outing): Essential[] {
  const gradeIndex = GRADES.indexOf(outing.summit.difficulty ?? 'PD');
  const isOvernight = getLastDay(outing) > getFirstDay(outing);
  return ESSENTIALS.filter(
    ({ activityTypes, minimumGrade = 'F', isOvernightOnly }) =>
      activityTypes.includes(outing.activityType) &&
      gradeIndex >= GRADES.indexOf(minimumGrade) &&
      (isOvernight || !isOvernightOnly),
  );
}

/** Unique among the essentials of one outing. */
export function getEssentialId(essential: Essential): GearTypeId {
  return essential.gearTypes[0];
}

export function getRequiredQuantity(essential: Essential, participantCount: number): number {
  const { minimumQuantity = 1, participantsPerItem = Infinity } = essential;
  return Math.max(minimumQuantity, Math.ceil(participantCount / participantsPerItem));
}
