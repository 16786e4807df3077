import { expect, getData, test } from './support';
import {
  addItem,
  createItemBody,
  editItem,
  fillField,
  getRow,
  listItems,
  logEvent,
  passInspection,
  pressButton,
  waitForSheet,
} from './support/gear';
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

  await editItem(page, 'Rope');
  await fillField(page, 'Name', 'Blue rope');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await editItem(otherDevice.page, 'Rope');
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
  page.on('request', (request) => {
    if (!request.url().endsWith('/sync')) bodies.push(request.postData() ?? '');
  });
  await device.open('/gear', user);

  await editItem(page, 'Nut 0,');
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
  await pressButton(page, 'More options');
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
  await pressButton(page, 'Add 2 items · ~930 g');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Crag, 2 items, (~|about )930 g')).toContainText('Pending');
  await device.goOnline();

  await expect(getRow(page, 'Crag')).not.toContainText('Pending');
  const kits = await getData(user.api.GET('/kits'));
  expect(kits.items).toMatchObject([{ name: 'Crag', entries: [{ quantity: 1 }, { quantity: 1 }] }]);
});

test('a fall and its inspection, logged offline on one day, reach another phone', async ({
  device,
  page,
  createDevice,
  user,
}) => {
  const rope = await addItem(user, { name: 'Rope', category: 'rope', gearType: 'rope' });
  await device.open(`/gear/${rope.id}`, user);
  await page.getByText(/^Nothing yet/).waitFor();
  await device.goOffline();

  await logEvent(page, 'Hard fall');
  await expect(page.getByText('Inspect before use', { exact: true })).toBeVisible();
  await pressButton(page, 'Inspect');
  await passInspection(page);
  await getRow(page, 'Inspection passed').waitFor();
  await device.goOnline();
  await expect.poll(async () => (await listItems(user))[0].events?.length).toBe(2);

  const otherDevice = await createDevice();
  await otherDevice.open(`/gear/${rope.id}`, user);
  await expect(getRow(otherDevice.page, 'Hard fall')).toBeVisible();
  await expect(otherDevice.page.getByText('Inspect before use')).toHaveCount(0);
});

test('splitting old slings off puts their warning on the checklist', async ({
  device,
  page,
  user,
}) => {
  const slings = await addItem(user, { name: 'Sling', gearType: 'sling', quantity: 6 });
  const outing = await planOuting(user);
  await getData(
    user.api.PUT('/outings/{id}/gear/{gearItemId}', {
      params: { path: { id: outing.id, gearItemId: slings.id } },
      body: { quantity: 6, packed: false },
    }),
  );
  await device.open('/gear', user);
  await page.getByRole('button', { name: /0 of 1 packed/ }).waitFor();

  await getRow(page, 'Sling').click();
  await pressButton(page, 'More options');
  await getRow(page, 'Split').click();
  await waitForSheet(page);
  await fillField(page, 'Serial number', '12 020 AA 2365');
  await pressButton(page, 'Use this date');
  await pressButton(page, 'Split off 1 of 6');
  await page.getByText('Split off 1 as a separate item').waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /0 of 2 packed/ }).click();

  await expect(page.getByRole('checkbox', { name: /^Sling.*Expired 20 Jan 2022/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Sling, ×5/ })).toBeVisible();
});

test('Undo takes back the items of the starter list', async ({ device, page, user }) => {
  await device.open('/gear', user);
  await pressButton(page, 'Pick from a starter list');
  await page.getByRole('checkbox', { name: /^Harness/ }).click();
  await pressButton(page, /^Add 1 item/);

  await pressButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Import a spreadsheet' })).toBeVisible();
  await expect.poll(() => listItems(user)).toEqual([]);
});
