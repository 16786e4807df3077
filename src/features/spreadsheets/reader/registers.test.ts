import { createGearItem } from '@/testing/gearFixtures';
import { parseText } from '@/testing/spreadsheets';

import { formatGearCsv } from '../formatGearCsv';

const readItem = (title, cell, answers?) =>
  parseText(`Item\t${title}\nRope\t${cell}`, answers).items[0];
const listConditions = (text) => parseText(text).items.map(({ condition }) => condition);

test.each([
  [
    'English',
    'No.,Equipment type,Make,Model,Serial no.,Mfg date,Date of 1st use,Last inspected,Inspected by,Next inspection,Retirement date,Status',
    ',',
    'Retired',
  ],
  [
    'German',
    'Nr.;Art;Hersteller;Modell;Serien-Nr.;Herstelldatum;Erstgebrauch;Letzte Prüfung;Prüfer;Nächste Prüfung;Ablegereife;Zustand',
    ';',
    'ausgemustert',
  ],
  [
    'French',
    'N°;Type d’EPI;Marque;Modèle;N° de série;Année de fabrication;Date de 1ère utilisation;Date du dernier contrôle;Contrôleur;Prochain contrôle;Date de mise au rebut;État',
    ';',
    'Réformé',
  ],
  [
    'Italian',
    'N.;Tipo DPI;Marca;Modello;Numero di serie;Data di fabbricazione;Data primo utilizzo;Ultima ispezione;Verificato da;Prossima ispezione;Data di scadenza;Stato',
    ';',
    'fuori uso',
  ],
  [
    'Spanish',
    'Nº;Tipo;Marca;Modelo;Nº de serie;Fecha de fabricación;Fecha de primer uso;Última revisión;Revisado por;Próxima revisión;Fecha de baja;Estado',
    ';',
    'Dada de baja',
  ],
])('reads a register in %s', (_language, header, delimiter, status) => {
  const row = [
    '7',
    'Rope',
    'Beal',
    'Joker',
    'R-2',
    '04/2021',
    '15/06/2021',
    '01/05/2026',
    'Ana',
    '01/05/2027',
    '2031',
    status,
  ];

  expect(parseText(`${header}\n${row.join(delimiter)}`).items).toMatchObject([
    {
      name: 'Beal Joker',
      typeText: 'Rope',
      quantity: 1,
      serialNumber: 'R-2',
      manufacturedOn: '2021-04-01',
      firstUsedOn: '2021-06-15',
      inspectedOn: '2026-05-01',
      expiresOn: '2031-12-31',
      condition: 'retire',
      unreadCells: [],
    },
  ]);
});

describe('past dates', () => {
  test.each([
    ['2012', '2012-01-01'],
    ['03/12', '2012-03-01'],
    ['März 2012', '2012-03-01'],
    ['Mar-98', '1998-03-01'],
  ])('reads "%s" as its first day', (cell, expectedDate) => {
    expect(readItem('Manufactured', cell).manufacturedOn).toBe(expectedDate);
  });

  test.each(['2030', 'unknown', 'before 2015', '< 2015'])('reports "%s" as unread', (cell) => {
    expect(readItem('Manufactured', cell)).toMatchObject({
      manufacturedOn: null,
      unreadCells: [`Manufactured: ${cell}`],
    });
  });

  test('the purchase stands in for the first use', () => {
    expect(readItem('Purchased\tFirst use', '2019\t').firstUsedOn).toBe('2019-01-01');
  });

  test('a failed inspection is not read as a date', () => {
    expect(readItem('Last inspection', 'failed May 2025').inspectedOn).toBeNull();
  });
});

test.each(['2,021', '2.021', '2\u00a0021', '2021.0'])('reads "%s" as the year 2021', (cell) => {
  expect(readItem('Made', cell).manufacturedOn).toBe('2021-01-01');
});

