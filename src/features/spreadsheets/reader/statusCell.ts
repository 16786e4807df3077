import { normalizeSearchText } from '@/lib/text';

import type { Status } from './types';
import { createPhraseMap, createPhraseSet, normalizePhrase } from './words';

export const STRIKETHROUGH_MARK = 'Struck through';
export const RED_MARK = 'Marked red';

/** Phrases that condemn an item inside any longer text, such as "Retired 2024". */
const RETIRED_PHRASES = `retired, do not use, don t use, dont use, expired, unsafe, out of service,
  withdrawn, scrapped, destroyed, discarded, condemned, decommissioned, ausgemustert,
  ausgemusterte, ausgemustertes, ausgesondert, aussortiert, abgelaufen, entsorgt, ablegereif,
  nicht verwenden, nicht benutzen, nicht mehr verwenden, reforme, reformee, reformes, reformees,
  rebut, rebute, rebutee, perime, perimee, hors service, hors d usage, ne pas utiliser,
  ne plus utiliser, dismesso, dismessa, dismessi, dismesse, ritirato, ritirata, scartato, scartata,
  scaduto, scaduta, fuori uso, fuori servizio, non usare, non utilizzare, retirado, retirada,
  retirados, retiradas, caducado, caducada, desechado, desechada, de baja, fuera de servicio,
  fuera de uso, no usar, no utilizar`;
const RETIRED_PATTERN = createPhrasePattern(RETIRED_PHRASES);
/** Words that cast doubt on an item in free text, but are too weak to retire it. */
const DEFECT_PHRASES = `damaged, core shot, cracked, failed, quarantine, quarantined, recalled,
  beschadigt, defekt, gesperrt, quarantane, ruckruf, endommage, endommagee, quarantaine,
  non conforme, danneggiato, danneggiata, quarantena, danado, danada, cuarentena, no apto, no apta`;
const DEFECT_PATTERN = createPhrasePattern(DEFECT_PHRASES);
/** Words that make a retired phrase conditional or negate it, as in "not yet retired". */
const HEDGE_PATTERN =
  /\b(not|never|if|when|be|and|or|nicht|wenn|wird|und|non|pas|si|et|se|e|no|y|sera)\b/;
/** Matches a negation or a condition in the last two words. In "cut and retired", "and" is none. */
const NEGATION_PATTERN =
  /\b(not|never|if|when|be|nicht|nie|wenn|wird|non|pas|jamais|si|se|no|nunca|sera) (\w+ )?$/;

const STATUS_BY_PHRASE = createPhraseMap<Status>({
  new: `new, like new, as new, brand new, unused, neu, neuwertig, wie neu, neuf, neuve, comme neuf,
    nuovo, nuova, come nuovo, nuevo, nueva, como nuevo`,
  good: `good, very good, excellent, great, ok, okay, o k, fine, used, in use, in service, active,
    pass, passed, serviceable, gut, sehr gut, gebraucht, i o, io, in ordnung, in gebrauch, aktiv,
    im einsatz, bestanden, einsatzbereit, bon, bonne, bon etat, tres bon, tres bon etat, ras, r a s,
    en service, conforme, apte, buono, buona, ottimo, ottima, usato, usata, in uso, in servizio,
    idoneo, idonea, positivo, bueno, buena, bien, buen estado, usado, usada, en uso, en servicio, apto, apta`,
  worn: `worn, fair, old, abgenutzt, verschlissen, alt, use, usee, usurato, usurata, consumato,
    gastado, gastada, desgastado, desgastada`,
  inspect: `inspect, inspect before use, to inspect, needs inspection, quarantine, quarantined,
    prufen, zu prufen, gesperrt, quarantane, a controler, a verifier, quarantaine, en quarantaine,
    da controllare, da verificare, quarantena, in quarantena, revisar, a revisar, por revisar,
    cuarentena, en cuarentena`,
  retire: `${RETIRED_PHRASES}, retire, to retire, replace, broken, damaged, worn out, aussortieren,
    ausmustern, ersetzen, kaputt, defekt, beschadigt, a remplacer, a reformer, hs, da sostituire,
    rotto, rotta, retirar, baja, roto, rota`,
  failed: `fail, failed, not ok, nok, n i o, nio, nicht bestanden, nicht in ordnung, non conforme,
    inapte, negativo, non idoneo, non idonea, no apto, no apta`,
});

function createPhrasePattern(phrases: string): RegExp {
  return new RegExp(`\\b(?:${[...createPhraseSet(phrases)].join('|')})\\b`);
}

/** Returns the phrase in `text` that condemns an item, if it has one. */
export function findRetiredPhrase(text: string): string | undefined {
  const phrase = normalizePhrase(text);
  const match = RETIRED_PATTERN.exec(phrase);
  return match && !HEDGE_PATTERN.test(phrase.slice(0, match.index)) ? match[0] : undefined;
}

/** Reports whether free text says that an item is retired or has a defect. */
export function isWarningRemark(text: string): boolean {
  const phrase = normalizePhrase(text);
  const match = RETIRED_PATTERN.exec(phrase) ?? DEFECT_PATTERN.exec(phrase);
  return match !== null && !NEGATION_PATTERN.test(phrase.slice(0, match.index));
}

/** Returns undefined for wording that is not known. */
export function readStatusCell(cell: string): Status | undefined {
  if (/^[✓✔✅]\ufe0f?$/.test(cell)) return 'good';
  // Any other character can change the meaning, as in "ok?".
  const isOnlyWords = /^[a-z .!'-]+$/.test(normalizeSearchText(cell));
  const status = isOnlyWords
    ? STATUS_BY_PHRASE.get(normalizePhrase(cell.toLowerCase()))
    : undefined;
  return status ?? (findRetiredPhrase(cell) ? 'retire' : undefined);
}
