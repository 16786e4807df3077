import { createPhraseSet } from './words';

/** Header texts by column role, in English, German, French, Italian and Spanish. Best first. */
export const HEADER_SYNONYMS = {
  name: createPhraseSet(`item name, name, gear name, item, items, gear item, gear, equipment,
    bezeichnung, artikelname, artikel, gegenstand, gegenstande, ausrustung, ausrustungsgegenstand,
    teil, was, nom, article, articles, objet, designation, libelle, materiel, equipement, element,
    nome, articolo, oggetto, attrezzatura, attrezzo, materiale, nombre, articulo, objeto, elemento,
    equipo, material, piece, thing, what, title, kit`),
  product:
    createPhraseSet(`product name, product, produkt, produktname, produit, prodotto, producto,
    model, modell, modele, modello, modelo, brand model, make model, item description`),
  brand: createPhraseSet(`brand, manufacturer, make, maker, marke, hersteller, marque, fabricant,
    marca, produttore, fabricante`),
  description: createPhraseSet(`desc, description, beschreibung, descrizione, descripcion, details,
    detail`),
  notes:
    createPhraseSet(`notes, note, comment, comments, remarks, remark, notiz, notizen, bemerkung,
    bemerkungen, anmerkung, anmerkungen, kommentar, commentaire, commentaires, remarque, remarques,
    commento, commenti, nota, notas, comentario, comentarios, observaciones`),
  category: createPhraseSet(`category, categories, cat, section, group, kategorie, gruppe, bereich,
    rubrik, categorie, groupe, famille, categoria, gruppo, grupo, seccion, system, class, type, typ,
    art, tipo`),
  quantity:
    createPhraseSet(`qty, quantity, quant, qnty, qt, anzahl, anz, menge, stuck, stuckzahl, stk,
    quantite, qte, nb, nbre, quantita, qta, q ta, pezzi, cantidad, cant, unidades, uds, count,
    amount, pcs, pieces, how many, units, nombre, number, num, numero, no, nr, n, #`),
  unit: createPhraseSet(`unit, units, weight unit, weight units, unit of weight, uom, einheit,
    gewichtseinheit, unite, unite de poids, unita, unita di misura, unidad, unidad de peso`),
  expiry: createPhraseSet(`expires, expires on, expiry, expiry date, expiration, expiration date,
    expire, exp, exp date, retire by, retire on, retirement, retirement date, replace by, use by,
    best before, valid until, end of life, ablaufdatum, ablauf, verfallsdatum, ablegereife,
    haltbar bis, gultig bis, mhd, date d expiration, date de peremption, peremption, date limite,
    fin de vie, expire le, scadenza, data di scadenza, data scadenza, caducidad, fecha de caducidad,
    vencimiento, fecha de vencimiento`),
  condition: createPhraseSet(
    'condition, zustand, etat, condizione, condizioni, stato, condicion, estado',
  ),
  worn: createPhraseSet(`worn, is worn, wearing, wear, getragen, am korper, porte, indossato, puesto,
    llevado`),
  wornQuantity: createPhraseSet('worn qty, worn quantity'),
  consumable: createPhraseSet(`consumable, is consumable, consumables, expendable, verbrauch,
    verbrauchsgut, verbrauchsmaterial, consommable, consumabile, consumible`),
  team: createPhraseSet('team, shared, group gear'),
  estimated: createPhraseSet('estimated'),
  gearType: createPhraseSet('firnline type'),
};

export type ColumnRole = keyof typeof HEADER_SYNONYMS;
