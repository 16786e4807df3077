import type { Unzipped } from 'fflate';

import { truncateCodePoints } from '@/lib/text';

import { RED_MARK, STRIKETHROUGH_MARK } from './statusCell';
import type { CellMark, TableRow } from './types';
import { listDescendants, listElements, visitElements, type XmlElement } from './xml';

const WORKBOOK_PATH = 'xl/workbook.xml';
const MAX_COMMENT_LENGTH = 200;
/** The indexes of red in Excel's legacy palette. */
const RED_PALETTE_INDEXES = ['2', '10'];
/** How far red exceeds green and blue in the palest red of Excel and Google Sheets, F4CCCC. */
const MIN_RED_EXCESS = 40;

interface CellPosition {
  rowNumber: number;
  index: number;
}

interface Relationship {
  id: string;
  type: string;
  path: string;
}

/** Reads what the workbook parser leaves out: merged ranges, strikethrough, red and comments. */
export class WorkbookAnnotations {
  private readonly sheetPathsByName = new Map<string | undefined, string | undefined>();
  private readonly marksByStyleIndex: string[][];
  private readonly marksByStringIndex: string[][] = [];

  constructor(private readonly parts: Unzipped) {
    const relationships = this.listRelationships(WORKBOOK_PATH);
    const findPart = (type: string): Uint8Array | undefined =>
      parts[relationships.find((relationship) => relationship.type === type)?.path ?? ''];
    for (const { attributes } of listElements(parts[WORKBOOK_PATH], 'sheet')) {
      const path = relationships.find(({ id }) => id === attributes.id)?.path;
      this.sheetPathsByName.set(attributes.name, path);
    }
    this.marksByStyleIndex = readStyleMarks(findPart('styles'));
    visitElements(findPart('sharedStrings'), ['si'], (text) => {
      this.marksByStringIndex.push(readFormatMarks(text));
    });
  }

  /** Sets `marks` and `mergedCells` in the `rows` of the sheet `sheetName`. */
  annotateRows(sheetName: string, rows: TableRow[]): void {
    const sheetPath = this.sheetPathsByName.get(sheetName) ?? '';
    const rowsByNumber = new Map(rows.map((row) => [row.rowNumber, row]));
    const addMark = (rowNumber: number, mark: CellMark): void => {
      const row = rowsByNumber.get(rowNumber);
      if (row) (row.marks ??= []).push(mark);
    };

    for (const { type, path } of this.listRelationships(sheetPath)) {
      if (type !== 'comments') continue;
      for (const comment of listElements(this.parts[path], 'comment')) {
        const { rowNumber, index } = parseReference(comment.attributes.ref);
        addMark(rowNumber, { index, text: formatComment(comment) });
      }
    }

    let rowNumber = 0;
    visitElements(this.parts[sheetPath], ['row', 'mergeCell'], ({ name, attributes, children }) => {
      if (name === 'mergeCell') {
        copyMergedCell(attributes.ref ?? '', rowsByNumber, rows.at(-1)?.rowNumber ?? 0);
        return;
      }
      // A row or a cell without a reference follows the previous one.
      rowNumber = Number(attributes.r ?? rowNumber + 1);
      let index = -1;
      for (const cell of children) {
        index = cell.attributes.r ? parseReference(cell.attributes.r).index : index + 1;
        const isFilled = Boolean(rowsByNumber.get(rowNumber)?.cells[index]);
        for (const text of this.readCellMarks(cell)) {
          if (isFilled || text === RED_MARK) addMark(rowNumber, { index, text });
        }
      }
    });
  }

  private readCellMarks(cell: XmlElement): string[] {
    const { s: styleIndex = 0, t: type } = cell.attributes;
    const textMarks =
      type === 's'
        ? this.marksByStringIndex[Number(listDescendants(cell, 'v')[0]?.text)]
        : type === 'inlineStr'
          ? readFormatMarks(cell)
          : undefined;
    return [...(this.marksByStyleIndex[Number(styleIndex)] ?? []), ...(textMarks ?? [])];
  }

