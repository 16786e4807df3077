import { expect, getData, test } from './support';
import { addItem, createItemBody, fillField, getRow, listItems, pressButton } from './support/gear';
import { planOuting } from './support/outings';

test('one device retires a rope while another renames it offline, and both changes survive', async ({
  device,
  page,
  createDevice,
  user,
}) => {
  await addItem(user, { name: 'Rope', category: 'rope', gearType: 'rope' });
  const otherDevice = await createDevice();
  await device.open('/gear', user);
  await otherDevice.open('/gear', user);
  await getRow(page, 'Rope').waitFor();
  await device.goOffline();

  await getRow(page, 'Rope').click();
  await fillField(page, 'Name', 'Blue rope');
  await pressButton(page, 'Save');
  await getRow(otherDevice.page, 'Rope').click();
  await otherDevice.page.getByRole('radio', { name: 'Retire' }).click();
  await pressButton(otherDevice.page, 'Save');
  await expect.poll(() => listItems(user)).toMatchObject([{ name: 'Rope', condition: 'retire' }]);
  await device.goOnline();

  await expect(getRow(page, 'Blue rope')).toContainText('Marked retire');
  await expect
    .poll(() => listItems(user))
    .toMatchObject([{ name: 'Blue rope', condition: 'retire' }]);
});

test('one edit in an inventory of 600 items sends under 300 bytes', async ({
  device,
  page,
  user,
}) => {
  const items = Array.from({ length: 600 }, (_, index) => createItemBody({ name: `Nut ${index}` }));
  await getData(user.api.POST('/gear/batch', { body: { items } }));
  const bodies = [];
  page.on('request', (request) => bodies.push(request.postData() ?? ''));
  await device.open('/gear', user);

  await getRow(page, 'Nut 0,').click();
  await fillField(page, 'Weight of one', '42');
  const response = page.waitForResponse((other) => other.request().method() === 'PATCH');
  await pressButton(page, 'Save');
  await response;

  expect(bodies.join('')).toBe('{"weightG":42}');
});

test('deleting an item names the planned outing that uses it', async ({ device, page, user }) => {
  const item = await addItem(user);
  const outing = await planOuting(user);
  await getData(
    user.api.PUT('/outings/{id}/gear/{gearItemId}', {
      params: { path: { id: outing.id, gearItemId: item.id } },
      body: { quantity: 1, packed: false },
    }),
  );
  await device.open('/gear', user);
  await page.getByRole('button', { name: /0 of 1 packed/ }).waitFor();

  await getRow(page, 'Harness').click();
  await pressButton(page, 'Delete');

  await expect(page.getByText(/your checklist for:\s+Mönch/)).toBeVisible();
});

test('a kit made offline with a new item syncs', async ({ device, page, user }) => {
  await addItem(user);
  await device.open('/gear', user);
  await page.getByRole('tab', { name: 'Kits' }).click();
  await page.getByRole('button', { name: 'Make a kit' }).waitFor();
  await device.goOffline();

  await pressButton(page, 'Make a kit');
  await fillField(page, 'Kit name', 'Crag');
  await pressButton(page, 'Add gear');
  await page.getByRole('checkbox', { name: /^Harness/ }).click();
  await pressButton(page, 'New item');
  await fillField(page, 'Name', 'helm');
  await pressButton(page, 'Helmet');
  await page.getByRole('button', { name: 'Save' }).last().click();
  await pressButton(page, 'Add 2 items · 930 g');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Crag, 2 items, 930 g')).toContainText('Pending');
  await device.goOnline();

  await expect(getRow(page, 'Crag')).not.toContainText('Pending');
  const kits = await getData(user.api.GET('/kits'));
  expect(kits.items).toMatchObject([{ name: 'Crag', entries: [{ quantity: 1 }, { quantity: 1 }] }]);
});
