import { expect, test } from '../support';
import { createItem, getChecklistPath, getSheetButton, getWeightCard } from '../support/checklists';
import { planOuting } from '../support/outings';

test('acceptance 2: a 600 g harness and four 60 g carabiners total 840 g', async ({
  device,
  page,
  user,
}) => {
  await createItem(user, { name: 'Harness', weightG: 600, quantity: 1 });
  await createItem(user, { name: 'Carabiner', weightG: 60, quantity: 4 });
  await device.open(getChecklistPath(await planOuting(user)), user);

  await page.getByRole('button', { name: 'Add gear' }).click();
  await page.getByRole('checkbox', { name: /^Harness/ }).click();
  await page.getByRole('checkbox', { name: /^Carabiner/ }).click();
  await getSheetButton(page, /^Add 2 items/).click();

  await expect(getWeightCard(page)).toContainText('Total weight840 g');
});
