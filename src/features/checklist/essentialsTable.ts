import type { Schemas } from '@/api/types';
import type { GearTypeId } from '@/features/gear';
import { isAtLeastGrade, type Conditions } from '@/features/outings';

/** What decides an outing's essentials. */
export interface Trip extends Conditions {
  activityType: Schemas['ActivityType'];
  difficulty: Schemas['Difficulty'] | null;
}

type TripRule = (trip: Trip) => boolean;

/** One thing that an outing calls for. */
export interface Essential {
  /** Any of these satisfies it. The first is offered to a user who owns none, and identifies it. */
  gearTypes: readonly [GearTypeId, ...GearTypeId[]];
  isNeeded: TripRule;
  /** Shown to the user. */
  reason: string;
  /** A partner's team entry satisfies it too. */
  isTeam?: boolean;
  isWorn?: boolean;
  /** It is on the outing's required list, and cannot be dismissed. */
  isRequired?: boolean;
  /** Defaults to 1. */
  minimumQuantity?: number;
  /** Raises the minimum with the size of the party. */
  participantsPerItem?: number;
}

const isAnyTrip: TripRule = () => true;
const isAlpinism: TripRule = (trip) => trip.activityType === 'alpinism';
const isRock: TripRule = (trip) => trip.activityType === 'rock';
const isIce: TripRule = (trip) => trip.activityType === 'ice';
const isSkiTour: TripRule = (trip) => trip.activityType === 'ski-touring';
const hasGlacier: TripRule = (trip) => trip.hasGlacier;
const hasAvalancheTerrain: TripRule = (trip) => trip.hasAvalancheTerrain;
const hasHutNight: TripRule = (trip) => trip.overnight === 'hut';
const hasTentNight: TripRule = (trip) => trip.overnight === 'tent';
const hasBivouac: TripRule = (trip) => trip.overnight === 'bivouac';

const hasNightOutdoors: TripRule = (trip) => hasTentNight(trip) || hasBivouac(trip);
const hasSnowOrIce: TripRule = (trip) => trip.hasSnow || trip.hasGlacier || isIce(trip);
const hasWinterSnow: TripRule = (trip) =>
  trip.hasSnow && (trip.hasAvalancheTerrain || !trip.hasGlacier);
const isSteep: TripRule = ({ difficulty }) =>
  difficulty !== null && isAtLeastGrade(difficulty, 'PD');
/** Alpinism without a grade may have pitches. */
const hasAlpinePitches: TripRule = (trip) =>
  !isRock(trip) &&
  !isIce(trip) &&
  (trip.difficulty ? isAtLeastGrade(trip.difficulty, 'AD') : isAlpinism(trip));
const hasPitches: TripRule = (trip) => isRock(trip) || isIce(trip) || hasAlpinePitches(trip);
const isRoped: TripRule = (trip) => isAlpinism(trip) || hasPitches(trip) || trip.hasGlacier;
const needsHelmet: TripRule = (trip) => isRoped(trip) || isSkiTour(trip) || isSteep(trip);
const needsCrampons: TripRule = (trip) =>
  isSkiTour(trip) ? trip.hasGlacier || isSteep(trip) : hasSnowOrIce(trip);
const needsIceAxe: TripRule = (trip) => needsCrampons(trip) && !isIce(trip);
const needsStiffBoots: TripRule = (trip) =>
  !isSkiTour(trip) && (hasSnowOrIce(trip) || isAlpinism(trip));
const needsLightBoots: TripRule = (trip) => !isSkiTour(trip) && !needsStiffBoots(trip);
const needsBivouacBag: TripRule = (trip) =>
  isAlpinism(trip) || isSkiTour(trip) || hasSnowOrIce(trip);
const needsSunglasses: TripRule = (trip) => !trip.hasGlacier;

