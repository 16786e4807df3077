import { test } from '../support';
import { addItem, getRow, passInspection, pressButton, waitForSheet } from '../support/gear';

test('an item with a history', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page.getByRole('searchbox').fill('half rope');
  await getRow(page, 'Blue half rope').click();
  await page.getByText('Days out').waitFor();
  await capture('gear-item');

  await getRow(page, 'Hard fall').click();
  await capture('gear-event-menu');

  await pressButton(page, 'Close');
  await pressButton(page, 'Log an event');
  await waitForSheet(page);
  await page.getByRole('radio', { name: 'Damage' }).click();
  await capture('gear-event');
});

test('an untyped item', async ({ device, page, capture, user }) => {
  const item = await addItem(user, {
    name: 'The blue ones that Jonas found under the Hörnli hut in 2019',
    quantity: 6,
    notes: 'Marked with red tape.',
    serialNumber: '19F0123456789',
    lentTo: 'Jonas',
    lentUntil: '2099-01-20',
  });
  await device.open(`/gear/${item.id}`, user);
  await getRow(page, 'What is it').waitFor();
  await capture('gear-item-untyped');

  await pressButton(page, 'More options');
  await capture('gear-item-menu');

  await pressButton(page, 'Change the loan');
  await capture('gear-loan');

  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await getRow(page, 'Split').click();
  await capture('gear-split');
});

test('expired and missing items', async ({ device, page, capture, user }) => {
  const item = await addItem(user, { gearType: 'harness', manufacturedOn: '2012-03-01' });
  await device.open(`/gear/${item.id}`, user);
  await page.getByText('Days out').waitFor();
  await capture('gear-item-expired');

  await device.open(`/gear/${user.user.id}`);
  await page.getByRole('button', { name: 'Go back' }).waitFor();
  await capture('gear-item-missing');
});

test('a full inspection', async ({ device, page, capture, user }) => {
  await addItem(user, { gearType: 'harness' });
  await addItem(user, { name: 'Quickdraw', gearType: 'quickdraw', quantity: 12, weightG: 95 });
  await device.open('/gear', user);
  await pressButton(page, 'More options');
  await getRow(page, 'Inspect my gear').click();
  await page.getByText('1 of 2').waitFor();
  await capture('gear-inspection');

  await passInspection(page);
  await page.getByText('2 of 2').waitFor();
  await pressButton(page, 'Failed');
  await capture('gear-inspection-failed');

  await pressButton(page, 'Retire');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('gear-inspection-done');
});
