import { parseText } from '@/testing/spreadsheets';

const summarizeItems = ({ items }) =>
  items.map((item) => `${item.name} ${item.weightG} x${item.quantity}`);

describe('layouts', () => {
  test.each([
    ['French', 'Quantité;Nom;Poids (g)\n1;Rope;3200\n4;Sling;37'],
    ['French with "nombre" as the count', 'Objet;Nombre;Poids en grammes\nRope;1;3200\nSling;4;37'],
    ['Spanish with "nombre" as the name', 'Nombre,Peso (kg),Cantidad\nRope,3.2,1\nSling,0.037,4'],
    ['Italian', 'ARTICOLO;PESO [g];Q.tà\nRope;3200;1\nSling;37;4'],
    [
      'German compounds',
      'Gegenstand;Gesamtgewicht g;Einzelgewicht g;Stück\nRope;3200;3200;1\nSling;148;37;4',
    ],
    ['a longer quantity title', 'Item,g,Qty packed\nRope,3200,1\nSling,37,4'],
    ['ruler lines', 'Item,g,Qty\n----,--,---\nRope,3200,1\nSling,37,4\n```'],
    ['full-width digits', 'Item,g,Qty\nRope,３２００,１\nSling,３７,４'],
    ['camel case', 'itemName,weightG,qty\nRope,3200,1\nSling,37,4'],
    ['a title without delimiters', 'My list, 2027\n\nName;Weight (g);Qty\nRope;3200;1\nSling;37;4'],
    ['a summary above the header', 'Base weight,3.3,kg\n\nItem,Grams,Qty\nRope,3200,1\nSling,37,4'],
    ['the unit in the title', 'All weights in grams\nItem,Weight,Qty\nRope,3200,1\nSling,37,4'],
    ['a separator hint', 'sep=;\nName;Weight (g);Qty\nRope;3200;1\nSling;37;4'],
    ['a second header row of units', 'Item,Weight,,Qty\n,oz,g,\nRope,112.9,3200,1\nSling,1.3,37,4'],
    ['an unnamed unit column', 'Item,Weight,,Qty\nRope,3.2,kg,1\nSling,37,g,4'],
    ['"units" as the count', 'Item,Weight (g),Units\nRope,3200,1\nSling,37,4'],
    ['numbered rows', 'No.,Item,Weight (g),Qty\n1,Rope,3200,1\n2,Sling,37,4'],
    ['an empty first column', ',Item,Weight (g),Qty\n,Rope,3200,1\n,Sling,37,4'],
    ['an unnamed name column', ',Weight (g),Qty\nRope,3200,1\nSling,37,4'],
    ['only a total weight', 'Item,Qty,Total weight (g)\nRope,1,3200\nSling,4,148'],
    ['either of two unit columns', 'Item,g,kg,Qty\nRope,,3.2,1\nSling,37,,4'],
    ['pounds and ounces as parts', 'Item,lb,oz,Qty\nRope,7,0.877,1\nSling,,1.3,4'],
    ['pounds and ounces as conversions', 'Item,lbs,oz,Qty\nRope,7.05,112.877,1\nSling,0.08,1.3,4'],
    ['tables side by side', 'Item,g,Qty,,Item,g,Qty\nRope,3200,1,,Sling,37,4'],
    ['no header', 'Rope,3.2 kg,1\nSling,37 g,4'],
    ['padded, quoted cells', 'Item, Weight, Qty\n"Rope", "3,200 g", 1\nSling, 37 g, 4'],
    ['mixed line endings', 'Item,g,Qty\r\nRope,3200,1\nSling,37,4\r'],
    [
      'headings and subtotals',
      'Item,g,Qty\nCLIMBING,,\nRope,3200,1\nClimbing total,3200,\nSmall things:,,\nSling,37,4\nBase weight,3348,',
    ],
    [
      'a header for each section',
      'Big things,Weight (g),Qty\nRope,3200,1\n\nSmall things,Weight (g),Qty\nSling,37,4',
    ],
    ['empty template rows', 'Item,g,Qty\nRope,3200,1\n,0,1\nSling,37,4\n,,0'],
    [
      'a description in place of a name',
      'Item Name,desc,qty,weight,unit\n,Rope,1,3200,gram\nSling,,4,37,gram',
    ],
  ])('reads %s', (_form, text) => {
    const result = parseText(text);

    expect([summarizeItems(result), result.invalidRows]).toEqual([
      ['Rope 3200 x1', 'Sling 37 x4'],
      [],
    ]);
  });

  test('reads a list of names', () => {
    expect(summarizeItems(parseText('Helmet\nHarness'))).toEqual(['Helmet 0 x1', 'Harness 0 x1']);
  });

  test.each([
    'Colgate Total',
    'Light weight gloves',
    'GPS',
    'Sleeping bag',
    'Rope',
    'NALGENE',
    'Retired rope',
    '#2 cam',
  ])('keeps "%s" as an item', (name) => {
    expect(parseText(`Item,g\nAxe,450\n${name},`).items[1].name).toBe(name);
  });

  test('takes the category from the section heading', () => {
    expect(parseText('Item,g\nSleep system,\nLiner,97').items[0].categoryText).toBe('Sleep system');
  });

  test('keeps the whole of an overlong name in the notes', () => {
    const name = 'x'.repeat(130);

    expect(parseText(`Item,g\n${name},1`).items[0]).toMatchObject({
      name: 'x'.repeat(120),
      notes: name,
    });
  });
});

