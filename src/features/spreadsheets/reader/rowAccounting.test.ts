import fc from 'fast-check';

import { parseText } from '@/testing/spreadsheets';

const ANSWERS = { weightUnit: 'g', dateOrder: 'dmy' };
const CELLS = [
  ...['', '', '', 'Rope', 'NALGENE', 'Clothing', 'Total', 'Base weight', 'Retired', 'Team:', '🧗'],
  ...['Name', 'Type', 'Weight (g)', 'Qty', 'Status', 'Year', 'g', '? g', 'no weight', '52 g/m'],
  ...['0', '2', '450', '99999', 'heavy', 'ok', '2012', '03/04/2031', '- Helmet', '## Mine'],
];
const HEADERS = ['', 'Name,Weight (g),Qty', 'Type,Brand,Model,Year,Status', 'Item,g,,Item,g'];

/** Gives a text and the numbers of its lines that have content. */
const textArbitrary = fc
  .record({
    header: fc.constantFrom(...HEADERS),
    rows: fc.array(fc.array(fc.constantFrom(...CELLS), { maxLength: 6 }), { maxLength: 12 }),
    format: fc.constantFrom(',', ';', '\t', 'markdown'),
  })
  .map(({ header, rows, format }) => {
    const cellRows = [header.split(','), ['---', '---'], ['Axe', '450'], ...rows];
    const lines = cellRows.map((cells) =>
      format === 'markdown' ? `| ${cells.join(' | ')} |` : cells.join(format),
    );
    const rowNumbers = cellRows.flatMap((cells, index) =>
      cells.some((cell) => cell !== '' && cell !== '---') ? index + 1 : [],
    );
    return { text: lines.join('\n'), rowNumbers };
  });

const listRows = ({ items, invalidRows, skippedRows }) => [
  ...items,
  ...invalidRows,
  ...skippedRows,
];

test('every row with content is an item, a refusal or a skipped row', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text, rowNumbers }) => {
      const shownRows = listRows(parseText(text, ANSWERS));

      expect(new Set(shownRows.map(({ rowNumber }) => rowNumber))).toEqual(new Set(rowNumbers));
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test('no row is shown twice', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text }) => {
      const keys = listRows(parseText(text, ANSWERS)).map(({ key }) => key);

      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('every skipped row can be turned into an item', () => {
  fc.assert(
    fc.property(textArbitrary, ({ text }) => {
      for (const { key } of parseText(text, ANSWERS).skippedRows) {
        const { items } = parseText(text, { ...ANSWERS, itemRowKeys: new Set([key]) });

        expect(items.map((item) => item.key)).toContain(key);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
