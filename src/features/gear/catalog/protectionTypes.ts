import type { GearTypeDefinition } from './gearTypeDefinition';

export const PROTECTION_TYPES = {
  harness: {
    name: 'Harness',
    icon: 'harness',
    weightG: 350,
    isLoadBearing: true,
    terms:
      'harness, gurt, -klettergurt, huftgurt, sitzgurt, anseilgurt, hochtourengurt, baudrier, harnais, imbrago, imbragatura, imbracatura, arnes',
  },
  helmet: {
    name: 'Helmet',
    icon: 'helmet',
    weightG: 330,
    isLoadBearing: true,
    terms: 'helmet, -helm, casque, casco, caschetto',
  },
  'locking-carabiner': {
    name: 'Locking carabiner',
    icon: 'carabiner',
    weightG: 48,
    quantity: 3,
    isLoadBearing: true,
    terms:
      'locking carabiner, locking, locking biner, locker, screwgate, screwgate carabiner, screw gate, screw gate carabiner, hms, hms carabiner, hms karabiner, schraubkarabiner, verschlusskarabiner, schrauber, karabiner mit schraubverschluss, mousqueton a vis, mousqueton hms, moschettone a ghiera, moschettone hms, mosqueton de seguridad, mosqueton hms',
  },
  carabiner: {
    name: 'Carabiner',
    icon: 'carabiner',
    weightG: 30,
    quantity: 2,
    isLoadBearing: true,
    terms:
      'carabiner, -karabiner, biner, wiregate, snapgate, schnapper, mousqueton, moschettone, moschettoni, mosqueton, mosquetones',
  },
  'belay-device': {
    name: 'Belay device',
    icon: 'link-variant',
    weightG: 62,
    isLoadBearing: true,
    terms:
      'belay device, belay plate, descender, atc, reverso, grigri, sicherungsgerat, abseilgerat, assureur, descendeur, assicuratore, discensore, secchiello, asegurador',
  },
  pulley: {
    name: 'Pulley',
    icon: 'circle-double',
    weightG: 51,
    isLoadBearing: true,
    terms: 'pulley, traxion, -seilrolle, umlenkrolle, poulie, carrucola, polea',
  },
  ascender: {
    name: 'Ascender',
    icon: 'arrow-up-bold-box-outline',
    weightG: 34,
    isLoadBearing: true,
    terms: 'ascender, tibloc, jumar, ropeman, -klemme, bloqueur, bloccante, bloqueador',
  },
  quickdraw: {
    name: 'Quickdraw',
    icon: 'carabiner',
    weightG: 100,
    quantity: 6,
    isTeam: true,
    isLoadBearing: true,
    terms:
      'quickdraw, quick draw, alpine draw, expressset, express set, expressschlinge, expressschlingen, exe, exen, degaine, rinvio, rinvii, cinta express',
  },
  cams: {
    name: 'Cam',
    icon: 'cog-outline',
    weightG: 120,
    quantity: 3,
    isTeam: true,
    isLoadBearing: true,
    terms: 'cam, camalot, friend, klemmgerat, coinceur mecanique',
  },
  nuts: {
    name: 'Set of nuts',
    icon: 'hexagon-outline',
    weightG: 400,
    isTeam: true,
    isLoadBearing: true,
    terms:
      'nut, stopper, wallnut, hexes, -keil, coinceur, dadi, fisurero, empotrador, empotradores',
  },
  'nut-tool': {
    name: 'Nut tool',
    icon: 'wrench-outline',
    weightG: 45,
    isTeam: true,
    terms: 'nut tool, nut key, -keilentferner, decoinceur, cavanut, sacafisurero',
  },
  piton: {
    name: 'Piton',
    icon: 'nail',
    weightG: 80,
    quantity: 2,
    isTeam: true,
    isLoadBearing: true,
    terms: 'piton, felshaken, normalhaken, chiodo, chiodi, clavo',
  },
  'ice-screw': {
    name: 'Ice screw',
    icon: 'ice-screw',
    weightG: 101,
    isLoadBearing: true,
    terms:
      'ice screw, -eisschraube, broche, vite da ghiaccio, viti da ghiaccio, chiodo da ghiaccio, chiodi da ghiaccio, tornillo de hielo',
  },
  'v-thread-tool': {
    name: 'V-thread tool',
    icon: 'hook',
    weightG: 28,
    isTeam: true,
    terms: 'v thread, abalakov, abalakow, eissanduhrfadler, crochet a lunule',
  },
  'ice-axe': {
    name: 'Ice axe',
    icon: 'ice-axe',
    weightG: 450,
    isLoadBearing: true,
    terms: 'ice axe, ice ax, axe, -pickel, piolet, piccozza, picozza',
  },
  'ice-tool': {
    name: 'Ice tool',
    icon: 'ice-axe',
    weightG: 568,
    quantity: 2,
    isLoadBearing: true,
    terms:
      'ice tool, technical axe, technical ice axe, -eisgerat, piolet traction, piolet technique, piccozza tecnica, piolet tecnico',
  },
  crampons: {
    name: 'Crampons',
    icon: 'crampons',
    weightG: 991,
    isLoadBearing: true,
    terms: 'crampon, -steigeisen, ramponi, crampones',
  },
  microspikes: {
    name: 'Microspikes',
    icon: 'crampons',
    weightG: 340,
    terms: 'microspike, micro spike, grodel, grodeln, ramponcini',
  },
  'via-ferrata-set': {
    name: 'Via ferrata set',
    icon: 'sling',
    weightG: 480,
    isLoadBearing: true,
    terms:
      'via ferrata set, via ferrata kit, via ferrata lanyard, klettersteigset, longe via ferrata, set ferrata, set da ferrata, disipador',
  },
  transceiver: {
    name: 'Avalanche transceiver',
    icon: 'access-point',
    weightG: 214,
    terms: 'transceiver, beacon, barryvox, lvs, -verschuttetensuchgerat, dva, arva, artva',
  },
  shovel: {
    name: 'Avalanche shovel',
    icon: 'shovel',
    weightG: 482,
    terms: 'shovel, -schaufel, pelle, pala',
  },
  probe: {
    name: 'Avalanche probe',
    icon: 'ray-end',
    weightG: 201,
    terms: 'probe, -sonde, sonda',
  },
} as const satisfies Record<string, GearTypeDefinition>;
