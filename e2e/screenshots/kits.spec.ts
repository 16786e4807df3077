import { test } from '../support';
import { addItem, getRow, pressButton } from '../support/gear';

test('kits', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page.getByRole('tab', { name: 'Kits' }).click();
  await getRow(page, 'Glacier day').waitFor();
  await capture('kits');

  await getRow(page, 'Glacier day').click();
  await capture('kit-editor');

  await pressButton(page, 'Add gear');
  await page.getByRole('checkbox', { name: /^Belay device/ }).click();
  await capture('gear-picker');

  await getRow(page, 'Add 1 item').click();
  await getRow(page, 'Belay device').click();
  await capture('kit-entry');
});

test('no kits', async ({ device, page, capture, user }) => {
  await addItem(user);
  await device.open('/gear', user);
  await page.getByRole('tab', { name: 'Kits' }).click();
  await page.getByRole('button', { name: 'Make a kit' }).waitFor();
  await capture('kits-empty');

  await pressButton(page, 'Make a kit');
  await pressButton(page, 'Save');
  await capture('kit-editor-invalid');
});
