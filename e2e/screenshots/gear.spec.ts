import { expect, test } from '../support';
import { addItem, editItem, fillField, getRow, pressButton, waitForSheet } from '../support/gear';

test('inventory', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page.getByRole('button', { name: /^Packing for/ }).waitFor();
  await capture('gear');

  await page.getByRole('radio', { name: /^Needs attention/ }).click();
  await capture('gear-attention');

  await editItem(page, 'Alpine harness');
  await capture('gear-edit');

  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await capture('gear-delete');
});

test('search and menu', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page.getByRole('searchbox').fill('paraglider');
  await capture('gear-no-match');

  await pressButton(page, 'More options');
  await capture('gear-menu');
});

test('adding gear', async ({ device, page, capture, user }) => {
  await device.open('/gear', user);
  await page.getByRole('button', { name: 'Add gear' }).waitFor();
  await capture('gear-empty');

  await pressButton(page, 'Add gear');
  await waitForSheet(page);
  await fillField(page, 'Weight of one', '60000');
  await pressButton(page, 'Save');
  await capture('gear-add-invalid');

  await fillField(page, 'Weight of one', '');
  await fillField(page, 'Name', 'Sli');
  await capture('gear-add');

  await pressButton(page, 'Sling');
  await page.getByRole('textbox', { name: 'Weight of one' }).hover();
  await page.mouse.wheel(0, 400);
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport();
  await getRow(page, 'First used').click();
  await waitForSheet(page);
  await fillField(page, 'Year', '2024');
  await page.getByRole('radio', { name: 'Jun' }).click();
  await capture('gear-month');

  await pressButton(page, 'Set to June 2024');
  await page.getByRole('textbox', { name: 'Year' }).waitFor({ state: 'hidden' });
  await waitForSheet(page);
  await fillField(page, 'Serial number', '24C0123456789');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await capture('gear-age');

  await pressButton(page, 'Save and add another');
  await page.getByText('Added Sling').waitFor();
  await page
    .getByRole('radiogroup', { name: 'Category' })
    .getByRole('radio', { name: 'Rope' })
    .click();
  await fillField(page, 'Name', 'Old faithful');
  await capture('gear-add-another');

  await getRow(page, 'What is it').click();
  await capture('gear-types');
});

test('starter list', async ({ device, page, capture, user }) => {
  await device.open('/gear', user);
  await pressButton(page, 'Pick from a starter list');
  await page.getByRole('checkbox', { name: 'Alpinism' }).click();
  await capture('gear-starter');

  await getRow(page, 'Add \\d+ items').click();
  await getRow(page, 'Harness').waitFor();
  await capture('gear-estimates');
});

test('loading and error', async ({ device, page, capture, user }) => {
  await device.failRequests('/gear/changes');
  const releaseRequests = await device.holdRequests('/gear/changes');
  await device.open('/gear', user);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('gear-loading');

  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('gear-error');
});

test('pending and refused edits', async ({ device, page, capture, user }) => {
  await addItem(user, { gearType: 'harness' });
  await addItem(user, { name: 'Quickdraw', quantity: 12, weightG: 95, expiresOn: '2020-05-02' });
  await device.open('/gear', user);
  await editItem(page, 'Harness');
  await device.goOffline();
  await fillField(page, 'Name', 'Lightweight ski mountaineering harness with ice clipper slots');
  await pressButton(page, 'Save');
  await capture('gear-item-pending');
  await pressButton(page, 'Back');
  await capture('gear-pending');

  await device.failRequests(/^\/gear\/./, { status: 422, message: 'Check the name.' });
  await device.goOnline();
  await pressButton(page, '1 change not saved');
  await getRow(page, 'Edit:').click();
  await capture('gear-revision');
});
