import type { GearTypeId } from './gearTypes';

type ModelsByType = Partial<Record<GearTypeId, string>>;

/** Models whose name is enough without the brand. */
export const UNBRANDED_MODELS: ModelsByType = {
  harness: 'sitta, hirundos, adjama, corax, ophir, loopo, choucas',
  helmet: 'sirocco, elios, wall rider',
  sling: 'pur anneau, st anneau, fin anneau, dynaloop, connect adjust',
};

/**
 * Comma-separated model names, in lower case without accents or digits. A name that a brand gives
 * to several kinds of product is left out, such as Black Diamond's Momentum, a harness and a shoe.
 */
export const MODELS_BY_BRAND: Record<string, ModelsByType> = {
  petzl: {
    harness:
      'sama, selena, luna, aquila, altitude, fly, tour, whisper, calidris, aspir, aspic, pandion, gym, macchu, ouistiti, simba',
    helmet: 'meteor, meteora, boreo, borea, elia, picchu, vertex, strato, altios, ecrin',
    rope: 'volta, arial, contact, mambo, salsa, tango, rumba, paso, nomad, fuse, xion, zephyr',
    sling: 'anneau, dual connect, evolv adjust',
    'via-ferrata-set': 'scorpio',
    quickdraw: 'spirit express, djinn axess, ange finesse',
    'ice-axe': 'glacier, summit, sum tec, gully, ride',
    'ice-tool': 'quark, nomic, ergonomic',
    crampons: 'vasak, irvis, sarken, lynx, dart, leopard',
    'ice-screw': 'laser',
    headlamp: 'tikka, tikkina, actik, bindi, swift rl, nao, iko',
  },
  'black diamond': {
    harness:
      'solution, couloir, airnet, bod, alpine bod, big gun, chaos, ozone, primrose, long haul',
    helmet: 'half dome, vapor, vector, capitan, tracer',
    sling: 'dynex',
    'ice-axe': 'raven, venom',
    crampons: 'sabretooth, serac, snaggletooth, cyborg',
    headlamp: 'spot, cosmo',
  },
  mammut: {
    harness: 'togir, zephir, comfort fast adjust',
    helmet: 'skywalker, rock rider, el cap, haldigrat',
    rope: 'infinity, serenity, revelation, genesis, phoenix, twilight, eternity, galaxy, crag classic, crag dry, crag we care, alpine dry, alpine sender, alpine classic, alpine core protect, gym classic',
    sling: 'contact',
  },
  beal: {
    rope: 'joker, opera, booster, stinger, cobra, ice line, iceline, gully, karma, antidote, tiger, virus, zenith, diablo, edlinger, rando, flyer, top gun, apollo, yuji, legend, wall master',
    harness: 'rebel, phantom, ghost, shadow, snow guide, aero team, aero classic',
    helmet: 'atlantis, mercury, ikaros',
  },
  edelrid: {
    rope: 'swift, boa, eagle, python, heron, canary, skimmer, apus, starling, kestrel, cobra, anniversary, parrot, tommy caldwell, siskin, hummingbird',
    harness:
      'jay, jayne, orion, solaris, moe, sendero, autana, ace, prisma, helios, helia, finn, fraggle',
    helmet: 'zodiac, salathe, shield, ultralight, madillo',
    'via-ferrata-set': 'cable kit, cable comfort, cable compact',
  },
  sterling: {
    rope: 'velocity, evolution, nano, aero, helix, marathon, fusion, photon, ion, duetto, quest',
  },
  tendon: { rope: 'master, ambition, smart, hattrick, lowe' },
  'arc teryx': { harness: 'ar, fl, sl, skaha, lithos' },
  'blue ice': { harness: 'addax, cuesta, halo' },
  camp: {
    harness: 'energy, jasper, alp racing, alp mountain, impulse',
    helmet: 'storm, armour, speed comp, ikon, rockstar, titan',
  },
  dmm: { harness: 'renegade, puma, maverick, super couloir, mithril, venture' },
  grivel: { helmet: 'stealth, salamander, duetto, mutant' },
  metolius: { harness: 'safe tech', sling: 'pas' },
  ocun: { harness: 'webee, neon, twist' },
  salewa: { helmet: 'toxo, piuma, vega, pura, vayu' },
  'singing rock': { harness: 'onyx, garnet, attack', helmet: 'penta, hex' },
  'wild country': { harness: 'mosquito', helmet: 'syncro' },
};

/** Other spellings of the keys of `MODELS_BY_BRAND`. */
export const BRAND_ALIASES: Record<string, string> = {
  bd: 'black diamond',
  blackdiamond: 'black diamond',
  arcteryx: 'arc teryx',
  petzel: 'petzl',
};