  private listRelationships(partPath: string): Relationship[] {
    const directory = partPath.slice(0, partPath.lastIndexOf('/') + 1);
    const part = this.parts[`${directory}_rels/${partPath.slice(directory.length)}.rels`];
    return listElements(part, 'Relationship').map(({ attributes }) => {
      const { Id: id = '', Type: typeUrl = '', Target: target = '' } = attributes;
      const path = target.startsWith('/') ? target.slice(1) : directory + target;
      const type = typeUrl.slice(typeUrl.lastIndexOf('/') + 1);
      return { id, type, path: path.replace(/[^/]+\/\.\.\//, '') };
    });
  }
}

/** Parses a cell reference such as "AB12". */
function parseReference(reference = ''): CellPosition {
  const letters = reference.match(/[A-Z]/g) ?? [];
  const columnNumber = letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowNumber: Number(reference.slice(letters.length)), index: columnNumber - 1 };
}

/** Gives the value and the marks of the first cell of `range` to the rows below it. */
function copyMergedCell(
  range: string,
  rowsByNumber: Map<number, TableRow>,
  lastRowNumber: number,
): void {
  const [startReference, endReference] = range.split(':');
  const { rowNumber: startRowNumber, index } = parseReference(startReference);
  const endRowNumber = Math.min(parseReference(endReference).rowNumber, lastRowNumber);
  const startRow = rowsByNumber.get(startRowNumber);
  if (!startRow) return;
  const marks = startRow.marks?.filter((mark) => mark.index === index) ?? [];
  for (let rowNumber = startRowNumber + 1; rowNumber <= endRowNumber; rowNumber += 1) {
    const row = rowsByNumber.get(rowNumber);
    if (!row) continue;
    // Only overlapping ranges, which no spreadsheet writes, cover a cell twice.
    if (row.mergedCells?.[index] !== undefined) throw new Error(`range ${range} overlaps another`);
    (row.mergedCells ??= [])[index] = startRow.cells[index] ?? '';
    (row.marks ??= []).push(...marks);
  }
}

/** Returns the marks of each cell format, by its index. */
function readStyleMarks(styles: Uint8Array | undefined): string[][] {
  const listEntries = (name: string): XmlElement[] => listElements(styles, name)[0]?.children ?? [];
  const fontMarks = listEntries('fonts').map(readFormatMarks);
  const fillMarks = listEntries('fills').map(readFormatMarks);
  return listEntries('cellXfs').map(({ attributes: { fontId, fillId } }) => [
    ...(fontMarks[Number(fontId)] ?? []),
    ...(fillMarks[Number(fillId)] ?? []),
  ]);
}

/** Reads a font, a fill, or a text with formatted runs. */
function readFormatMarks(format: XmlElement): string[] {
  const isStruck = listDescendants(format, 'strike').some(
    ({ attributes: { val } }) => val !== '0' && val !== 'false',
  );
  const colors = [...listDescendants(format, 'color'), ...listDescendants(format, 'fgColor')];
  return [...(isStruck ? [STRIKETHROUGH_MARK] : []), ...(colors.some(isRed) ? [RED_MARK] : [])];
}

function isRed({ attributes: { rgb = '', indexed = '' } }: XmlElement): boolean {
  const channels = rgb.slice(-6).match(/../g) ?? [];
  const [red = 0, green = 0, blue = 0] = channels.map((channel) => parseInt(channel, 16));
  const excess = red - Math.max(green, blue);
  // In orange and magenta, green and blue are far apart.
  const isRedHue = excess >= MIN_RED_EXCESS && Math.abs(green - blue) <= excess / 3;
  return isRedHue || RED_PALETTE_INDEXES.includes(indexed);
}

function formatComment(comment: XmlElement): string {
  const text = listDescendants(comment, 't')
    .map((run) => run.text)
    .join('')
    // Excel puts a notice for its older versions before a threaded comment.
    .replace(/^\[[^\]]+\]\s[^]*?linkid=870924\s+[^:]*:/, '')
    .replace(/\s+/g, ' ')
    .trim();
  return `Comment: ${truncateCodePoints(text, MAX_COMMENT_LENGTH)}`;
}