describe('weights', () => {
  test.each([
    ['1,620', 1620],
    ['0,620', 1],
    ['1,620 kg', 1620],
    ['1 620 g', 1620],
    ['1\u202f620', 1620],
    ["1'620", 1620],
    ['1.620,4', 1620],
    ['1,620.4', 1620],
    ['1.62E+03', 1620],
    ['0.5005 kg', 501],
    ['1 kg 200 g', 1200],
    ['2lbs, 3oz', 992],
    ['1 1/2 lb', 680],
    ['1½ lb', 680],
    ['ca. 450 gr.', 450],
    ['~450', 450],
    ['450 g (15.9 oz)', 450],
    ['450g / 1 lb', 450],
    ['n/a', 0],
    ['? g', 0],
    ['tbd g', 0],
    ['no weight', 0],
    ['nicht gewogen', 0],
    ['450 g/pair', 450],
  ])('reads "%s" in a gram column as %i g', (cell, expectedWeightG) => {
    expect(parseText(`Item\tWeight (g)\nAxe\t${cell}`).items[0].weightG).toBe(expectedWeightG);
  });

  test.each([
    '-5',
    '100-120',
    '2 x 60 g',
    '450 ml',
    '450 g 16 oz',
    '1.620',
    '1e99',
    '#REF!',
    '30 g/ft',
    '60 g/m²',
  ])('refuses the row with "%s"', (cell) => {
    expect(parseText(`Item\tWeight (g)\nAxe\t${cell}`).invalidRows).toMatchObject([
      { rowNumber: 2 },
    ]);
  });

  test.each([
    ['the name', 'Item,Weight\nRope 9.1 mm 60m,52 g/m', 3120],
    ['a length column', 'Seil;Länge;Gewicht (g/m)\nJoker;50;52', 2600],
    ['a length in feet', 'Item,Weight,Unit\nRope 100 ft,50,g/m', 1524],
    ['nothing without a length', 'Item,Weight\nRope,52 g per meter', 0],
    ['nothing with two lengths', 'Item,Weight\nRope 60 m cut to 50 m,52 g/m', 0],
  ])('multiplies a weight per meter by %s', (_source, text, expectedWeightG) => {
    expect(parseText(text).items[0].weightG).toBe(expectedWeightG);
  });

  test('reads a point as thousands in a semicolon file', () => {
    expect(parseText('Name;Gewicht (g)\nSchuhe;1.620').items[0].weightG).toBe(1620);
  });

  test('reads a point as decimal when another weight has a decimal point', () => {
    expect(parseText('Name;Weight (g)\nPeg;28.350\nAxe;450.5').items[0].weightG).toBe(28);
  });

  test('refuses a row shifted by an unquoted decimal comma', () => {
    expect(parseText('Item,kg,Qty\nRope,3,2,1').invalidRows).toMatchObject([{ rowNumber: 2 }]);
  });

  test('flags the one row that has no unit', () => {
    expect(parseText('Item,Weight\nRope,3.2 kg\nAxe,450').invalidRows).toMatchObject([
      { rowNumber: 3, missingAnswer: 'weightUnit' },
    ]);
  });

  test("prefers the file's unit to the option", () => {
    expect(parseText('Item,g\nAxe,450', { weightUnit: 'lb' }).items[0].weightG).toBe(450);
  });
});

