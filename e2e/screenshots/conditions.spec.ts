import { test } from '../support';
import { getChecklistPath, getWeightCard } from '../support/checklists';
import { listWinterGear, planWinterHike } from '../support/conditions';

test('a winter outing', async ({ device, page, signUp, capture }) => {
  const user = await signUp({ level: 'beginner' });
  const outing = await planWinterHike(user, {
    routeName: 'Ledge Route',
    difficulty: 'PD',
    expectedReturnTime: '17:30',
  });
  await listWinterGear(user, outing);
  await device.open(`/outings/${outing.id}`, user);
  await page.getByRole('button', { name: /^Gear checklist/ }).waitFor();
  await capture('outing-winter');

  await page.getByRole('button', { name: /^Forecast and/ }).click();
  await capture('outing-forecast');

  await device.open(`/outing-editor?outingId=${outing.id}`);
  await page.getByRole('button', { name: /^Expected return/ }).waitFor();
  await capture('outing-editor-route');
  await page.getByText(/^The normal route/).scrollIntoViewIfNeeded();
  await capture('outing-editor-conditions');

  await device.open(getChecklistPath(outing));
  await getWeightCard(page).waitFor();
  await capture('checklist-winter');

  await page.getByRole('button', { name: /suggestions$/ }).click();
  await capture('checklist-winter-suggestions');
});
