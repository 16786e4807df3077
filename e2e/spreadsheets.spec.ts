import { readFileSync } from 'node:fs';

import { expect, getData, test } from './support';
import { chooseMenuAction, createItem, fetchEntries, getChecklistPath } from './support/checklists';
import { planOuting } from './support/outings';
import { chooseSpreadsheet, SAMPLE_DIRECTORY } from './support/spreadsheets';

const SAMPLE_PATH = `${SAMPLE_DIRECTORY}/lighterpack-export.csv`;

test('an offline import reaches the server as items and a kit', async ({ device, page, user }) => {
  await device.open('/gear', user);
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"kits"')));
  await device.goOffline();
  await chooseSpreadsheet(page, SAMPLE_PATH);
  await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  await page.getByRole('button', { name: 'Add 6 items' }).click();
  await expect(page.getByText('Added 6 items')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await getData(user.api.GET('/kits'))).items[0]?.entries)
    .toHaveLength(5);
  expect((await getData(user.api.GET('/gear'))).items).toHaveLength(6);
});

test('an exported inventory imports as already owned', async ({ device, page, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page
    .getByRole('button', { name: /more|options/i })
    .first()
    .click();
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: /^Export/ })
    .or(page.getByRole('menuitem', { name: /^Export/ }))
    .click();
  const buffer = readFileSync(await (await download).path());
  await device.open('/gear/import');
  await chooseSpreadsheet(page, { name: 'export.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByRole('button', { name: 'Nothing new to add' })).toBeVisible();
});

test('a changed register updates its items, and lifts a warning only with a tick', async ({
  device,
  page,
  user,
}) => {
  const register = readFileSync(`${SAMPLE_DIRECTORY}/register.csv`, 'utf8');
  const changedRegister = register.replace(',170,', ',165,').replace('Retired', 'ok');
  const getItems = async () =>
    (await getData(user.api.GET('/gear'))).items.sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  const chooseText = async (text) => {
    await device.open('/gear/import');
    await chooseSpreadsheet(page, {
      name: 'Rack.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
    await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  };
  await device.open('/gear', user);
  await chooseText(register);
  await expect(page.getByText('2 items will have a warning')).toBeVisible();
  await page.getByRole('button', { name: 'Add 3 items' }).click();
  await expect(page.getByText('Added 3 items')).toBeVisible();

  await chooseText(changedRegister);
  await expect(page.getByText('Weight: 170 g → 165 g')).toBeVisible();
  await page.getByRole('button', { name: 'Update 1 item' }).click();
  await expect.poll(getItems).toMatchObject([
    { name: 'Beal Joker 9.1', condition: 'retire' },
    { name: 'Edelrid Jay', manufacturedOn: '2012-03-01', events: [{ kind: 'inspection_passed' }] },
    { name: 'Petzl Sirocco', weightG: 165 },
  ]);

  await chooseText(changedRegister);
  await page.getByRole('checkbox', { name: /Condition: Retire → Good/ }).click();
  await page.getByRole('button', { name: 'Update 1 item' }).click();
  await expect.poll(async () => (await getItems())[0].condition).toBe('good');
  expect((await getData(user.api.GET('/kits'))).items).toHaveLength(1);
});

test('Undo takes back an import, and keeps a warning and another phone’s edit', async ({
  device,
  page,
  user,
}) => {
  const rope = await createItem(user, { name: 'Rope', gearType: 'rope', weightG: 3000 });
  const helmet = await createItem(user, { name: 'Helmet', gearType: 'helmet', weightG: 240 });
  const text = 'Item,g,Status\nRope,3100,Retired\nHelmet,250,worn\nSling,40,ok';
  const getItems = async () =>
    (await getData(user.api.GET('/gear'))).items.sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  await device.open('/gear/import', user);
  await chooseSpreadsheet(page, {
    name: 'Rack.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  const releaseReverts = await device.holdRequests('/gear/batch-revert');
  const revertRequest = page.waitForRequest('**/gear/batch-revert');
  await page.getByRole('button', { name: 'Add 1, update 2' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Rope · Marked retire');
  await page.getByRole('button', { name: 'Keep warning' }).click();
  await revertRequest;
  await getData(
    user.api.PATCH('/gear/{id}', { params: { path: { id: helmet.id } }, body: { weightG: 245 } }),
  );
  await releaseReverts();

  await expect.poll(getItems).toMatchObject([
    { id: helmet.id, weightG: 245, condition: 'good' },
    { id: rope.id, weightG: 3000, condition: 'retire' },
  ]);
  expect((await getData(user.api.GET('/kits'))).items).toEqual([]);
});

test('Undo of a list pasted onto a checklist also takes back its gear', async ({
  device,
  page,
  user,
}) => {
  const rope = await createItem(user, { name: 'Rope', gearType: 'rope' });
  const outing = await planOuting(user);
  await device.open(getChecklistPath(outing), user);
  await chooseMenuAction(page, 'Paste a list');
  await page.getByLabel('Your list').fill('Item\tStatus\nRope\tQuarantine\nSling\tok');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('radio', { name: 'Own' }).click();
  await device.goOffline();
  await page.getByRole('button', { name: 'Add 2 items' }).click();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Remove warning' }).click();
  await expect(page.getByText('Undone.')).toBeVisible();
  const lastResponse = page.waitForResponse(
    (response) =>
      response.request().method() === 'POST' && response.url().endsWith('/batch-delete'),
  );
  await device.goOnline();
  await lastResponse;

  const { items } = await getData(user.api.GET('/gear'));
  expect(items).toMatchObject([{ id: rope.id }]);
  expect(items[0].needsInspection).toBeUndefined();
  expect(await fetchEntries(user, outing)).toEqual([]);
});

test('a workbook imports from the chosen sheet', async ({ device, page, user }) => {
  await device.open('/gear/import', user);
  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/register.xlsx`);
  await page.getByRole('radio', { name: 'Retired' }).click();
  await page.getByRole('button', { name: 'Add 1 item' }).click();

  await expect
    .poll(async () => (await getData(user.api.GET('/gear'))).items)
    .toMatchObject([{ name: 'Beal Joker 9.1', condition: 'retire' }]);
});

test('an unmapped status reaches the server as a flag for inspection', async ({
  device,
  page,
  user,
}) => {
  await device.open('/gear/paste', user);
  await page.getByLabel('Your list').fill('Item\tStatus\nGrey rope\task the club');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Add 1 item' }).click();

  await expect(page.getByText('Added 1 item')).toBeVisible();
  await expect
    .poll(async () => (await getData(user.api.GET('/gear'))).items)
    .toMatchObject([{ needsInspection: true }]);
});

test('a list pasted onto a checklist uses owned gear, and adds nothing twice', async ({
  device,
  page,
  user,
}) => {
  const helmet = await createItem(user, { name: 'Sirocco', gearType: 'helmet', weightG: 170 });
  const outing = await planOuting(user);
  const pasteList = async () => {
    await chooseMenuAction(page, 'Paste a list');
    await page.getByLabel('Your list').fill('- [ ] Helmet (240g)\n- [ ] 2 ice screws 85 g');
    await page.getByRole('button', { name: 'Preview' }).click();
  };
  await device.open(getChecklistPath(outing), user);
  await pasteList();
  await page.getByRole('radio', { name: 'Borrow' }).click();
  await page.getByRole('button', { name: 'Add 2 items' }).click();

  await expect.poll(() => fetchEntries(user, outing)).toHaveLength(2);
  expect(await fetchEntries(user, outing)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ gearItemId: helmet.id }),
      expect.objectContaining({
        quantity: 2,
        item: expect.objectContaining({ acquisition: 'borrow', weightG: 85 }),
      }),
    ]),
  );
  expect((await getData(user.api.GET('/gear'))).items).toMatchObject([{ weightG: 170 }]);
  await pasteList();
  await expect(page.getByRole('button', { name: 'Nothing new to add' })).toBeVisible();
});
