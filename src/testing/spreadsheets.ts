import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  parseGearTable,
  readFileTables,
  readTextTables,
  type GearSheetResult,
  type ImportAnswers,
  type TablesResult,
} from '@/features/spreadsheets/reader';

export const TODAY = '2027-01-11';

function parseSheet(
  content: TablesResult,
  answers?: ImportAnswers,
  sheetIndex = 0,
): GearSheetResult {
  if ('error' in content) return content;
  const table = content.tables[sheetIndex];
  if (!table) throw new Error(`sheetIndex ${String(sheetIndex)} is out of range`);
  return parseGearTable(table, { ...answers, today: TODAY });
}

export function parseText(text: string, answers?: ImportAnswers): GearSheetResult {
  return parseSheet(readTextTables(text), answers);
}

export function readFixture(name: string): Buffer {
  return readFileSync(join(__dirname, '../features/spreadsheets/reader/fixtures', name));
}

export async function parseFixture(
  name: string,
  answers?: ImportAnswers,
  sheetIndex?: number,
): Promise<GearSheetResult> {
  return parseSheet(await readFileTables(readFixture(name)), answers, sheetIndex);
}
