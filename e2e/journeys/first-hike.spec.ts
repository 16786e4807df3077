import { expect, test } from '../support';
import { getWeightCard } from '../support/checklists';
import { fillField, pressButton } from '../support/gear';
import { pressSheetButton, signUpByForm, startOuting } from '../support/journeys';
import { pickDateInDays } from '../support/outings';

test('a beginner signs up, plans a hike, packs for it and tells someone at home', async ({
  device,
  page,
}) => {
  await signUpByForm(device, { name: 'Nora Berg', level: 'Beginner' });
  await startOuting(page, 'Rigi');
  await pickDateInDays(device, 6);
  await fillField(page, 'Meeting point', 'Vitznau pier');
  await pressButton(page, 'Save outing');

  await page.getByRole('button', { name: /^Gear checklist/ }).click();
  await pressButton(page, 'Start with the essentials');
  await pressSheetButton(page, /^I have all/);
  await page.getByRole('checkbox', { name: /^Headlamp/ }).click();
  await expect(getWeightCard(page)).toHaveAccessibleName(/ kg, 1 of \d+ packed/);

  await pressButton(page, 'Options for Headlamp');
  await pressButton(page, 'Edit weight, condition or expiry');
  await fillField(page, 'Weight of one', '75');
  await pressSheetButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: /^Headlamp, 75 g/ })).toBeChecked();

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /^Share trip plan/ }).click();
  await pressSheetButton(page, 'Share');
  expect(await device.readSharedText()).toContain('Meeting point: Vitznau pier');
});
