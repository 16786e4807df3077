import type { GearTypeDefinition } from './gearTypeDefinition';

export const CAMPING_TYPES = {
  'bivouac-bag': {
    name: 'Bivouac bag',
    icon: 'tent',
    weightG: 300,
    isTeam: true,
    terms:
      'bivouac bag, bivvy bag, bivy bag, bivi bag, bivy sack, bivvy, bivy, bivi, bothy bag, survival bag, emergency shelter, -biwaksack, sursac, sac de bivouac, sacco da bivacco, funda de vivac',
  },
  liner: {
    name: 'Hut liner',
    icon: 'bunk-bed-outline',
    weightG: 97,
    terms:
      'hut liner, silk liner, cotton liner, sleeping bag liner, huttenschlafsack, seidenschlafsack, inlett, drap de sac, sac a viande, sacco lenzuolo, saco sabana',
  },
  'sleeping-bag': {
    name: 'Sleeping bag',
    icon: 'sleep',
    weightG: 702,
    terms: 'sleeping bag, quilt, -schlafsack, sac de couchage, duvet, sacco a pelo, saco de dormir',
  },
  'sleeping-pad': {
    name: 'Sleeping mat',
    icon: 'bed-outline',
    weightG: 432,
    terms:
      'sleeping mat, sleeping pad, mattress, neoair, -isomatte, schlafmatte, matelas, materassino, esterilla, colchoneta',
  },
  tent: {
    name: 'Tent',
    icon: 'tent',
    weightG: 1515,
    isTeam: true,
    terms: 'tent, tarp, -zelt, tente, tenda, tienda',
  },
  stove: {
    name: 'Stove',
    icon: 'flame-outline',
    weightG: 402,
    isTeam: true,
    terms: 'stove, jetboil, burner, -kocher, rechaud, fornello, fornelletto, hornillo',
  },
  fuel: {
    name: 'Gas canister',
    icon: 'propane-tank-outline',
    weightG: 374,
    isTeam: true,
    isConsumable: true,
    terms: 'gas canister, fuel, gas, -kartusche, cartouche, gaz, bombola, bomboletta, cartucho',
  },
  cookware: {
    name: 'Pot and spoon',
    icon: 'pot-steam-outline',
    weightG: 130,
    terms:
      'pot, mug, cup, spoon, spork, -topf, loffel, popote, casserole, cuillere, pentola, pentolino, cucchiaio, olla, cuchara',
  },
} as const satisfies Record<string, GearTypeDefinition>;
