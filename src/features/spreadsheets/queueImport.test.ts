import { randomUUID } from 'node:crypto';

import {
  addGearEventWrite,
  applyEventEffects,
  gearWrites,
  getStoredValues,
  updateGearItemWrite,
} from '@/features/gear';
import { applyGearWrites } from '@/features/gear/applyGearWrites';
import { summarizeKits } from '@/features/kits/kitSummaries';
import { kitWrites } from '@/features/kits/writes';
import { installFakeApi } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { parseText, TODAY } from '@/testing/spreadsheets';
import { TestDevice } from '@/testing/TestDevice';

import { buildImportPlan, buildImportRows, getRemovalKey } from './importPlan';
import { queueItems, queueKit, queueReverts, queueUndo } from './queueImport';
import { describeUndo, describeWarning } from './undoText';

const rope = createGearItem({ name: 'Rope', gearType: 'rope', category: 'rope', weightG: 3000 });
const FALL = { id: 'fall', kind: 'fall', occurredOn: '2026-03-01' };
const WARNING_LISTS = [
  ['a retirement', 'Item,Status\nRope,Retired'],
  ['a failed inspection', 'Item,Last inspection,Status\nRope,2026-05-01,Failed'],
  ['a request for inspection', 'Item,Status\nRope,Quarantine'],
  ['an expiry date', 'Item,Expires\nRope,2033-05-01'],
  ['a date of manufacture', 'Item,Date of manufacture\nRope,2012-03-01'],
  ['a loan', 'Item,Lent to,Lent until\nRope,Jonas,2027-02-01'],
  ['a fall in the notes', 'Item,Notes\nRope,held a long fall'],
];

let device: TestDevice;
let cachedItems;

const getQueue = () => device.store.writeQueue;
const getInventory = () => applyGearWrites(cachedItems, [], device.writes);
const getRope = () => getInventory().itemsById.get(rope.id);
const editRope = (changes) =>
  getQueue().enqueue(updateGearItemWrite, { id: rope.id, name: rope.name, changes });
const getState = (item) => ({
  ...getStoredValues(item, [
    'condition',
    'notes',
    'expiresOn',
    'manufacturedOn',
    'lentTo',
    'lentUntil',
  ]),
  events: item.events ?? [],
  needsInspection: item.needsInspection,
});

/** Imports `text` with every removal ticked. */
function importText(text) {
  const { items } = getInventory();
  const rows = buildImportRows(parseText(text).items, items, TODAY);
  const removalKeys = rows.flatMap(({ removal }) => (removal ? getRemovalKey(removal) : []));
  const selection = { excludedKeys: new Set(), acceptedRemovalKeys: new Set(removalKeys) };
  return queueItems(getQueue(), buildImportPlan(rows, selection, randomUUID), items);
}

/** Imports `text`, and leaves its result in `cachedItems` and nothing in the queue. */
async function saveImport(text) {
  const queuedImport = await importText(text);
  cachedItems = getInventory().items;
  await getQueue().discard(...device.writes.map(({ id }) => id));
  return queuedImport;
}

beforeEach(async () => {
  cachedItems = [rope];
  device = new TestDevice([...gearWrites, ...kitWrites]);
  device.isOnline = false;
  await device.start();
});

afterEach(() => device.stop());

describe('added items', () => {
  test('Undo removes them, and no matched item', async () => {
    await queueUndo(getQueue(), await importText('Item,g\nRope,3000\nHelmet,240'));

    expect(getInventory().items).toEqual([rope]);
  });

  test('the same list imports again after Undo', async () => {
    await queueUndo(getQueue(), await importText('Item,g\nHelmet,240'));
    await importText('Item,g\nHelmet,240');

    const { items, deletedIds } = getInventory();
    expect(items.filter(({ id }) => !deletedIds.has(id))).toMatchObject([rope, { name: 'Helmet' }]);
  });

  test('Undo of 5,000 rows is five requests', async () => {
    const addedItems = Array.from({ length: 5_000 }, () => createGearItem());
    const queuedImport = await queueItems(getQueue(), { items: addedItems, updates: [] }, []);
    const fakeApi = installFakeApi({ 'POST /gear/*': undefined });

    await queueUndo(getQueue(), queuedImport);
    await device.reconnect();

    const deletions = fakeApi.requests.filter(({ route }) => route === 'POST /gear/batch-delete');
    expect(deletions.map(({ body }) => body.ids.length)).toEqual(Array(5).fill(1_000));
  });

  test('the result counts those that had a warning', async () => {
    const { addedItems } = await importText('Item,Status\nSling,Quarantine\nHelmet,ok');

    expect(describeUndo(addedItems, 0, TODAY)).toBe('Undone. 1 removed item had a warning.');
  });
});

