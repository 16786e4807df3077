import type { Schemas } from '@/api/types';

import { createPhraseMap, createPhraseSet, splitWords } from './words';

/** Words that lists use for their categories and section headings. */
const CATEGORY_BY_WORD = createPhraseMap<Schemas['GearCategory']>({
  protection: `protection, climbing, hardware, rack, safety, technical, glacier, avalanche, rock, ice,
    klettern, kletterausrustung, sicherung, sicherheit, gletscher, escalade, securite, technique,
    arrampicata, sicurezza, escalada, seguridad`,
  rope: 'ropes, rope, slings, seile, cordes, corde, cuerdas',
  clothing: `clothing, clothes, apparel, layers, footwear, worn, kleidung, bekleidung, vetements,
    habits, abbigliamento, vestiti, ropa, calzado`,
  camping: `camping, camp, shelter, sleep, sleeping, kitchen, cooking, cook, cookware, schlafen,
    kuche, kochen, unterkunft, biwak, couchage, cuisine, bivouac, abri, campeggio, cucina, dormire,
    acampada, cocina, dormir`,
  navigation: `navigation, electronics, tech, elektronik, orientierung, electronique, orientation,
    elettronica, navigazione, electronica, navegacion`,
  other: `other, misc, miscellaneous, hygiene, toiletries, packing, essentials, consumables, personal,
    hydration, tools, accessories, sonstiges, diverses, verpflegung, divers, autres, varie, altro,
    igiene, varios, otros, higiene`,
});

const HEADING_FILLER_WORDS = createPhraseSet('system, gear, equipment, items, and, und, et, e, y');
/** Category words that are just as often the name of an item. */
const ITEM_WORDS = createPhraseSet('rope, ropes, slings, corde, rack, tools, toiletries');

/** Proposes a category from the file's own wording. */
export function readCategory(text: string): Schemas['GearCategory'] | undefined {
  return splitWords(text)
    .map((word) => CATEGORY_BY_WORD.get(word))
    .find((category) => category !== undefined);
}

/** True for "Clothing" and "Sleep system", but not for "Sleeping bag" or "Rope". */
export function isCategoryHeading(words: string[]): boolean {
  const mainWords = words.filter((word) => !HEADING_FILLER_WORDS.has(word));
  return (
    mainWords.length > 0 &&
    mainWords.every((word) => CATEGORY_BY_WORD.has(word) && !ITEM_WORDS.has(word))
  );
}
