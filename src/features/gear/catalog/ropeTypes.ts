import type { GearTypeDefinition } from './gearTypeDefinition';

export const ROPE_TYPES = {
  rope: {
    name: 'Rope',
    icon: 'rope',
    weightG: 2430,
    isTeam: true,
    isLoadBearing: true,
    terms:
      'rope, half rope, twin rope, glacier line, rad line, -seil, corde, corda, mezza corda, cuerda',
  },
  sling: {
    name: 'Sling',
    icon: 'sling',
    weightG: 37,
    quantity: 2,
    isLoadBearing: true,
    terms:
      'sling, runner, webbing, lanyard, daisy chain, -schlinge, sangle, longe, fettuccia, cinta, anillo',
  },
  prusik: {
    name: 'Prusik loop',
    icon: 'lasso',
    weightG: 30,
    quantity: 2,
    isLoadBearing: true,
    terms:
      'prusik, prussik, prusik cord, prusik sling, hollowblock, prusikschlinge, autobloquant, machard',
  },
  cord: {
    name: 'Accessory cord',
    icon: 'rope',
    weightG: 160,
    isTeam: true,
    isLoadBearing: true,
    terms: 'accessory cord, abseil cord, cordelette, tat, reepschnur, cordino',
  },
} as const satisfies Record<string, GearTypeDefinition>;
