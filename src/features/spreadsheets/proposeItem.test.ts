import { getGearWarning, isAgeUnknown } from '@/features/gear';
import { parseFixture, parseText, TODAY } from '@/testing/spreadsheets';

import { getWarningFields, proposeItem } from './proposeItem';

const proposeRow = (text) => proposeItem(parseText(text).items[0], TODAY);
const getWarningKind = (proposal) =>
  getGearWarning(getWarningFields(proposal), { today: TODAY })?.kind;

async function proposeFixture(name) {
  const { items } = await parseFixture(name);
  return items
    .map((item) => proposeItem(item, TODAY))
    .map((proposal) => ({
      ...proposal.fields,
      events: proposal.events,
      warning: getWarningKind(proposal),
    }));
}

test('register.csv keeps its types, dates, serial numbers and inspections', async () => {
  expect(await proposeFixture('register.csv')).toMatchObject([
    {
      name: 'Edelrid Jay',
      gearType: 'harness',
      serialNumber: 'H-0001',
      manufacturedOn: '2012-03-01',
      firstUsedOn: '2012-06-01',
      events: [{ kind: 'inspection_passed', occurredOn: '2019-05-01' }],
      warning: 'expired',
    },
    { name: 'Beal Joker 9.1', gearType: 'rope', warning: 'retire' },
    { name: 'Petzl Sirocco', gearType: 'helmet', manufacturedOn: '2024-01-01', warning: undefined },
  ]);
});

test('conditions.csv gives its warnings', async () => {
  expect(await proposeFixture('conditions.csv')).toMatchObject([
    { warning: 'retire' },
    { warning: 'expired' },
    { warning: 'retire' },
    { warning: 'retire' },
    { warning: 'inspect' },
    { warning: undefined, expiresOn: '2035-05-31' },
  ]);
});

test('unknown-weights.csv keeps every row', async () => {
  const items = await proposeFixture('unknown-weights.csv');

  expect(items.map(({ weightG }) => weightG)).toEqual([0, 0, 0, 0, 3120]);
});

test('tables.md gives both of its tables', async () => {
  expect(await proposeFixture('tables.md')).toMatchObject([
    { name: 'Mammut Ophir', gearType: 'harness', warning: 'expired' },
    { gearType: 'helmet', manufacturedOn: '2023-04-01', warning: undefined },
    { gearType: 'sling', quantity: 2, warning: 'retire' },
  ]);
});

describe.each(['Status', 'Expires'])('an unread %s cell', (title) => {
  test.each([
    ['Rope', 'inspect'],
    ['Zelda 2', 'inspect'],
    ['Gloves', undefined],
  ])('gives %s the warning %s', (name, expectedKind) => {
    expect(getWarningKind(proposeRow(`Item,${title}\n${name},ask Ana`))).toBe(expectedKind);
  });

  test('is kept in the notes', () => {
    expect(proposeRow(`Item,${title}\nGloves,ask Ana`).fields.notes).toBe(`${title}: ask Ana`);
  });
});

test('an unknown status does not become Good', () => {
  expect(proposeRow('Item,Status\nGloves,ask Ana').fields.condition).toBe('worn');
});

test('a failed inspection is stored as failed', () => {
  expect(proposeRow('Item,Last inspection,Result\nRope,2026-05-01,failed').events).toEqual([
    { kind: 'inspection_failed', occurredOn: '2026-05-01' },
  ]);
});

test('a register row of an unknown type has an unknown age', () => {
  expect(isAgeUnknown(proposeRow('Type,Model,Year\nEAS,Zelda,2012').fields)).toBe(true);
});

test.each([
  ['the name', 'Helmet,Misc', { category: 'protection', gearType: 'helmet' }],
  ["the file's category", 'Zelda 2,Shelter', { category: 'camping', gearType: null }],
  ['a category of the same name', 'Helmet,Clothing', { category: 'clothing', gearType: 'helmet' }],
])('proposes from %s', (_source, row, expected) => {
  expect(proposeRow(`Item,Category\n${row}`).fields).toMatchObject(expected);
});

test('an exported item with no type gets none', () => {
  expect(proposeRow('Item Name,Firnline type\nHelmet,none').fields.gearType).toBeNull();
});
