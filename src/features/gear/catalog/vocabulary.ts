import { BRAND_ALIASES, MODELS_BY_BRAND } from './knownModels';
import { splitWords } from './nameWords';

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(splitWords(text));
}

/** Nouns that turn a name into an accessory of its type: a rope bag is not a rope. */
export const ACCESSORY_TERMS =
  `bag, sack, case, cover, pouch, holder, clip, strap, leash, protector,
  protection, guard, cap, tip, basket, stake, peg, footprint, stand, filter, purification, tablet,
  charger, cable, battery, batteries, wax, brush, mount, lace, shoe, camp boot, chalk, tent pole, pack liner,
  rope tarp, jump rope, skipping rope, action cam, gopro, -sack, -tasche, -beutel, -hulle, -schutz,
  -halter, sac, housse, etui, sacca, sacco, custodia, porta, bolsa, funda`.split(/,\s+/);

/** Garments with no type of their own. A name with one is clothing or nothing: "Ski jacket". */
export const GARMENT_WORDS =
  createWordSet(`jacket coat anorak hoody hoodie sweater vest gilet shorts
  tights bibs suit bra boxers briefs booties sandals slippers veste jacke weste giacca chaqueta`);

/** Words that put a safety type in doubt: a bike helmet or a guy rope must cover no essential. */
export const OTHER_PURPOSE_WORDS =
  createWordSet(`bike bicycle cycling mtb velo fahrrad fahrradhelm velohelm motorbike skate kayak dog
  guy washing clothes tow bear hammock keychain keyring toy toilet potty garden beach
  sand camera dash wallet shoulder almond cashew peanut hazelnut salted roasted dried raisin`);

/** Terms that qualify nouns in any position, as in "casque ski". Any other term outranks them. */
export const WEAK_TERMS = createWordSet(
  'ski sci esqui water wasser eau acqua agua gas gaz fuel food shell fleece pack',
);

/** English nouns that can qualify the word after them, as in "rope marker" or "nut butter". */
export const MODIFIER_WORDS = createWordSet(`rope sling runner lanyard cord harness helmet carabiner
  quickdraw cam friend nut stopper pulley axe tool screw crampon beacon shovel probe boot shoe sock
  glove hat tee gaiter goggle pile hose tent tarp bag pad mat mattress quilt stove pot cup mug spoon
  map compass watch phone headlamp torch backpack pole skin snowshoe bottle bladder flask knife
  lighter towel chocolate lunch dinner breakfast`);

/** Words that describe the noun before them: units, sizes, colors, owners' remarks and brands. */
export const DESCRIPTIVE_WORDS =
  createWordSet(`l lt ml liter litre litro litri g kg oz cm mm m x xs s
  xl size small medium large long short thin thick set kit pair rack old new spare backup worn packed
  winter summer dry pro ul men women kid black blue green grey gray orange pink purple red white
  yellow dyneema nylon steel alu carbon wool merino down simond millet lacd kong cassin ortovox
  ${[...Object.keys(MODELS_BY_BRAND), ...Object.keys(BRAND_ALIASES)].join(' ')}`);

/** Words after which a name only describes its noun, as in "Helmet with headlamp clips". */
export const QUALIFIER_WORDS = createWordSet(
  ', with w for in and or incl mit fur und avec pour et de d a da di con per para y e',
);
