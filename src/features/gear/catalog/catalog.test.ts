import productNames from './fixtures/productNames.json';
import { GEAR_TYPES } from './gearTypes';
import { guessGearType, mayBeLoadBearing, proposeGearType } from './proposeGearType';
import { searchGearTypes } from './searchGearTypes';

const NAMES_BY_TYPE = {
  rope: [
    'Beal Joker 9.1 mm rope',
    'Halbseil 8,5 mm 60m',
    'Corde à double',
    'Mezza corda',
    'Cuerda de 60 m',
    'Rope (with bag)',
  ],
  harness: ['Petzl Sitta Harness', 'Klettergurt', 'Baudrier', 'Imbrago', 'Arnés'],
  helmet: ['Helmet with headlamp clips', 'Kletterhelm', 'Casque de ski', 'Casque ski', 'Casco'],
  sling: ['Dyneema slings 120cm', 'Bandschlingen', 'Sangle 120'],
  'locking-carabiner': [
    'HMS-Karabiner',
    'Screwgate carabiners',
    'Mousqueton à vis',
    'Carabiner, locking',
  ],
  'ice-axe': ['Ice-axe', 'Eispickel', 'Piolet', 'Piccozza'],
  'ice-screw': ['ICE SCREWS 16cm', 'Broche à glace', 'Chiodo da ghiaccio'],
  crampons: ['Leichtsteigeisen', 'Ramponi', 'Crampones'],
  'ski-crampons': ['Ski crampons', 'Crampons (ski)', 'Harscheisen', 'Couteaux'],
  poles: ['Ski poles', 'Wanderstöcke', 'Bâtons de ski'],
  backpack: ['Tourenrucksack', 'Sac à dos 35 L', 'Zaino', 'Osprey Mutant pack'],
  'sleeping-bag': ['Down sleeping bag', 'Daunenschlafsack', 'Sacco a pelo', 'Saco de dormir'],
  liner: ['Sleeping bag liner', 'Hüttenschlafsack'],
  gloves: ['Liner gloves', 'Fleece gloves', 'Glove liners'],
  bottle: ['Water bottle 1 L', 'Trinkflasche', "Bouteille d'eau"],
  stove: ['Gas stove', 'Gaskocher', 'Réchaud à gaz'],
  'first-aid-kit': ['First-aid kit', 'Erste-Hilfe-Set', 'Botiquín'],
  food: ['Mixed nuts', 'Müsliriegel'],
};

describe.each(Object.entries(NAMES_BY_TYPE))('the type %s', (expectedId, names) => {
  test.each(names)('is proposed for "%s"', (name) => {
    expect(proposeGearType(name)?.id).toBe(expectedId);
  });
});

test.each([
  'Rope bag',
  'Bag for rope',
  'Seilsack',
  'Seiltasche',
  'Sac à corde',
  'Bolsa de cuerda',
  'Helmet holder',
  'Crampon pouch',
  'Ice screw caps',
  'Tent stakes',
  'Water filter',
  'Water shoes',
  'Headlamp batteries',
  'Europe adapter',
  'Peanuts',
  'Cashew nuts 200 g',
  'Nuts (almonds, raisins)',
  'Bike helmet',
  'Dog harness',
  'Tent guy rope 2mm',
  'Keychain carabiner',
  'Toilet shovel',
  'Dyneema wallet 30 cm',
  'Thing',
  '',
])('"%s" gets no type', (name) => {
  expect(proposeGearType(name)).toBeUndefined();
});

describe('of 200 model-labelled product names', () => {
  const results = Object.entries(productNames).flatMap(([expectedId, names]) =>
    names.map((name) => ({ name, expectedId, id: proposeGearType(name)?.id ?? 'none' })),
  );

  test('none gets a wrong type', () => {
    expect(results.filter(({ id, expectedId }) => id !== 'none' && id !== expectedId)).toEqual([]);
  });

  test('only models that a brand gives to several products, and one rare one, get no type', () => {
    const untypedResults = results.filter(
      ({ id, expectedId }) => id === 'none' && id !== expectedId,
    );

    expect(untypedResults.map(({ name }) => name)).toEqual([
      'Black Diamond Momentum',
      'Black Diamond Vision MIPS',
      'Beal Jammy 50cm',
    ]);
  });
});

test.each([
  'BD Momentum',
  'Misty Mountain Cadillac',
  'Climbing Technology Eclipse',
  'Kong Leef',
  'Totem Basic green',
  'BlueWater Lightning Pro 9.7',
  'Blue 9.5',
  '7mm cord 5m',
  'Tagline 6mm 60m',
])('"%s" may be load-bearing', (name) => {
  expect(mayBeLoadBearing(name)).toBe(true);
});

test('a noun before an unknown word is only a guess', () => {
  expect([proposeGearType('Helmet Anna'), guessGearType('Helmet Anna')?.id]).toEqual([
    undefined,
    'helmet',
  ]);
});

test('every name and term in the catalog proposes its own type', () => {
  const mismatches = GEAR_TYPES.flatMap(({ id, name, terms }) =>
    [name, ...terms].filter((text) => proposeGearType(text)?.id !== id),
  );
  expect(mismatches).toEqual([]);
});

test('completions put names that start with the text first', () => {
  expect(searchGearTypes('Cramp').map(({ id }) => id)).toEqual(['crampons', 'ski-crampons']);
});

test('completions know other languages', () => {
  expect(searchGearTypes('steigeis').map(({ id }) => id)).toEqual(['crampons']);
});
