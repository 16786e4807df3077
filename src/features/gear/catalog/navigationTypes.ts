import type { GearTypeDefinition } from './gearTypeDefinition';

export const NAVIGATION_TYPES = {
  map: {
    name: 'Map',
    icon: 'map-outline',
    weightG: 92,
    isTeam: true,
    terms:
      'map, topo, guidebook, karte, landkarte, landeskarte, wanderkarte, carte ign, carte topo, cartina, mappa, mapa',
  },
  compass: {
    name: 'Compass',
    icon: 'compass-outline',
    weightG: 24,
    isTeam: true,
    terms: 'compass, -kompass, boussole, bussola, brujula',
  },
  gps: {
    name: 'GPS or altimeter watch',
    icon: 'watch-outline',
    weightG: 58,
    isTeam: true,
    isWearable: true,
    terms: 'gps, altimeter, watch, hohenmesser, uhr, altimetre, montre, altimetro, orologio, reloj',
  },
  phone: {
    name: 'Phone',
    icon: 'phone-portrait-outline',
    weightG: 198,
    isWearable: true,
    terms: 'phone, smartphone, iphone, handy, natel, telephone, telefono, cellulare, movil',
  },
  'satellite-messenger': {
    name: 'Satellite messenger',
    icon: 'satellite-variant',
    weightG: 100,
    isTeam: true,
    terms:
      'satellite messenger, satellite phone, inreach, plb, locator beacon, satellitentelefon, balise',
  },
  headlamp: {
    name: 'Headlamp',
    icon: 'flashlight',
    weightG: 96,
    isWearable: true,
    terms:
      'headlamp, head lamp, headtorch, torch, headlight, flashlight, -lampe, frontale, frontal, linterna',
  },
  'power-bank': {
    name: 'Power bank',
    icon: 'battery-charging-outline',
    weightG: 156,
    terms: 'power bank, powerbank, battery pack, battery bank, batterie externe, bateria externa',
  },
} as const satisfies Record<string, GearTypeDefinition>;
