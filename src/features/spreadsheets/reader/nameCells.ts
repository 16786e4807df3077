import { normalizeSearchText } from '@/lib/text';

import { getFilledCells } from './cells';
import type { ColumnRole } from './headerSynonyms';
import { getCell, listCells, type Layout } from './layout';
import { isEmptyCell } from './words';

/** Columns that only a safety register has. */
const REGISTER_ROLES: ColumnRole[] = ['serialNumber', 'manufacturedOn', 'inspectedOn'];

export interface RowName {
  name: string;
  /** `name` without the brand. */
  modelName: string;
  typeText: string;
  /** The text cells that are not part of `name`. */
  noteParts: string[];
}

/** Composes a row's name from its name, brand, model, description and type cells. */
export function readName(layout: Layout, cells: string[]): RowName {
  const getText = (role: ColumnRole): string => getCell(layout, cells, role);
  const { columnsByRole } = layout;
  const isRegister = REGISTER_ROLES.some((role) => columnsByRole.has(role));
  // In a packing list, "Stove" is a better name than its model. A register names the product.
  const nameRoles: ColumnRole[] = isRegister ? ['model', 'name'] : ['name', 'model'];
  const nameRole = [...nameRoles, 'description' as const, 'type' as const].find(
    (role) => getText(role) !== '' && (role === 'name' || !isEmptyCell(getText(role))),
  );
  const modelName = nameRole
    ? getText(nameRole).replace(/\s+/g, (gap) => (/[\n\u00a0]/.test(gap) ? ' ' : gap))
    : '';

  const brand = isEmptyCell(getText('brand')) ? '' : getText('brand');
  const isProductName =
    nameRole !== 'name' || isRegister || (columnsByRole.has('type') && !columnsByRole.has('model'));
  const needsBrand =
    isProductName &&
    brand !== '' &&
    !normalizeSearchText(modelName).includes(normalizeSearchText(brand));
  const noteParts = [
    isProductName ? '' : brand,
    ...(['name', 'model', 'description'] as const).filter((role) => role !== nameRole).map(getText),
    ...listCells(layout, cells, 'notes').map(({ cell }) => cell),
  ];
  return {
    name: needsBrand ? `${brand} ${modelName}`.trim() : modelName,
    modelName,
    typeText: getText('type') || (nameRole === 'model' ? getText('name') : ''),
    noteParts: getFilledCells(noteParts),
  };
}
