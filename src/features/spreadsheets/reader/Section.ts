import { findRetiredPhrase, readStatusCell } from './statusCell';
import { createPhraseSet, splitWords } from './words';

/** A longer heading is a remark, such as "Ropes get retired after ten years". */
const MAX_HEADING_WORD_COUNT = 4;
const FILLER_WORDS =
  createPhraseSet(`#, gear, equipment, items, kit, ppe, ropes, harnesses, helmets,
  slings, ausrustung, material, psa, seile, materiel, epi, cordes, attrezzatura, materiale, dpi,
  equipo, equipos, cuerdas`);

type HeadingStatus = 'retire' | 'inspect';

interface Warning {
  status: HeadingStatus;
  /** The level of a Markdown heading, and 0 for any other. */
  depth: number;
  /** True when another heading follows it at once. Undefined until the next row. */
  hasSubheadings?: boolean;
}

function readWordsStatus(words: string[]): ReturnType<typeof readStatusCell> {
  const mainWords = words.filter((word) => !FILLER_WORDS.has(word) && !/^\d/.test(word));
  return mainWords.length > 0 ? readStatusCell(mainWords.join(' ')) : undefined;
}

/** Reads what a heading, a category or a sheet's name says about the items under it. */
function readHeadingStatus(heading: string): HeadingStatus | undefined {
  const words = splitWords(heading).filter((word) => word !== '#');
  const status = words.length > MAX_HEADING_WORD_COUNT ? undefined : readWordsStatus(words);
  if (status === 'retire' || status === 'failed') return 'retire';
  return status === 'inspect' ? status : undefined;
}

/** True for "Retired gear" and "Quarantine", but not for the item "Retired rope". */
export function isWarningHeading(text: string): boolean {
  const words = splitWords(text).filter((word) => !FILLER_WORDS.has(word) && !/^\d/.test(word));
  const retiredPhrase = findRetiredPhrase(text);
  const hasOtherWords = retiredPhrase !== undefined && retiredPhrase !== words.join(' ');
  return !hasOtherWords && readHeadingStatus(text) !== undefined;
}

/** What the rows above a row say about it. */
export class Section {
  /** The last heading or category. */
  heading = '';
  /** The weight of the items since the last heading or total. */
  weightG = 0;
  private warning?: Warning;
  private categoryStatus?: HeadingStatus;
  private readonly sheetStatus?: HeadingStatus;

  constructor(sheetName: string) {
    this.sheetStatus = readHeadingStatus(sheetName);
  }

  /** The statuses that a sheet or a heading such as "Retired" gives to its items. */
  get statuses(): (HeadingStatus | undefined)[] {
    return [this.sheetStatus, this.categoryStatus, this.warning?.status];
  }

  startCategory(heading: string): void {
    this.heading = heading.replace(/^#+\s*/, '');
    this.categoryStatus = readHeadingStatus(heading);
    this.weightG = 0;
  }

  /** Starts or ends a warning. A warning lasts through the subheadings of its heading. */
  addHeading(heading: string): void {
    const depth = /^#*/.exec(heading)?.[0].length ?? 0;
    const status = readHeadingStatus(heading);
    if (status) {
      this.warning = { status, depth };
    } else if (this.warning) {
      this.warning.hasSubheadings ??= true;
      const isInside =
        this.warning.depth > 0
          ? depth === 0 || depth > this.warning.depth
          : this.warning.hasSubheadings && readWordsStatus(splitWords(heading)) === undefined;
      if (!isInside) this.warning = undefined;
    }
  }

  addItem(weightG: number): void {
    this.weightG += weightG;
    if (this.warning) this.warning.hasSubheadings ??= false;
  }
}