describe('matched items', () => {
  test('Undo restores a changed value and clears an added one', async () => {
    await queueUndo(getQueue(), await saveImport('Item,g,Serial\nRope,3100,R-1'));

    expect(getRope()).toMatchObject({ weightG: 3000, serialNumber: null });
  });

  test('Undo keeps a later edit, and restores the other fields', async () => {
    const queuedImport = await saveImport('Item,g,Status\nRope,3100,worn');
    await editRope({ condition: 'retire' });

    await queueUndo(getQueue(), queuedImport);

    expect(getRope()).toMatchObject({ weightG: 3000, condition: 'retire' });
  });

  test('Undo keeps a date on which a later edit of the usage depends', async () => {
    cachedItems = [{ ...rope, manufacturedOn: '2020-01-01' }];
    const queuedImport = await saveImport('Item,First use\nRope,2021-01-01');
    await editRope({ usageFrequency: 'weekly' });

    await queueUndo(getQueue(), queuedImport);

    expect(getRope().firstUsedOn).toBe('2021-01-01');
  });

  test('Undo of an unsent change sends nothing', async () => {
    await queueUndo(getQueue(), await importText('Item,Status\nRope,worn'));

    expect(device.writes).toEqual([]);
  });

  test('Undo reverts a change whose response was lost', async () => {
    const fakeApi = installFakeApi({ 'POST /gear/batch-revert': undefined });
    const queuedImport = await importText('Item,Status\nRope,worn');
    await device.reconnect();
    device.isOnline = false;

    await queueUndo(getQueue(), queuedImport);
    await device.reconnect();

    expect(fakeApi.requests[0].route).toBe('PATCH /gear');
    expect(fakeApi.requests.at(-1).body.reverts).toMatchObject([
      {
        id: rope.id,
        patches: [{ expected: { condition: 'worn' }, changes: { condition: 'good' } }],
      },
    ]);
  });
});

describe('warnings of matched items', () => {
  test.each(WARNING_LISTS)('Undo alone keeps %s', async (_warning, text) => {
    const queuedImport = await importText(text);
    const importedState = getState(getRope());

    await queueUndo(getQueue(), queuedImport);

    expect(importedState).not.toEqual(getState(rope));
    expect(getState(getRope())).toEqual(importedState);
  });

  test.each(WARNING_LISTS)('a confirmed revert removes %s', async (_warning, text) => {
    const queuedImport = await saveImport(text);

    await queueUndo(getQueue(), queuedImport);
    await queueReverts(getQueue(), queuedImport.warnings);

    expect(getState(getRope())).toEqual(getState(rope));
  });

  test('a confirmed revert keeps a fall that was logged since', async () => {
    const { warnings } = await saveImport('Item,Status\nRope,Quarantine');
    await getQueue().enqueue(addGearEventWrite, { id: rope.id, name: rope.name, event: FALL });

    await queueReverts(getQueue(), warnings);

    expect(getRope()).toMatchObject({ events: [FALL], needsInspection: true });
  });

  test.each([
    ['a retirement', { condition: 'retire' }, 'Item,Status\nRope,ok'],
    ['an expiry date', { expiresOn: '2020-01-01' }, 'Item,Expires\nRope,2033-05-01'],
    ['a fall', { events: [FALL] }, 'Item,Last inspection\nRope,2026-05-01'],
  ])('Undo restores %s that the import cleared', async (_warning, fields, text) => {
    const flaggedRope = applyEventEffects({ ...rope, ...fields });
    cachedItems = [flaggedRope];
    const queuedImport = await saveImport(text);
    expect(getState(getRope())).not.toEqual(getState(flaggedRope));

    await queueUndo(getQueue(), queuedImport);

    expect(getState(getRope())).toEqual(getState(flaggedRope));
  });

  test.each([
    ['Item,Status\nRope,Retired', 'Rope · Marked retire'],
    ['Item,Expires\nRope,2033-05-01', 'Rope · Expires: 1 May 2033'],
  ])('the question describes %j', async (text, description) => {
    const { warnings } = await importText(text);

    expect(describeWarning(warnings.updates[0], TODAY, 'metric')).toBe(description);
  });
});

describe('kits', () => {
  const createEntries = (quantity) => [{ gearItemId: rope.id, quantity, wornQuantity: 0 }];
  const listKits = (kits) => summarizeKits(kits, device.writes, getInventory().itemsById);

  test('Undo deletes a new kit', async () => {
    const undoKit = await queueKit(getQueue(), 'Rack', createEntries(1), undefined);

    await undoKit();

    expect(listKits([])).toEqual([]);
  });

  describe('a kit of the same name', () => {
    const createKit = (entries) => ({ id: 'rack', name: 'Rack', entries });

    /** Sends the import's change of the kit, and returns its Undo. */
    async function saveKit(previousEntries, importedEntries) {
      installFakeApi({ 'PATCH /kits/*': undefined });
      const [kit] = listKits([createKit(previousEntries)]);
      const undoKit = await queueKit(getQueue(), 'Rack', importedEntries, kit);
      await device.reconnect();
      device.isOnline = false;
      return undoKit;
    }

    test.each([
      ['changed', createEntries(2), createEntries(1)],
      ['removed', createEntries(2), []],
      ['added', [], createEntries(1)],
    ])('Undo reverts an entry that the import %s', async (_change, previous, imported) => {
      const undoKit = await saveKit(previous, imported);

      await undoKit();

      expect(listKits([createKit(imported)])[0].entries).toEqual(previous);
    });

    test.each([
      ['changed', createEntries(2), createEntries(1)],
      ['removed', createEntries(2), []],
      ['added', [], createEntries(1)],
    ])(
      'Undo keeps a later edit of an entry that the import %s',
      async (_change, previous, imported) => {
        const undoKit = await saveKit(previous, imported);

        await undoKit();

        expect(listKits([createKit(createEntries(4))])[0].entries).toEqual(createEntries(4));
      },
    );

    test('Undo of an unsent change sends nothing', async () => {
      const [kit] = listKits([createKit(createEntries(2))]);
      const undoKit = await queueKit(getQueue(), 'Rack', [], kit);

      await undoKit();

      expect(device.writes).toEqual([]);
    });
  });
});
