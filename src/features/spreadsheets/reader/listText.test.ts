import { parseFixture, parseText } from '@/testing/spreadsheets';

const summarizeItems = ({ items }) => items.map((item) => [item.name, item.weightG, item.quantity]);

test('reads the sample list', async () => {
  expect(summarizeItems(await parseFixture('pasted-list.txt'))).toEqual([
    ['60 m rope', 0, 1],
    ['ice screws', 0, 2],
    ['stove', 85, 1],
    ['Helmet', 240, 1],
    ['Crampons', 810, 1],
  ]);
});

test.each([
  ['• Helmet – 240 g', 'Helmet', 240, 1],
  ['3. Helmet: 8.5 oz', 'Helmet', 241, 1],
  ['☐ **Helmet**, 240g', 'Helmet', 240, 1],
  ['- [Helmet](https://example.com/a) (~240 g)', 'Helmet', 240, 1],
  ['Seil 60 m 3,2 kg', 'Seil 60 m', 3200, 1],
  ['Tent 2 lb 3 oz', 'Tent', 992, 1],
  ['2 ice screws 85 g', 'ice screws', 85, 2],
  ['Ice screw x2 (85 g each)', 'Ice screw', 85, 2],
  ['2x 60 m half rope', '60 m half rope', 0, 2],
  ['3 pairs of socks', 'socks', 0, 3],
  ['500 g pasta', 'pasta', 500, 1],
  ['Rope 60 m, 52 g/m', 'Rope 60 m', 3120, 1],
  ['Helmet 240 g - borrowed', 'Helmet - borrowed', 240, 1],
  ['Helmet, blue', 'Helmet, blue', 0, 1],
  ['Gas 230 g cartridge', 'Gas 230 g cartridge', 0, 1],
  ['2 person tent', '2 person tent', 0, 1],
  ['120 sling', '120 sling', 0, 1],
  ['Tarp 3 x 3', 'Tarp 3 x 3', 0, 1],
  ['Phone 5G', 'Phone 5G', 0, 1],
])('reads "%s"', (line, ...expected) => {
  expect(summarizeItems(parseText(line))).toEqual([expected]);
});

test('a total is not an item', () => {
  expect(parseText('Axe 450 g\nTotal: 450 g').skippedRows).toMatchObject([{ kind: 'total' }]);
});

test('reads bullets and a table in one text', () => {
  const text = '- Axe 450 g\n\n| Item | g |\n|---|--:|\n| Rope \\| dry | 3200 |\n\n- Helmet';

  expect(summarizeItems(parseText(text))).toEqual([
    ['Axe', 450, 1],
    ['Rope | dry', 3200, 1],
    ['Helmet', 0, 1],
  ]);
});

test('reads cells copied from a spreadsheet', () => {
  expect(summarizeItems(parseText('Axe\t450 g\t2'))).toEqual([['Axe', 450, 2]]);
});

test.each([
  '- ~~Rope~~',
  'R\u0336o\u0336p\u0336e\u0336',
  '| Item | g |\n|--|--|\n| ~~Rope~~ | 1 |',
])('strikethrough in %j is an unread mark', (text) => {
  expect(parseText(text).items).toMatchObject([{ name: 'Rope', unreadCells: ['Struck through'] }]);
});