describe('statuses', () => {
  test.each([
    'Do not use',
    'RETIRED after a fall',
    'nicht verwenden',
    'au rebut',
    'non conforme',
    'no apto',
    'not ok',
  ])('reads "%s" as retire', (cell) => {
    expect(readItem('Status', cell).condition).toBe('retire');
  });

  test.each(['ask the club', 'ok?', '?', 'no', 'not retired', 'good but frayed', '❌', 'poor'])(
    'does not understand "%s"',
    (cell) => {
      expect(readItem('Status', cell)).toMatchObject({ condition: null, hasUnknownStatus: true });
    },
  );

  test('the worst of two columns counts', () => {
    expect(readItem('Condition\tStatus', 'Good\tRetired').condition).toBe('retire');
  });

  test('a column of any title that condemns an item is a status', () => {
    expect(readItem('Suite donnée', 'Rebut').condition).toBe('retire');
  });

  test('an inspection column can hold results', () => {
    expect(readItem('Inspection 2025\tInspection 2026', 'Pass\tFail').condition).toBe('retire');
  });

  test('a mark in a Retired column retires the item', () => {
    expect(readItem('Retired', 'x').condition).toBe('retire');
  });

  test('each unknown value is listed once', () => {
    expect(parseText('Item,Status\nRope,B\nSling,b\nAxe,C').unknownStatuses).toMatchObject([
      { text: 'B', rowCount: 2 },
      { text: 'C', rowCount: 1 },
    ]);
  });

  test('a mapped value is understood', () => {
    expect(readItem('Status', 'B', { statuses: new Map([['b', 'worn']]) })).toMatchObject({
      condition: 'worn',
      unreadCells: [],
    });
  });

  test('a remark asks for an inspection when the row has no status', () => {
    expect(readItem('Notes', 'core shot, do not use').inspectionReason).toContain('do not use');
  });

  test.each([
    ['Notes', 'big fall and now retired'],
    ['Notes', 'shell cracked'],
    ['Location', 'Taken out of service after the incident on Tryfan'],
  ])('%s "%s" asks for an inspection despite a good status', (title, cell) => {
    expect(readItem(`Status\t${title}`, `OK\t${cell}`).inspectionReason).toContain(cell);
  });

  test.each(['not damaged', 'to be retired in 2030'])('the remark "%s" is no warning', (cell) => {
    expect(readItem('Notes', cell).inspectionReason).toBeNull();
  });

  test.each([
    ['Safe to use?', 'no'],
    ['In service', 'no'],
    ['Damaged', 'yes'],
    ['Pass/Fail', 'F'],
  ])('the verdict "%s: %s" is offered for mapping', (title, cell) => {
    expect(parseText(`Item\t${title}\nRope\t${cell}`).unknownStatuses).toMatchObject([
      { text: `${title}: ${cell}` },
    ]);
  });
});

describe('headings', () => {
  test('"Retired" applies until the next heading', () => {
    expect(listConditions('Item,g\nAxe,1\nRetired gear,\nRope,1\nClothing,\nHat,1')).toEqual([
      null,
      'retire',
      null,
    ]);
  });

  test('"Retired" applies through its subheadings', () => {
    expect(listConditions('Item,g\nRETIRED,\nRopes:,\nJoker,1\nHelmets:,\nMeteor,1')).toEqual([
      'retire',
      'retire',
    ]);
  });

  test('a Markdown heading ends at the next of its level', () => {
    expect(listConditions('## Retired\n### Ropes\n- Joker\n## Mine\n- Meteor')).toEqual([
      'retire',
      null,
    ]);
  });

  test('a heading in the first column reaches rows with categories', () => {
    expect(listConditions('Category,Item,g\nAusgemustert,,\nKlettern,Seil,1')).toEqual(['retire']);
  });

  test('a heading in an ignored column leaves it ignored', () => {
    expect(parseText('No.,Item,g\nRetired,,\n1,Rope,1').items).toMatchObject([
      { condition: 'retire', unreadCells: [] },
    ]);
  });

  test('a category applies to its own rows', () => {
    expect(listConditions('Category,Item,g\nRetired,Rope,1\nClimbing,Axe,1')).toEqual([
      'retire',
      null,
    ]);
  });

  test('a title above the header applies', () => {
    expect(listConditions('Matériel réformé\nNom;Marque;Année\nCorde;Beal;2015')).toEqual([
      'retire',
    ]);
  });
});

test.each([
  ['a count under the serial numbers', 'Item,Serial,g\nRope,1001,3120\nTotal,1,3120'],
  ['its label under the serial numbers', 'Serial,Item,g\n1001,Rope,3120\nTotal,1 item,"3,120 g"'],
  ['a count under the status', 'Name;Gewicht (g);Zustand\nRope;3120;gut\nErgebnis;3120;1'],
])('a total with %s is no item', (_form, text) => {
  expect(parseText(text)).toMatchObject({
    items: [{ name: 'Rope' }],
    invalidRows: [],
    skippedRows: [{ kind: 'header' }, { kind: 'total' }],
  });
});

test('a row named Total with a status is an item', () => {
  expect(listConditions('Item,Serial,Status\nTotal,1001,Retired')).toEqual(['retire']);
});

test('terminal color codes are no part of a cell', () => {
  expect(
    parseText('Item,Status\n\u001b[1mRope\u001b[0m,\u001b[1;31mRetired\u001b[m').items,
  ).toMatchObject([{ name: 'Rope', condition: 'retire' }]);
});

test('a serial number in exponent notation refuses its row', () => {
  expect(parseText('Item,Serial\nRope,1.23457E+11\nSling,12E5')).toMatchObject({
    items: [{ serialNumber: '12E5' }],
    invalidRows: [{ name: 'Rope', reason: expect.stringContaining('shortened the serial number') }],
  });
});

test('a shortened serial number also refuses the row of an export', () => {
  const rope = createGearItem({ name: 'Rope', gearType: 'rope', serialNumber: '123456789012' });
  const savedExport = formatGearCsv([rope]).replace('123456789012', '1.23457E+11');

  expect(parseText(savedExport)).toMatchObject({ items: [], invalidRows: [{ name: 'Rope' }] });
});
