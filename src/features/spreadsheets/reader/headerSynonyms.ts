import { createPhraseSet } from './words';

/** Header texts by column role, in English, German, French, Italian and Spanish. Best first. */
export const HEADER_SYNONYMS = {
  name: createPhraseSet(`item name, name, gear name, item, items, gear item, gear, equipment,
    bezeichnung, artikelname, artikel, gegenstand, gegenstande, ausrustung, ausrustungsgegenstand,
    teil, was, nom, article, articles, objet, designation, libelle, materiel, equipement, element,
    nome, articolo, oggetto, attrezzatura, attrezzo, materiale, nombre, articulo, objeto, elemento,
    equipo, material, piece, thing, what, title, kit`),
  model: createPhraseSet(`product name, product, produkt, produktname, produit, prodotto, producto,
    model, modell, modele, modello, modelo, brand model, make model, item description,
    brand and model, make and model, marque et modele, marca e modello, marca y modelo, model name, modellbezeichnung, typ modell, type model`),
  brand: createPhraseSet(`brand, manufacturer, make, maker, marke, hersteller, marque, fabricant,
    marca, produttore, fabricante`),
  description: createPhraseSet(`desc, description, beschreibung, descrizione, descripcion, details,
    detail`),
  notes:
    createPhraseSet(`notes, note, comment, comments, remarks, remark, notiz, notizen, bemerkung,
    bemerkungen, anmerkung, anmerkungen, kommentar, commentaire, commentaires, remarque, remarques,
    commento, commenti, nota, notas, comentario, comentarios, observaciones`),
  category: createPhraseSet(`category, categories, cat, section, group, kategorie, gruppe, bereich,
    rubrik, categorie, groupe, famille, categoria, gruppo, grupo, seccion, system, class`),
  type: createPhraseSet(`type, gear type, equipment type, item type, product type, type of equipment,
    type of gear, ppe type, kind, typ, art, ausrustungstyp, ausrustungsart, produktart, produkttyp,
    psa typ, psa art, type d epi, type epi, type de materiel, type d equipement, nature, epi, tipo,
    tipologia, tipo dpi, tipo di dpi, tipologia dpi, dpi, tipo di attrezzatura, tipo de equipo,
    tipo de epi, tipo de material, ppe, psa`),
  serialNumber: createPhraseSet(`serial number, serial, serial no, serial nr, serial #, s n, sn,
    individual number, seriennummer, serien nr, seriennr, numero de serie, n de serie, no de serie,
    n serie, no serie, numero individuel, numero di serie, n di serie, seriale, numero seriale,
    matricola, serie, n d identification, numero d identification, batch number, chargennummer`),
  quantity:
    createPhraseSet(`qty, quantity, quant, qnty, qt, anzahl, anz, menge, stuck, stuckzahl, stk,
    quantite, qte, nb, nbre, quantita, qta, q ta, pezzi, cantidad, cant, unidades, uds, count,
    amount, pcs, pieces, how many, units, nombre, number`),
  length: createPhraseSet('length, lange, laenge, longueur, lunghezza, longitud, largo'),
  unit: createPhraseSet(`unit, units, weight unit, weight units, unit of weight, uom, einheit,
    gewichtseinheit, unite, unite de poids, unita, unita di misura, unidad, unidad de peso`),
  expiry: createPhraseSet(`expires, expires on, expiry, expiry date, expiration, expiration date,
    expire, exp, exp date, retire by, retire on, retirement, retirement date, replace by, use by,
    best before, valid until, end of life, ablaufdatum, ablauf, verfallsdatum, ablegereife,
    haltbar bis, gultig bis, mhd, date d expiration, date de peremption, peremption, date limite,
    fin de vie, expire le, scadenza, data di scadenza, data scadenza, caducidad, fecha de caducidad,
    vencimiento, fecha de vencimiento, retire date, retired on, date retired, discard date,
    ablegedatum, ausgemustert am, nutzungsende, date de reforme, mise au rebut, data di dismissione,
    fine vita, fecha de retirada, fecha de baja`),
  manufacturedOn: createPhraseSet(`date of manufacture, manufactured, manufactured on, manufacture,
    made, made on, date made, year made, mfg, mfd, dom, herstellungsdatum, baujahr, hergestellt,
    fabrication, fabrique le, fabbricazione, produzione, fabricacion, year, jahr, annee, anno, ano`),
  firstUsedOn: createPhraseSet(`first use, first used, in service, in service since, in use since,
    in service date, date in service, erstgebrauch, erstnutzung, erstbenutzung, erster einsatz,
    ersteinsatz, erste nutzung, erste benutzung, erste verwendung, inbetriebnahme, in gebrauch seit,
    mise en service, primo utilizzo, primo uso, primer uso`),
  purchasedOn:
    createPhraseSet(`purchase date, purchased, purchase, bought, acquired, kaufdatum, kauf,
    gekauft, gekauft am, achat, achete le, acquisto, acquistato, compra, comprado`),
  inspectedOn:
    createPhraseSet(`last inspection, last inspected, inspected, inspected on, inspection,
    last check, last checked, letzte prufung, gepruft am, prufung, prufdatum, dernier controle,
    controle, ultima ispezione, ultimo controllo, ispezione, ultima revision, ultima inspeccion,
    revision`),
  condition: createPhraseSet(`condition, status, state, result, verdict, history warning, zustand,
    ergebnis, prufergebnis, befund, etat, statut, resultat, condizione, condizioni, stato, esito,
    condicion, estado, estatus, situacion, resultado, decision, conforme, apte, idoneo, apto`),
  retired: createPhraseSet(`retired, is retired, ausgemustert, ausgesondert, reforme, rebute,
    dismesso, ritirato, retirado, baja`),
  usageFrequency: createPhraseSet('usage frequency'),
  lentTo: createPhraseSet('lent to'),
  lentUntil: createPhraseSet('lent until'),
  worn: createPhraseSet(`worn, is worn, wearing, wear, getragen, am korper, porte, indossato, puesto,
    llevado`),
  wornQuantity: createPhraseSet('worn qty, worn quantity'),
  consumable: createPhraseSet(`consumable, is consumable, consumables, expendable, verbrauch,
    verbrauchsgut, verbrauchsmaterial, consommable, consumabile, consumible`),
  team: createPhraseSet('team, shared, group gear'),
  estimated: createPhraseSet('estimated'),
  exportedType: createPhraseSet('firnline type'),
};

