import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';
import { countCodePoints } from '@/lib/text';
import { roundToGrams } from '@/lib/weightUnits';

import { detectDateOrder, readDateCell } from './dateCell';
import { readWeightHeader } from './header';
import type { ColumnRole } from './headerSynonyms';
import type { Layout } from './layout';
import { isSectionHeading, isTotalLabel, type SectionState } from './rowKinds';
import {
  isCellProblem,
  type CellProblem,
  type DateOrder,
  type GearCsvItem,
  type GearCsvOptions,
  type TableRow,
} from './types';
import { readConditionCell, readFlagCell, readQuantityCell } from './valueCells';
import { createWeightReader, type RowWeight } from './weightReader';
import { isBlankCell } from './words';

const ITEM_LIMITS = API_LIMITS.GearItemCreate;

const NAME_ROLES: ColumnRole[] = ['name', 'product', 'description'];
const NOTE_ROLES: ColumnRole[] = ['brand', 'product', 'description', 'notes'];

export type RefusedRow = CellProblem & { rowNumber: number; name: string };

/** Reads the rows of one table from top to bottom, tracking the section that they are in. */
export class ItemReader {
  private readonly readWeight: (cells: string[]) => RowWeight | CellProblem;
  private readonly dateOrder: DateOrder | undefined;
  private readonly hasMixedCaseNames: boolean;
  private section: SectionState = { heading: '', weightG: 0 };

  constructor(
    private readonly layout: Layout,
    rows: TableRow[],
    delimiter: string,
    options: GearCsvOptions,
  ) {
    const getColumn = (role: ColumnRole): string[] =>
      rows.map(({ cells }) => this.getCell(cells, role));
    this.readWeight = createWeightReader(layout, rows, delimiter, options.weightUnit);
    this.dateOrder = detectDateOrder(getColumn('expiry')) ?? options.dateOrder;
    this.hasMixedCaseNames = getColumn('name').some((name) => name !== name.toUpperCase());
  }

  /** Returns undefined for a row that is not an item, such as a heading or a total. */
  readRow({ rowNumber, cells }: TableRow): GearCsvItem | RefusedRow | undefined {
    const nameRole = NAME_ROLES.find((role) => this.getCell(cells, role) !== '');
    const name = nameRole ? this.getCell(cells, nameRole).replace(/\s*\n\s*|\u00a0/g, ' ') : '';
    const weight = this.readWeight(cells);
    const category = this.getCell(cells, 'category');
    // Every row of a Firnline export is an item, whatever its name.
    const isExport = this.getCell(cells, 'gearType') !== '';
    if (!isExport && this.consumeStructuralRow(cells, name, weight)) return undefined;
    if (category !== '' && category !== this.section.heading) this.startSection(category);

    const item = this.readItem({ rowNumber, cells }, name, nameRole, weight);
    if (isCellProblem(item)) return { ...item, rowNumber, name };
    this.section.weightG += item.weightG * item.quantity;
    return item;
  }

  private getCell(cells: string[], role: ColumnRole): string {
    return cells[this.layout.columns[role] ?? -1] ?? '';
  }

  private startSection(heading: string): void {
    this.section = { heading, weightG: 0 };
  }

  /** Returns true for a heading, a repeated header, a total or an empty template row. */
  private consumeStructuralRow(
    cells: string[],
    name: string,
    weight: RowWeight | CellProblem,
  ): boolean {
    const { weightColumns, columns, titles } = this.layout;
    const weightG = isCellProblem(weight) ? 0 : weight.weightG;
    const labels = name === '' ? cells : [name];
    if (labels.some((label) => isTotalLabel(label, weightG, this.section))) {
      this.section.weightG = 0;
      return true;
    }

    const weightCells = weightColumns.map(({ index }) => cells[index] ?? '');
    const isRepeatedHeader =
      weightCells.length > 0
        ? weightCells.some(readWeightHeader)
        : name === titles[columns.name ?? -1];
    const isOnlyName = cells.filter((cell) => cell !== '').length === 1 && name !== '';
    const isHeading =
      isOnlyName &&
      columns.category === undefined &&
      isSectionHeading(name, this.hasMixedCaseNames);
    const isEmpty = name === '' && weightG === 0 && !isCellProblem(weight);
    if (!isRepeatedHeader && !isHeading && !isEmpty) return false;

    const heading = isEmpty ? (cells[columns.category ?? 0] ?? '') : name;
    if (!isBlankCell(heading)) this.startSection(heading);
    return true;
  }

  private readItem(
    { rowNumber, cells }: TableRow,
    name: string,
    nameRole: ColumnRole | undefined,
    weight: RowWeight | CellProblem,
  ): GearCsvItem | CellProblem {
    if (name === '') return { problem: 'The name is missing.' };
    const extraCells = this.readExtraCells(cells);
    if (isCellProblem(extraCells)) return extraCells;
    const amount = readAmount(weight, this.getCell(cells, 'quantity'));
    if (isCellProblem(amount)) return amount;
    const expiresOn = readDateCell(this.getCell(cells, 'expiry'), this.dateOrder);
    if (isCellProblem(expiresOn)) return expiresOn;

    const conditionCell = this.getCell(cells, 'condition');
    const condition = readConditionCell(conditionCell);
    const shortName = Array.from(name).slice(0, ITEM_LIMITS.name.maxLength).join('').trim();
    const noteParts = [
      shortName === name ? '' : name,
      ...NOTE_ROLES.filter((role) => role !== nameRole).map((role) => this.getCell(cells, role)),
      condition ? '' : conditionCell,
    ];
    const notes = [noteParts.filter((part) => part !== '').join(' · '), ...extraCells].join(', ');
    if (countCodePoints(notes) > ITEM_LIMITS.notes.maxLength) {
      return {
        problem: `The notes are over ${formatNumber(ITEM_LIMITS.notes.maxLength)} characters.`,
      };
    }

    const isSet = (role: ColumnRole): boolean => readFlagCell(this.getCell(cells, role));
    const wornQuantity = Math.trunc(Number(this.getCell(cells, 'wornQuantity'))) || 0;
    const gearType = this.getCell(cells, 'gearType');
    return {
      rowNumber,
      name: shortName,
      ...amount,
      // As in LighterPack, the worn mark covers one of several.
      wornQuantity: Math.min(Math.max(wornQuantity, isSet('worn') ? 1 : 0), amount.quantity),
      isConsumable: isSet('consumable'),
      isTeam: isSet('team'),
      isWeightEstimated: isSet('estimated'),
      notes,
      condition: condition ?? 'good',
      expiresOn,
      categoryText: this.section.heading,
      ...(gearType !== '' && { gearType: isBlankCell(gearType) ? null : gearType }),
    };
  }

  /** Cells beyond the header continue a last text column. Elsewhere a comma has shifted the row. */
  private readExtraCells(cells: string[]): string[] | CellProblem {
    const { titles, columns } = this.layout;
    const extraCells = cells.slice(titles.length).filter((cell) => cell !== '');
    const lastIndex = titles.length - 1;
    const endsWithText = lastIndex === columns.notes || lastIndex === columns.description;
    const isShifted = /^\d+$/.test(cells[lastIndex] ?? '');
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
