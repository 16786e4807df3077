import { screen } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { fillField, pressControl, waitForBody } from '@/testing/gearScreens';
import { renderApp } from '@/testing/renderApp';

const harness = createGearItem();
const carabiner = createGearItem({ name: 'Carabiner', weightG: 60, quantity: 6 });
const kit = {
  id: 'kit-1',
  name: 'Crag',
  entries: [
    { gearItemId: harness.id, quantity: 1, wornQuantity: 0 },
    { gearItemId: carabiner.id, quantity: 4, wornQuantity: 0 },
    { gearItemId: 'deleted-item', quantity: 1, wornQuantity: 0 },
  ],
};

async function renderKits() {
  const { fakeApi } = await renderApp({
    path: 'gear',
    routes: {
      'GET /gear': createPage([harness, carabiner]),
      'GET /kits': createPage([kit]),
      'POST /kits': ({ body }) => body,
      'PATCH /kits/*': kit,
    },
  });
  await pressControl('Kits', 'tab');
  return fakeApi;
}

test('a kit counts and weighs the items that still exist', async () => {
  await renderKits();

  expect(await screen.findByRole('button', { name: 'Crag, 2 items, 840 g' })).toBeOnTheScreen();
});

test('a new kit takes the owned quantity of each picked item', async () => {
  const fakeApi = await renderKits();
  await pressControl('New kit');
  await fillField('Kit name', 'Rack');
  await pressControl('Add gear');
  await pressControl(/^Carabiner/, 'checkbox');
  await pressControl('Add 1 item · 360 g');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, 'POST /kits')).toMatchObject({
    name: 'Rack',
    entries: [{ gearItemId: carabiner.id, quantity: 6 }],
  });
});

test('an edit sends only the entries that changed', async () => {
  const fakeApi = await renderKits();
  await pressControl(/^Crag/);
  await pressControl('Remove Harness');
  await pressControl('Save');

  expect(await waitForBody(fakeApi, 'PATCH /kits/kit-1')).toEqual({ removedItemIds: [harness.id] });
});

test('Undo restores a deleted kit', async () => {
  await renderKits();
  await pressControl(/^Crag/);
  await pressControl('Delete kit');
  await screen.findByText('Pack in one tap');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Crag/ })).toBeOnTheScreen();
});
