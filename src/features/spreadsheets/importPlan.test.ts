import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { applyEventEffects, getRetirement } from '@/features/gear';
import { createGearItem } from '@/testing/gearFixtures';
import { parseText, readFixture, TODAY } from '@/testing/spreadsheets';

import { buildImportPlan, buildImportRows, getRemovalKey } from './importPlan';

const LIST = 'Item,g,Qty\nHarness,600,1\nSling,37,2\nSling,37,1';
const FALL = { id: 'fall', kind: 'fall', occurredOn: '2026-03-01' };

function planImport(text, inventory = [], { acceptsRemovals = false, excludedKeys = [] } = {}) {
  const rows = buildImportRows(parseText(text).items, inventory.map(applyEventEffects), TODAY);
  const removals = rows.flatMap(({ removal }) => (acceptsRemovals && removal) || []);
  const selection = {
    excludedKeys: new Set(excludedKeys),
    acceptedRemovalKeys: new Set(removals.map(getRemovalKey)),
  };
  return buildImportPlan(rows, selection, randomUUID);
}

const createRope = (fields) =>
  createGearItem({ name: 'Rope', gearType: 'rope', category: 'rope', weightG: 3000, ...fields });

describe('matching', () => {
  test.each(['register.csv', 'conditions.csv', 'tables.md', 'lighterpack-export.csv'])(
    'a second import of %s changes nothing',
    (name) => {
      const text = readFixture(name).toString();

      expect(planImport(text, planImport(text).items)).toMatchObject({ items: [], updates: [] });
    },
  );

  test('two equal rows stay two items', () => {
    expect(planImport(LIST, planImport('Item,g\nSling,37').items).items).toHaveLength(2);
  });

  test('a corrected weight updates the item', () => {
    expect(planImport('Item,g\nrope,3120', [createRope()])).toMatchObject({
      items: [],
      updates: [{ changes: { weightG: 3120 } }],
    });
  });

  test('a serial number matches a renamed item', () => {
    const { updates } = planImport('Item,Serial\nBlue rope,r2', [
      createRope({ serialNumber: 'R-2' }),
    ]);

    expect(updates[0].changes.name).toBe('Blue rope');
  });

  test('another serial number is another item', () => {
    expect(
      planImport('Item,Serial\nRope,R-3', [createRope({ serialNumber: 'R-2' })]).items,
    ).toHaveLength(1);
  });

  test('items of one name are told apart by their year', () => {
    const ropes = [
      createRope({ manufacturedOn: '2015-01-01' }),
      createRope({ manufacturedOn: '2024-01-01' }),
    ];

    expect(planImport('Item,Year,g\nRope,2024,2900', ropes).updates).toMatchObject([
      { id: ropes[1].id },
    ]);
  });

  test('an item named by its model alone matches', () => {
    const harness = createGearItem({ name: 'Jay', gearType: null });

    expect(planImport('Type,Brand,Model\nHarness,Edelrid,Jay', [harness]).updates).toMatchObject([
      { changes: { name: 'Edelrid Jay', gearType: 'harness' } },
    ]);
  });

  test('empty cells erase nothing', () => {
    const rope = createRope({
      quantity: 2,
      condition: 'worn',
      expiresOn: '2030-01-01',
      notes: 'Dry',
    });

    expect(planImport('Item,g,Qty,Status,Expires,Notes\nRope,,,,,', [rope]).updates).toEqual([]);
  });

  test('an unknown status flags the owned item', () => {
    expect(planImport('Item,Status\nRope,ask Ana', [createRope()]).updates).toMatchObject([
      { events: [{ kind: 'inspection_requested' }] },
    ]);
  });
});

describe.each([
  ['a retire mark', { condition: 'retire' }, 'Status', 'ok'],
  ['an expiry', { expiresOn: '2020-01-01' }, 'Expires', '2035'],
  ['an age limit', { manufacturedOn: '2012-01-01' }, 'Year', '2022'],
  ["a type's age limit", { manufacturedOn: '2012-01-01' }, 'Type', 'Gloves'],
  ['a fall', { events: [FALL] }, 'Last inspection', '2026-05-01'],
])('a row that would lift %s', (_warning, fields, title, cell) => {
  const text = `Item,${title}\nRope,${cell}`;

  test('changes nothing without a tick', () => {
    expect(planImport(text, [createRope(fields)]).updates).toEqual([]);
  });

  test('is saved with a tick', () => {
    expect(planImport(text, [createRope(fields)], { acceptsRemovals: true }).updates).toHaveLength(
      1,
    );
  });
});

test('without a tick, no import removes or postpones a warning', () => {
  const dateArbitrary = fc.constantFrom(null, '2012-01-01', '2020-06-01', '2026-05-01');
  const ropeArbitrary = fc
    .record({
      condition: fc.constantFrom('good', 'retire'),
      expiresOn: dateArbitrary,
      manufacturedOn: dateArbitrary,
      firstUsedOn: dateArbitrary,
      usageFrequency: fc.constantFrom(null, 'weekly'),
      events: fc.constantFrom([], [FALL]),
    })
    .map((fields) => applyEventEffects(createRope(fields)));
  const cellsArbitrary = fc.tuple(
    fc.constantFrom('', 'Helmet', 'Gloves', 'Carabiner'),
    fc.constantFrom('', 'ok', 'retired', 'ask Ana'),
    fc.constantFrom('', 'rarely'),
    ...Array(4).fill(dateArbitrary),
  );

  fc.assert(
    fc.property(ropeArbitrary, cellsArbitrary, (rope, cells) => {
      const header = 'Item,Type,Status,Usage frequency,Expires,Made,First use,Last inspection';
      const [update] = planImport(`${header}\nRope,${cells.join()}`, [rope]).updates;
      const events = [...rope.events, ...(update?.events ?? [])];
      const result = applyEventEffects({ ...rope, ...update?.changes, events });
      const getLastDay = (item) => getRetirement(item)?.date ?? '9999';

      expect(getLastDay(result) <= getLastDay(rope)).toBe(true);
      expect(result.condition === 'retire' || rope.condition !== 'retire').toBe(true);
      expect(result.needsInspection || !rope.needsInspection).toBe(true);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

describe('the kit', () => {
  test('refers to the owned item', () => {
    const inventory = planImport('Item,g\nharness,600').items;

    expect(planImport(LIST, inventory).kitEntries[0].gearItemId).toBe(inventory[0].id);
  });

  test('leaves out a row with quantity 0, which is owned once', () => {
    expect(planImport('Item,g,Qty\nTent,1500,0')).toMatchObject({
      items: [{ quantity: 1 }],
      kitEntries: [],
    });
  });

  test('leaves out an unticked row', () => {
    const excludedKeys = [parseText(LIST).items[0].key];

    expect(planImport(LIST, [], { excludedKeys }).kitEntries).toHaveLength(2);
  });
});

test('a good status beside one that is not understood cannot lift a retire mark', () => {
  const inventory = [createRope({ condition: 'retire' })];
  const plan = planImport('Item,Condition,Status\nRope,ok,ask Ana', inventory, {
    acceptsRemovals: true,
  });

  expect(plan.updates[0].changes).not.toHaveProperty('condition');
});

test('notes that mention a fall are replaced only with a tick', () => {
  const inventory = [createRope({ notes: 'Held a long fall' })];
  const text = 'Item,Notes\nRope,60 m';

  expect(planImport(text, inventory).updates).toEqual([]);
  expect(planImport(text, inventory, { acceptsRemovals: true }).updates).toMatchObject([
    { changes: { notes: '60 m' } },
  ]);
});
