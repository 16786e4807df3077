import type { GearTypeDefinition } from './gearTypeDefinition';

export const OTHER_TYPES = {
  backpack: {
    name: 'Backpack',
    icon: 'bag-personal-outline',
    weightG: 1157,
    terms: 'backpack, pack, daypack, -rucksack, sac a dos, zaino, mochila',
  },
  'airbag-pack': {
    name: 'Airbag pack',
    icon: 'bag-personal-plus-outline',
    weightG: 2570,
    terms:
      'airbag, airbag pack, airbag backpack, avalanche pack, lawinenrucksack, lawinenairbag, sac airbag, zaino airbag, mochila airbag',
  },
  poles: {
    name: 'Pole',
    icon: 'hiking',
    weightG: 264,
    quantity: 2,
    isWearable: true,
    terms: 'pole, -stocke, wanderstock, skistock, baton, bastoncini, bastoni, baston, bastones',
  },
  skis: {
    name: 'Touring skis',
    icon: 'ski',
    weightG: 3466,
    isWearable: true,
    terms: 'ski, splitboard, tourenski, sci, esqui',
  },
  skins: {
    name: 'Skins',
    icon: 'ski-cross-country',
    weightG: 456,
    isWearable: true,
    terms: 'skin, felle, skifelle, steigfelle, peaux, pelli, pieles',
  },
  'ski-crampons': {
    name: 'Ski crampons',
    icon: 'crampons',
    weightG: 148,
    isWearable: true,
    terms: 'ski crampon, harscheisen, couteaux, rampant, rampanti, coltelli, cuchilla',
  },
  snowshoes: {
    name: 'Snowshoes',
    icon: 'snowshoeing',
    weightG: 1800,
    isWearable: true,
    terms: 'snowshoe, snow shoe, schneeschuhe, raquette, ciaspole, racchette da neve, raqueta',
  },
  'first-aid-kit': {
    name: 'First-aid kit',
    icon: 'medkit-outline',
    weightG: 250,
    isTeam: true,
    terms:
      'first aid, first aid bag, medkit, med kit, erste hilfe, -apotheke, verbandszeug, trousse de secours, premiers secours, pharmacie, pronto soccorso, primo soccorso, botiquin',
  },
  'emergency-blanket': {
    name: 'Emergency blanket',
    icon: 'shield-outline',
    weightG: 45,
    terms:
      'emergency blanket, space blanket, foil blanket, survival blanket, rettungsdecke, couverture de survie, telo termico, coperta termica, manta termica',
  },
  sunscreen: {
    name: 'Sunscreen',
    icon: 'sunny-outline',
    weightG: 30,
    isConsumable: true,
    terms:
      'sunscreen, sun cream, suncream, sunblock, lip balm, sonnencreme, sonnenschutz, creme solaire, crema solare, crema solar, protector solar',
  },
  water: {
    name: 'Water, 1 L',
    icon: 'water-outline',
    weightG: 1000,
    isConsumable: true,
    terms: 'water, wasser, trinkwasser, eau, acqua, agua',
  },
  bottle: {
    name: 'Bottle',
    icon: 'bottle-soda-classic-outline',
    weightG: 178,
    terms:
      'bottle, water bottle, flask, bladder, water bag, nalgene, -flasche, trinkblase, gourde, bouteille, poche a eau, borraccia, botella, cantimplora',
  },
  thermos: {
    name: 'Thermos',
    icon: 'coffee-outline',
    weightG: 318,
    terms: 'thermos, thermos flask, vacuum flask, thermosflasche, thermoskanne, termo',
  },
  food: {
    name: 'Food for a day',
    icon: 'food-apple-outline',
    weightG: 889,
    isConsumable: true,
    terms:
      'food, snack, lunch, dinner, breakfast, meal, energy bar, energy gel, trail mix, mixed nuts, chocolate, sandwich, essen, proviant, verpflegung, -riegel, nourriture, vivres, repas, cibo, viveri, barrette, comida, barrita',
  },
  knife: {
    name: 'Knife',
    icon: 'knife',
    weightG: 21,
    terms:
      'knife, multitool, multi tool, messer, taschenmesser, sackmesser, couteau, opinel, coltello, coltellino, navaja, cuchillo',
  },
  whistle: {
    name: 'Whistle',
    icon: 'whistle-outline',
    weightG: 8,
    terms: 'whistle, -pfeife, sifflet, fischietto, silbato',
  },
  lighter: {
    name: 'Lighter',
    icon: 'fire',
    weightG: 11,
    isTeam: true,
    terms: 'lighter, matches, feuerzeug, briquet, accendino, mechero, encendedor',
  },
  'repair-kit': {
    name: 'Repair kit',
    icon: 'tools',
    weightG: 297,
    isTeam: true,
    terms:
      'repair kit, duct tape, reparaturset, kit de reparation, kit riparazione, kit de reparacion',
  },
  toiletries: {
    name: 'Toiletries',
    icon: 'toothbrush',
    weightG: 90,
    terms:
      'toiletries, toiletry bag, wash bag, toothbrush, toothpaste, towel, zahnburste, kulturbeutel, handtuch, trousse de toilette, brosse a dents, spazzolino, neceser',
  },
} as const satisfies Record<string, GearTypeDefinition>;
