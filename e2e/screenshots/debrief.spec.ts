import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { isolatedTest, test, type TestUser } from '../support';
import { getChecklistPath, listItem, putEntry, type ItemFields } from '../support/checklists';
import { fillField, pressButton, waitForSheet } from '../support/gear';
import { getInstantInDays, planOuting } from '../support/outings';

const SECONDS_PER_DAY = 86_400;
const OWNED_ITEMS: ItemFields[] = [
  { name: 'Ice screw', gearType: 'ice-screw', weightG: 110, quantity: 3 },
  {
    name: 'Blue half rope 60 m',
    category: 'rope',
    gearType: 'rope',
    weightG: 2520,
    expiresOn: '2100-01-01',
  },
  {
    name: 'Gas cartridge',
    category: 'camping',
    gearType: 'fuel',
    weightG: 380,
    isConsumable: true,
  },
  { name: 'Camera', category: 'other', weightG: 320 },
];
const UNOWNED_ITEMS = [
  {
    acquisition: 'rent',
    name: 'Ice axe',
    gearType: 'ice-axe',
    category: 'protection',
    weightG: 450,
  },
  {
    acquisition: 'buy',
    name: 'Glacier glasses',
    gearType: 'glacier-glasses',
    category: 'clothing',
    weightG: 40,
  },
] as const;

async function planListedOuting(user: TestUser, packed: boolean): Promise<Schemas['Outing']> {
  const outing = await planOuting(user, { startAt: getInstantInDays(1) });
  for (const fields of OWNED_ITEMS) await listItem(user, outing, fields, { packed: true });
  for (const fields of UNOWNED_ITEMS) {
    const unownedItem = { ...fields, isConsumable: false, isWeightEstimated: true };
    await putEntry(user, outing, { id: randomUUID(), quantity: 1 }, { unownedItem, packed });
  }
  return outing;
}

test('gear to get', async ({ device, page, user, capture }) => {
  await device.open(getChecklistPath(await planListedOuting(user, false)), user);
  await page.getByRole('radio', { name: 'To get 2' }).waitFor();
  await capture('checklist-unowned');
  await page.getByRole('radio', { name: 'To get 2' }).click();
  await capture('checklist-to-get');
  await pressButton(page, 'Options for Glacier glasses');
  await waitForSheet(page);
  await capture('checklist-unowned-entry');
  await pressButton(page, 'Edit name, weight or how you get it');
  await page.getByRole('radio', { name: 'Borrow' }).waitFor();
  await capture('checklist-unowned-form');
});

test('a needed essential', async ({ device, page, user, capture }) => {
  await device.open(getChecklistPath(await planOuting(user)), user);
  await pressButton(page, /suggestions$/);
  await waitForSheet(page);
  await capture('checklist-suggestions-unowned');
  await pressButton(page, 'I need one: Helmet');
  await page.getByRole('button', { name: 'Rent it' }).waitFor();
  await capture('checklist-acquisition-menu');
});

isolatedTest('the debrief', async ({ device, page, user, capture, advanceClock }) => {
  const outing = await planListedOuting(user, true);
  await advanceClock(3 * SECONDS_PER_DAY);
  await device.open(`/outings/${outing.id}`, user);
  await pressButton(page, 'Mark completed');
  await page.getByRole('radio', { name: 'Turned back' }).click();
  await fillField(page, 'Conditions', 'Bare ice on the summit ridge, and wind from 10:00.');
  await capture('debrief-result');
  await pressButton(page, 'Complete');
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  await capture('debrief');

  for (const [name, outcome] of [
    ['Ice screw', 'Lost'],
    ['Blue half rope 60 m', 'Took a fall'],
  ]) {
    await page.getByRole('group', { name }).getByRole('checkbox', { name: outcome }).click();
  }
  await capture('debrief-marked');
  await pressButton(page, 'Save 2 changes');
  await page.getByText('2 items marked').waitFor();
  await capture('debrief-outing');
  await page.getByText('2 items marked').click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('debrief-saved');
});