// prettier-ignore
export const ESSENTIALS: readonly Essential[] = [
  { gearTypes: ['transceiver'], isNeeded: hasAvalancheTerrain, reason: 'For avalanche rescue', isWorn: true },
  { gearTypes: ['shovel'], isNeeded: hasAvalancheTerrain, reason: 'For avalanche rescue' },
  { gearTypes: ['probe'], isNeeded: hasAvalancheTerrain, reason: 'For avalanche rescue' },

  { gearTypes: ['helmet'], isNeeded: needsHelmet, reason: 'Against falls, rock and ice' },
  { gearTypes: ['harness'], isNeeded: isRoped, reason: 'To tie in' },
  { gearTypes: ['boots'], isNeeded: needsStiffBoots, reason: 'Stiff enough for crampons', isWorn: true },
  { gearTypes: ['hiking-boots', 'boots'], isNeeded: needsLightBoots, reason: 'With a good tread', isWorn: true },
  { gearTypes: ['rock-shoes'], isNeeded: isRock, reason: 'For the climb' },
  { gearTypes: ['crampons'], isNeeded: needsCrampons, reason: 'For hard snow and ice' },
  { gearTypes: ['ice-axe', 'ice-tool'], isNeeded: needsIceAxe, reason: 'For balance and self-arrest' },
  { gearTypes: ['ice-tool'], isNeeded: isIce, reason: 'One for each hand', minimumQuantity: 2 },

  { gearTypes: ['skis'], isNeeded: isSkiTour, reason: 'With touring bindings', isWorn: true },
  { gearTypes: ['ski-boots'], isNeeded: isSkiTour, reason: 'With a walk mode', isWorn: true },
  { gearTypes: ['poles'], isNeeded: isSkiTour, reason: 'With snow baskets' },
  { gearTypes: ['skins'], isNeeded: isSkiTour, reason: 'For the way up' },
  { gearTypes: ['ski-crampons'], isNeeded: isSkiTour, reason: 'For icy traverses' },
  { gearTypes: ['repair-kit'], isNeeded: isSkiTour, reason: 'For bindings and skins', isTeam: true },

  { gearTypes: ['rope'], isNeeded: isIce, reason: 'Two per team', isTeam: true, minimumQuantity: 2 },
  { gearTypes: ['rope'], isNeeded: isRock, reason: 'One per three people', isTeam: true, participantsPerItem: 3 },
  { gearTypes: ['rope'], isNeeded: isRoped, reason: 'One per four people', isTeam: true, participantsPerItem: 4 },
  { gearTypes: ['ice-screw'], isNeeded: isIce, reason: 'At least eight per team', isTeam: true, minimumQuantity: 8 },

  { gearTypes: ['ice-screw'], isNeeded: hasGlacier, reason: 'For crevasse rescue' },
  { gearTypes: ['sling'], isNeeded: hasGlacier, reason: 'For crevasse rescue' },
  { gearTypes: ['locking-carabiner'], isNeeded: hasGlacier, reason: 'For crevasse rescue' },
  { gearTypes: ['prusik'], isNeeded: hasGlacier, reason: 'For crevasse rescue' },
  { gearTypes: ['pulley'], isNeeded: hasGlacier, reason: 'For crevasse rescue' },

  { gearTypes: ['belay-device'], isNeeded: hasPitches, reason: 'For pitches and abseils' },
  { gearTypes: ['locking-carabiner'], isNeeded: isRoped, reason: 'For belays' },
  { gearTypes: ['prusik'], isNeeded: hasPitches, reason: 'To back up an abseil' },
  { gearTypes: ['sling'], isNeeded: isRoped, reason: 'For anchors', isTeam: true },
  { gearTypes: ['quickdraw'], isNeeded: hasPitches, reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['cams', 'nuts'], isNeeded: hasAlpinePitches, reason: 'Part of a small rack', isTeam: true },
  { gearTypes: ['nuts'], isNeeded: isRock, reason: 'Part of the rack', isTeam: true },
  { gearTypes: ['cams'], isNeeded: isRock, reason: 'Part of the rack', isTeam: true },

  { gearTypes: ['shell-jacket'], isNeeded: isAnyTrip, reason: 'Against wind and rain' },
  { gearTypes: ['insulated-jacket', 'fleece'], isNeeded: isAnyTrip, reason: 'A warm layer' },
  { gearTypes: ['rain-trousers'], isNeeded: hasSnowOrIce, reason: 'Against wind and wet snow' },
  { gearTypes: ['gloves'], isNeeded: hasSnowOrIce, reason: 'Take a spare pair too' },
  { gearTypes: ['warm-hat'], isNeeded: hasSnowOrIce, reason: 'Against the cold' },
  { gearTypes: ['glacier-glasses'], isNeeded: hasGlacier, reason: 'Against snow blindness' },
  { gearTypes: ['sunglasses', 'glacier-glasses'], isNeeded: needsSunglasses, reason: 'Against glare' },
  { gearTypes: ['goggles'], isNeeded: hasWinterSnow, reason: 'For wind and spindrift' },

  { gearTypes: ['liner', 'sleeping-bag'], isNeeded: hasHutNight, reason: 'Huts require one' },
  { gearTypes: ['tent'], isNeeded: hasTentNight, reason: 'One per two people', isTeam: true, participantsPerItem: 2 },
  { gearTypes: ['bivouac-bag'], isNeeded: hasBivouac, reason: 'For the night' },
  { gearTypes: ['sleeping-bag'], isNeeded: hasNightOutdoors, reason: 'For the night' },
  { gearTypes: ['sleeping-pad'], isNeeded: hasNightOutdoors, reason: 'Against the cold ground' },
  { gearTypes: ['stove'], isNeeded: hasNightOutdoors, reason: 'One per four people', isTeam: true, participantsPerItem: 4 },
  { gearTypes: ['fuel'], isNeeded: hasNightOutdoors, reason: 'More if you melt snow', isTeam: true },
  { gearTypes: ['cookware'], isNeeded: hasNightOutdoors, reason: 'For the stove', isTeam: true },
  { gearTypes: ['lighter'], isNeeded: hasNightOutdoors, reason: 'For the stove', isTeam: true },

  { gearTypes: ['backpack', 'airbag-pack'], isNeeded: isAnyTrip, reason: 'To carry it all' },
  { gearTypes: ['map', 'gps'], isNeeded: isAnyTrip, reason: 'Or a GPS, one per team', isTeam: true },
  { gearTypes: ['compass'], isNeeded: isAnyTrip, reason: 'For mist or a whiteout', isTeam: true },
  { gearTypes: ['phone'], isNeeded: isAnyTrip, reason: 'Charged, to call rescue' },
  { gearTypes: ['headlamp'], isNeeded: isAnyTrip, reason: 'For a late return' },
  { gearTypes: ['sunscreen'], isNeeded: isAnyTrip, reason: 'Sun protection' },
  { gearTypes: ['first-aid-kit'], isNeeded: isAnyTrip, reason: 'One per team', isTeam: true },
  { gearTypes: ['whistle'], isNeeded: isAnyTrip, reason: 'To signal for help' },
  { gearTypes: ['food'], isNeeded: isAnyTrip, reason: 'With a little to spare' },
  { gearTypes: ['water', 'bottle', 'thermos'], isNeeded: isAnyTrip, reason: 'More on a long day' },
  { gearTypes: ['thermos'], isNeeded: hasWinterSnow, reason: 'For a hot drink' },
  { gearTypes: ['bivouac-bag'], isNeeded: needsBivouacBag, reason: 'One per two people', isTeam: true, participantsPerItem: 2 },
  { gearTypes: ['emergency-blanket', 'bivouac-bag', 'tent'], isNeeded: isAnyTrip, reason: 'Emergency shelter' },
];
