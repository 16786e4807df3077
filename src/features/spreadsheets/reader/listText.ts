import { hasContent, normalizeRow } from './cells';
import { MAX_TABLE_ROW_COUNT } from './errors';
import { rankTitleRoles } from './header';
import { splitListLine } from './listLine';
import { STRIKETHROUGH_MARK } from './statusCell';
import type { CellMark, Table, TableRow } from './types';

/** A bullet or a line number, a checkbox, or both. */
const LIST_MARKER_PATTERN =
  /^(?:[-*+–]\s+|[-*](?=\p{L})|[•◦‣▪▫·●○■]\s*|\d{1,3}[.)]\s+)?(?:\[[ x✓]?\]\s*|[☐☑☒□✓✔✅⬜]\ufe0f?\s*)?/iu;
const MARKDOWN_HEADING_PATTERN = /^#{1,6}\s/;
/** Markdown's tildes, and the combining stroke of text copied from a chat. */
const STRIKETHROUGH_PATTERN = /~~|\u0336/g;
const TABLE_RULER_PATTERN = /^[ \t]*(?:\|[ \t]*)?:?-+:?[ \t]*\|[-:| \t]*$/m;

export function hasListMarker(line: string): boolean {
  return line.replace(LIST_MARKER_PATTERN, '') !== line;
}

export function isMarkdownTable(text: string): boolean {
  return TABLE_RULER_PATTERN.test(text);
}

/** Reads plain lines, bullets, checkboxes, and Markdown headings and tables, in any mix. */
export function readListTable(text: string): Table {
  const hasTable = isMarkdownTable(text);
  const isTableLine = (line: string): boolean => hasTable && line.includes('|');
  const lines = text
    .split('\n')
    .map((line, index) => ({
      line: removeMarkup(line),
      rowNumber: index + 1,
      marks: readMarks(line),
    }))
    .filter(({ line }) => hasContent([line.replace(LIST_MARKER_PATTERN, '')]))
    .slice(0, MAX_TABLE_ROW_COUNT);

  const rows = lines.map(({ line, rowNumber, marks }, index): TableRow => {
    if (isTableLine(line)) return { rowNumber, cells: splitTableLine(line), marks };
    const cells = splitListLine(line.replace(LIST_MARKER_PATTERN, ''));
    const nextLine = lines[index + 1]?.line ?? '';
    const introducesGroup = hasListMarker(nextLine) || isTableLine(nextLine);
    const isColumnTitle = index === 0 && rankTitleRoles(line).has('name');
    const isOnlyText = !hasListMarker(line) && cells[0] === line;
    const isHeading =
      MARKDOWN_HEADING_PATTERN.test(line) || (isOnlyText && (introducesGroup || isColumnTitle));
    return isHeading
      ? { rowNumber, cells: [line], kind: 'heading' }
      : { rowNumber, cells, kind: 'listItem', marks };
  });
  return { rows, sheetName: '', pointMeaning: 'unknown' };
}

function readMarks(line: string): CellMark[] {
  return line.search(STRIKETHROUGH_PATTERN) >= 0 ? [{ index: 0, text: STRIKETHROUGH_MARK }] : [];
}

/** Removes bold marks, strikethrough, the targets of links, and quotes around the whole line. */
function removeMarkup(line: string): string {
  return line
    .replace(STRIKETHROUGH_PATTERN, '')
    .replace(/\*\*|__|^\s*```\w*/g, '')
    .replace(/\[([^[\]]+)\]\(https?:[^()\s]*\)/g, '$1')
    .trim()
    .replace(/^"([^"]*)"$/, '$1');
}

function splitTableLine(line: string): string[] {
  const cells = line.replace(/^\||\|$/g, '').split(/(?<!\\)\|/);
  return normalizeRow(cells.map((cell) => cell.replaceAll('\\|', '|')));
}
