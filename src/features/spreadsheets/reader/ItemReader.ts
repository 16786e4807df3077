import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';
import { countCodePoints, truncateCodePoints } from '@/lib/text';
import { roundToGrams } from '@/lib/weightUnits';

import { getFilledCells } from './cells';
import { rankTitleRoles } from './header';
import type { ColumnRole } from './headerSynonyms';
import { fillMergedCells, getCell, type Layout } from './layout';
import { readName, type RowName } from './nameCells';
import { isAmountsOnlyTotal, isSectionHeading, isTotalLabel } from './rowKinds';
import type { SafetyReader } from './SafetyReader';
import { isWarningHeading, type Section } from './Section';
import {
  isCellProblem,
  type CellMark,
  type CellProblem,
  type InvalidRow,
  type SheetItem,
  type SheetRow,
  type SkippedRow,
  type TableRow,
} from './types';
import { readFlagCell, readQuantityCell, readUsageCell } from './valueCells';
import type { RowWeight } from './weightReader';
import { isBlankCell } from './words';

const ITEM_LIMITS = API_LIMITS.GearItemCreate;
/** A row with one of these describes a piece of gear, even if its name sounds like a total. */
const ITEM_ROLES: ColumnRole[] = [
  'exportedType',
  'serialNumber',
  'manufacturedOn',
  'expiry',
  'condition',
];
/** A spreadsheet saves a long number as "1.23457E+11", which many serial numbers would share. */
const EXPONENT_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export type ReadRow = SheetItem | InvalidRow | SkippedRow;

type ItemFields = Omit<SheetItem, 'key' | 'rowNumber'>;

/** Reads the rows of one block from top to bottom. */
export class ItemReader {
  constructor(
    private readonly layout: Layout,
    private readonly section: Section,
    private readonly safetyReader: SafetyReader,
    private readonly readWeight: (cells: string[]) => RowWeight | CellProblem,
  ) {}