export type TitledRole = keyof typeof HEADER_SYNONYMS;
export type WeightRole = 'weight' | 'totalWeight' | 'weightPerMeter';
export type ColumnRole = TitledRole | WeightRole;

/** Words that name a role inside any longer title, such as "Qty packed". The first match counts. */
export const HEADER_KEYWORDS: [TitledRole | null, RegExp][] = [
  // A title about a person, a price, a place or a future inspection has none of the roles below.
  [
    null,
    /\b(by|inspector|prufer|controleur|verificateur|price|cost|prix|prezzo|precio|place|lieu|luogo|lugar|country|pays|paese|pais|link|url|interval|next|nachste|naechste|prochaine?|prossim[ao]|proxim[ao]|due)\b|preis|intervall/,
  ],
  ['quantity', /\b(qty|quantity|anzahl|quantite|quantita|cantidad|(#|no|number) of)\b/],
  [
    'notes',
    /\b(notes?|comments?|remarks?|observations?|commentaires?|notas|reason|grund|motif|motivo)\b|bemerkung|notiz/,
  ],
  ['serialNumber', /\b(serial|serie|serien|matricola)/],
  ['condition', /\b(status|condition|result|etat|statut|stato|esito|estado)|zustand|ergebnis/],
  [
    'expiry',
    /\b(expir|retire|end of life|ablauf|ablege|ausmuster|aussonder|peremption|date limite|rebut|reforme|fin de vie|scadenza|dismissione|fine vita|caducidad|retirada)/,
  ],
  [
    'manufacturedOn',
    /\b(manufactur(e|ed|ing)\b|mfg|production|herstell(?!er)|herst\b|produktions|fabrication|fab\b|fabbricazione|produzione|fabricacion)/,
  ],
  [
    'firstUsedOn',
    /\b((first|1 st) use|(into|in) (service|use) (date|since)|erst\w* ?(gebrauch|nutzung|einsatz|verwendung)|inbetrieb|mise en service|(premiere|1 ere|1 re) utilisation|primo (utilizzo|uso)|prima utilizzazione|messa in servizio|primer uso|primera utilizacion|puesta en (servicio|uso))/,
  ],
  ['purchasedOn', /\b(purchase|bought|kauf(?!ort)|anschaffung|achat|acquist|compra|adquisicion)/],
  [
    'inspectedOn',
    /\b(inspect|inspekt|kontroll|controle|verification|ispezione|controllo|verifica\b|revision|inspeccion)|prue?fung/,
  ],
];