describe('quantities', () => {
  test.each(['2', '2.0', '2E+00', 'x2', '2x', '2 pairs', '2 Stk.'])('reads "%s" as 2', (cell) => {
    expect(parseText(`Item,g,Qty\nSocks,67,${cell}`).items[0].quantity).toBe(2);
  });

  test('folds a fractional quantity into the weight', () => {
    expect(summarizeItems(parseText('Item,g,Qty\nWater,1000,1.5'))).toEqual(['Water 1500 x1']);
  });

  test.each(['some', '-1', '1000', '2 kg'])('refuses the row with "%s"', (cell) => {
    expect(parseText(`Item,g,Qty\nNuts,10,${cell}`).invalidRows).toHaveLength(1);
  });
});

describe('expiry dates', () => {
  const readDates = (...cells) =>
    parseText(['Item\tg\tExpires', ...cells.map((cell) => `Rope\t1\t${cell}`)].join('\n'));

  test.each([
    '2031-05-31',
    '2031/5/31',
    '2031-05-31T00:00:00Z',
    '20310531',
    '31/05/31',
    '5/31/2031 12:00 AM',
    '31-May-31',
    'Saturday, May 31st, 2031',
    '31. Mai 2031',
    '31 de mayo de 2031',
    '31 maggio 2031',
    '05/2031',
    'May 2031',
    '47999',
    '05/31',
    'May-31',
  ])('reads "%s"', (cell) => {
    expect(readDates(cell).items[0].expiresOn).toBe('2031-05-31');
  });

  test('takes the order from another date in the column', () => {
    expect(readDates('03/04/2031', '05/31/2031').items[0].expiresOn).toBe('2031-03-04');
  });

  test('asks when the column proves both orders', () => {
    expect(readDates('03/04/2031', '05/31/2031', '31/05/2031').error.code).toBe(
      'date_order_required',
    );
  });

  test.each(['2031-02-30', 'soon', '31-May', '?', '2031?', 'decommissioned 2024', '#VALUE!'])(
    'keeps the row with "%s", and reports the cell',
    (cell) => {
      expect(readDates(cell).items).toMatchObject([
        { expiresOn: null, unreadCells: [`Expires: ${cell}`] },
      ]);
    },
  );
});

describe('columns', () => {
  const listRoles = ({ tables }) => tables[0].columns.map(({ role }) => role);
  const mapColumn = (text, index, role) => {
    const { key } = parseText(text).tables[0].columns[index];
    return parseText(text, { columnRoles: new Map([[key, role]]) });
  };

  test('an unknown column is listed as ignored', () => {
    expect(listRoles(parseText('Item,Owner,g\nAxe,Ana,450'))).toEqual(['name', null, 'weight']);
  });

  test('unclear numbers without a header are left to the user', () => {
    expect(listRoles(parseText('Rope,3200,1\nAxe,450,2'))).toEqual(['name', null, null]);
  });

  test('a mapped column is read', () => {
    expect(mapColumn('Item,g,Verdikt\nRope,3200,replace', 2, 'condition').items[0].condition).toBe(
      'retire',
    );
  });

  test('a single role moves to the chosen column', () => {
    expect(listRoles(mapColumn('Item,g,Label\nRope,3200,Blue', 2, 'name'))).toEqual([
      null,
      'weight',
      'name',
    ]);
  });

  test('a stacked table has its own columns', () => {
    const { items } = parseText(
      'Item,Weight (g)\nAxe,450\n\nStatus,Item,Weight (kg)\nRetired,Rope,3.2',
    );

    expect(items[1]).toMatchObject({ name: 'Rope', weightG: 3200, condition: 'retire' });
  });

  test('a row of words that are also titles stays an item', () => {
    expect(parseText('Item,Weight,Unit\nAxe,450,g\nKit,,g').items).toHaveLength(2);
  });
});

describe('refusals', () => {
  const buildList = (rowCount) => `Item,g\n${'Peg,10\n'.repeat(rowCount)}Total,0`;

  test('accepts 5,000 rows', () => {
    expect(parseText(buildList(5_000)).items).toHaveLength(5_000);
  });

  test.each([
    ['too_many_rows', buildList(5_001)],
    ['file_too_large', 'x'.repeat(2 * 1024 * 1024 + 1)],
    ['invalid_encoding', 'I\0t\0e\0m\0'],
    ['malformed_csv', 'Item,g\n"Rope,3200\nAxe,450'],
    ['no_items', 'Item,g\n'],
    ['no_items', ''],
  ])('answers %s', (expectedCode, text) => {
    expect(parseText(text).error.code).toBe(expectedCode);
  });
});