  /** With `isItem`, a row that would be skipped is read as an item. */
  readRow(row: TableRow, key: string, isItem: boolean): ReadRow {
    const { rowNumber, marks } = row;
    const cells = fillMergedCells(this.layout, row);
    const rowName = readName(this.layout, cells);
    const weight = this.readWeight(cells);
    const skippedKind = this.findSkippedKind({ ...row, cells }, rowName.name, weight);
    if (skippedKind) {
      const name = getFilledCells(cells).join(' · ').replace(/^#+\s/, '');
      if (isItem) return this.buildRow({ key, rowNumber, name }, this.readSkippedRow(row, name));
      this.updateSection(skippedKind, cells);
      return { key, rowNumber, name, kind: skippedKind };
    }

    const category = this.getCell(cells, 'category');
    if (category !== '' && category !== this.section.heading) this.section.startCategory(category);
    const fields = this.readItem(cells, rowName, weight, marks);
    this.section.addItem(isCellProblem(fields) ? 0 : fields.weightG * fields.quantity);
    return this.buildRow({ key, rowNumber, name: rowName.name }, fields);
  }

  private buildRow(row: SheetRow, fields: ItemFields | CellProblem): SheetItem | InvalidRow {
    return isCellProblem(fields)
      ? { ...row, reason: fields.problem, missingAnswer: fields.missingAnswer }
      : { key: row.key, rowNumber: row.rowNumber, ...fields };
  }

  private getCell(cells: string[], role: ColumnRole): string {
    return getCell(this.layout, cells, role);
  }

  private findSkippedKind(
    { cells, kind }: TableRow,
    name: string,
    weight: RowWeight | CellProblem,
  ): SkippedRow['kind'] | undefined {
    if (kind !== undefined && kind !== 'listItem') return kind;
    const [firstCell = '', secondCell] = getFilledCells(cells);
    const isLoneCell = secondCell === undefined;
    if (isLoneCell && isWarningHeading(firstCell)) return 'heading';
    if (isAmountsOnlyTotal(cells)) return 'total';
    if (ITEM_ROLES.some((role) => !isBlankCell(this.getCell(cells, role)))) return undefined;

    const weightG = isCellProblem(weight) ? 0 : weight.weightG;
    const labels = name === '' ? cells : [name];
    if (labels.some((label) => isTotalLabel(label, weightG, this.section))) return 'total';
    if (name === '') {
      if (weightG > 0 || isCellProblem(weight)) return undefined;
      return /\p{L}/u.test(this.getHeading(cells)) ? 'heading' : 'unnamed';
    }
    const hasHeadings = !this.layout.columnsByRole.has('category');
    return isLoneCell && hasHeadings && isSectionHeading(name) ? 'heading' : undefined;
  }

  private getHeading(cells: string[]): string {
    const filledCells = getFilledCells(cells);
    if (filledCells.length === 1) return filledCells[0] ?? '';
    return this.getCell(cells, 'category') || (cells[0] ?? '');
  }

  private updateSection(kind: SkippedRow['kind'], cells: string[]): void {
    const nameTitle = this.getCell(cells, 'name');
    if (kind === 'total') this.section.weightG = 0;
    if (kind === 'title') this.section.addHeading(getFilledCells(cells).join(' '));
    if (kind === 'heading') this.startSection(this.getHeading(cells));
    // A header can have its section's name in place of "Name".
    if (kind === 'header' && nameTitle !== '' && !rankTitleRoles(nameTitle).has('name')) {
      this.startSection(nameTitle);
    }
  }

  private startSection(heading: string): void {
    this.section.startCategory(heading);
    this.section.addHeading(heading);
  }

  /** Reads a total with its weight, and any other skipped row as just `text`. */
  private readSkippedRow({ cells, kind, marks }: TableRow, text: string): ItemFields | CellProblem {
    const isInColumns = kind === undefined || kind === 'listItem';
    const rowName = readName(this.layout, isInColumns ? cells : []);
    const name = rowName.name || text;
    const fields = isInColumns
      ? this.readItem(cells, { ...rowName, name }, this.readWeight(cells), marks)
      : undefined;
    if (fields && !isCellProblem(fields)) return fields;
    const shortName = truncateCodePoints(name, ITEM_LIMITS.name.maxLength);
    return this.readItem(
      [],
      { ...rowName, name: shortName, noteParts: [] },
      this.readWeight([]),
      marks,
    );
  }

  private readItem(
    cells: string[],
    { name, modelName, typeText, noteParts }: RowName,
    weight: RowWeight | CellProblem,
    marks: CellMark[] = [],
  ): ItemFields | CellProblem {
    if (name === '') return { problem: 'The name is missing.' };
    const extraCells = this.readExtraCells(cells);
    if (isCellProblem(extraCells)) return extraCells;
    const quantityCell = this.getCell(cells, 'quantity');
    const amount = readAmount(weight, quantityCell);
    if (isCellProblem(amount)) return amount;
    const safetyFields = this.safetyReader.readRow(this.layout, cells, marks, this.section);
    if (isCellProblem(safetyFields)) return safetyFields;

    const exportedType = this.getCell(cells, 'exportedType');
    const serialCell = this.getCell(cells, 'serialNumber');
    if (EXPONENT_PATTERN.test(serialCell)) {
      return {
        problem: `Your spreadsheet shortened the serial number to ${serialCell}. Make that column show all digits, or ignore it under Columns.`,
      };
    }
    const overlongTexts: string[] = [];
    const shortenText = (text: string, maxLength: number): string => {
      const shortText = truncateCodePoints(text, maxLength).trim();
      if (shortText !== text) overlongTexts.push(text);
      return shortText;
    };
    const readText = (role: 'serialNumber' | 'lentTo'): string | null => {
      const cell = this.getCell(cells, role);
      const isBlank = exportedType === '' ? isBlankCell(cell) : cell === '';
      return isBlank ? null : shortenText(cell, ITEM_LIMITS[role].maxLength);
    };
    const texts = {
      name: shortenText(name, ITEM_LIMITS.name.maxLength),
      serialNumber: readText('serialNumber'),
      lentTo: readText('lentTo'),
    };
    const noteText = [...overlongTexts, ...noteParts, ...safetyFields.unreadCells].join(' · ');
    const notes = [noteText, ...extraCells].join(', ');
    if (countCodePoints(notes) > ITEM_LIMITS.notes.maxLength) {
      return {
        problem: `The notes are over ${formatNumber(ITEM_LIMITS.notes.maxLength)} characters.`,
      };
    }

    const readFlag = (role: ColumnRole): boolean | null =>
      this.layout.columnsByRole.has(role) ? readFlagCell(this.getCell(cells, role)) : null;
    const wornQuantity = Math.trunc(Number(this.getCell(cells, 'wornQuantity'))) || 0;
    return {
      modelName,
      typeText,
      exportedType,
      notes,
      hasQuantity: !isBlankCell(quantityCell),
      // As in LighterPack, the worn mark covers one of several.
      wornQuantity: Math.min(Math.max(wornQuantity, readFlag('worn') ? 1 : 0), amount.quantity),
      isConsumable: readFlag('consumable'),
      isTeam: readFlag('team') ?? false,
      isWeightEstimated: readFlag('estimated'),
      usageFrequency: readUsageCell(this.getCell(cells, 'usageFrequency')),
      categoryText: this.section.heading,
      ...texts,
      ...amount,
      ...safetyFields,
    };
  }

  /** Cells beyond the header continue a last text column. Elsewhere a comma has shifted the row. */
  private readExtraCells(cells: string[]): string[] | CellProblem {
    const { columns } = this.layout;
    const extraCells = getFilledCells(cells.slice(columns.length));
    const lastRole = columns.at(-1)?.role;
    const endsWithText = lastRole === 'notes' || lastRole === 'description';
    const isShifted = /^\d+$/.test(cells[columns.length - 1] ?? '');
    if (extraCells.length === 0 || (endsWithText && !isShifted)) return extraCells;
    return {
      problem: 'The row has more cells than the header. Put quotes around a value with a comma.',
    };
  }
}

function readAmount(
  weight: RowWeight | CellProblem,
  quantityCell: string,
): { weightG: number; quantity: number } | CellProblem {
  if (isCellProblem(weight)) return weight;
  const count = readQuantityCell(quantityCell);
  if (isCellProblem(count)) return count;
  if (count > ITEM_LIMITS.quantity.maximum)
    return { problem: `The quantity is over ${String(ITEM_LIMITS.quantity.maximum)}.` };

  const unitWeightG = weight.isTotal && count > 0 ? weight.weightG / count : weight.weightG;
  // 1.5 of something becomes one item of the same total weight.
  const isWhole = Number.isInteger(count);
  const weightG = roundToGrams(isWhole ? unitWeightG : unitWeightG * count);
  if (weightG > ITEM_LIMITS.weightG.maximum)
    return { problem: `The weight is over ${ITEM_LIMITS.weightG.maximum / 1000} kg.` };
  return { weightG, quantity: isWhole ? count : 1 };
}
