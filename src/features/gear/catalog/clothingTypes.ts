import type { GearTypeDefinition } from './gearTypeDefinition';

export const CLOTHING_TYPES = {
  boots: {
    name: 'Mountaineering boots',
    icon: 'shoe-print',
    weightG: 1600,
    terms:
      'boot, bergschuh, -bergschuhe, -stiefel, chaussures d alpinisme, chaussures alpinisme, scarpone, scarponi, bota',
  },
  'hiking-boots': {
    name: 'Hiking boots',
    icon: 'shoe-sneaker',
    weightG: 1110,
    terms:
      'hiking boot, walking boot, trekking boot, hiking shoe, approach shoe, trail shoe, trail runner, running shoe, wanderschuh, wanderschuhe, wanderstiefel, zustiegsschuhe, trekkingschuhe, chaussures de randonnee, chaussures d approche, scarpe da trekking, scarponi da trekking, botas de senderismo, botas de trekking',
  },
  'ski-boots': {
    name: 'Ski boots',
    icon: 'shoe-print',
    weightG: 3226,
    terms:
      'ski boot, touring boot, -skischuh, -skischuhe, -tourenschuhe, chaussures de ski, scarponi da sci, scarponi da scialpinismo, botas de esqui',
  },
  'rock-shoes': {
    name: 'Rock shoes',
    icon: 'shoe-ballet',
    weightG: 480,
    terms:
      'rock shoe, climbing shoe, kletterschuh, kletterschuhe, kletterfinken, chausson, scarpette, pies de gato',
  },
  gaiters: {
    name: 'Gaiters',
    icon: 'shoe-print',
    weightG: 220,
    terms: 'gaiter, -gamaschen, guetre, ghette, polaina',
  },
  'shell-jacket': {
    name: 'Hardshell jacket',
    icon: 'rainy-outline',
    weightG: 379,
    terms:
      'hardshell, shell, hardshell jacket, shell jacket, rain jacket, waterproof jacket, raincoat, rain coat, poncho, regenjacke, hardshelljacke, veste impermeable, veste de pluie, guscio, giacca impermeabile, chaqueta impermeable, chubasquero',
  },
  'insulated-jacket': {
    name: 'Insulated jacket',
    icon: 'snow-outline',
    weightG: 443,
    terms:
      'insulated jacket, down jacket, belay jacket, puffy jacket, puffy, puffer, parka, daunenjacke, isolationsjacke, doudoune, piumino, plumifero, chaqueta de plumas',
  },
  fleece: {
    name: 'Fleece',
    icon: 'layers-outline',
    weightG: 335,
    terms:
      'fleece, fleece jacket, fleece hoody, fleece hoodie, fleece vest, midlayer, mid layer, fleecejacke, -pullover, polaire, pile, forro polar',
  },
  'base-layer': {
    name: 'Base layer',
    icon: 'shirt-outline',
    weightG: 165,
    terms:
      'base layer, baselayer, -shirt, tee, long johns, legging, underwear, -unterwasche, -unterhose, sous vetement, maglia, maglietta, camiseta',
  },
  trousers: {
    name: 'Mountain trousers',
    icon: 'hanger',
    weightG: 629,
    terms:
      'trouser, pant, soft shell pant, soft shell trouser, berghose, tourenhose, softshellhose, wanderhose, hose, pantalon, pantaloni, pantalones',
  },
  'rain-trousers': {
    name: 'Rain trousers',
    icon: 'rainy-outline',
    weightG: 261,
    terms:
      'rain trouser, rain pant, shell pant, shell trouser, hardshell pant, hardshell trouser, waterproof trouser, waterproof pant, overtrouser, regenhose, hardshellhose, surpantalon, sovrapantaloni, pantalon impermeable',
  },
  gloves: {
    name: 'Gloves',
    icon: 'hand-back-right-outline',
    weightG: 234,
    terms:
      'glove, glove liner, mitten, mitt, -handschuh, -handschuhe, faustlinge, gant, moufle, guanti, guante, manopla',
  },
  'warm-hat': {
    name: 'Warm hat',
    icon: 'hat-fedora',
    weightG: 50,
    terms: 'hat, beanie, balaclava, -mutze, stirnband, bonnet, berretto, gorro',
  },
  'sun-hat': {
    name: 'Sun hat',
    icon: 'hat-fedora',
    weightG: 42,
    terms:
      'sun hat, sun cap, baseball cap, sonnenhut, schirmmutze, casquette, chapeau, cappello, cappellino, gorra, sombrero',
  },
  'neck-gaiter': {
    name: 'Neck gaiter',
    icon: 'account-circle-outline',
    weightG: 41,
    terms:
      'neck gaiter, neck warmer, buff, schlauchtuch, halstuch, tour de cou, scaldacollo, braga',
  },
  socks: {
    name: 'Socks',
    icon: 'footsteps-outline',
    weightG: 67,
    quantity: 2,
    terms: 'sock, boot sock, sock liner, -socken, chaussette, calze, calzini, calcetines',
  },
  'glacier-glasses': {
    name: 'Glacier glasses',
    icon: 'sunglasses',
    weightG: 34,
    terms:
      'glacier glasses, glacier sunglasses, gletscherbrille, lunettes de glacier, lunettes glacier, occhiali da ghiacciaio, gafas de glaciar',
  },
  sunglasses: {
    name: 'Sunglasses',
    icon: 'sunglasses',
    weightG: 28,
    terms:
      'sunglasses, sun glasses, sonnenbrille, lunettes de soleil, occhiali da sole, gafas de sol',
  },
  goggles: {
    name: 'Goggles',
    icon: 'safety-goggles',
    weightG: 197,
    terms: 'goggle, skibrille, sturmbrille, masque de ski, maschera da sci, gafas de ventisca',
  },
} as const satisfies Record<string, GearTypeDefinition>;
