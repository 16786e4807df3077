import { expect, test } from './support';
import { getChecklistPath, listItem } from './support/checklists';
import { planOuting, requestToJoin } from './support/outings';

test('a double tap on Accept accepts one requester', async ({ device, page, signUp, user }) => {
  const outing = await planOuting(user);
  await requestToJoin(await signUp({ displayName: 'Ada First' }), outing.id);
  await requestToJoin(await signUp({ displayName: 'Ben Second' }), outing.id);
  await device.open(`/outings/${outing.id}`, user);
  const acceptButtons = page.getByRole('button', { name: /^Accept / });

  await device.doubleTap(acceptButtons.first());

  await expect(acceptButtons).toHaveCount(1);
});

test('a double tap on Join leaves the request open', async ({ device, page, signUp, user }) => {
  const outing = await planOuting(await signUp());
  await device.open(`/outings/${outing.id}`, user);

  await device.doubleTap(page.getByRole('button', { name: 'Join', exact: true }));

  await expect(page.getByRole('button', { name: /^Withdraw/ })).toBeVisible();
});

test('a double tap in "To pack" ticks one item', async ({ device, page, user }) => {
  const outing = await planOuting(user);
  for (const name of ['Axe', 'Crampons', 'Helmet']) await listItem(user, outing, { name });
  await device.open(getChecklistPath(outing), user);
  await page.getByText(/^To pack/).click();

  await device.doubleTap(page.getByRole('checkbox', { name: /^Axe/ }));

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
});

test('a double tap on a stepper counts twice', async ({ device, page, user }) => {
  await device.open('/gear', user);
  await page.getByRole('button', { name: 'Add gear' }).click();

  await device.doubleTap(page.getByRole('button', { name: 'Increase quantity' }));

  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('3');
});

test('a double tap that opens a sheet leaves it open', async ({ device, page, user }) => {
  const outing = await planOuting(user);
  await device.open(`/outings/${outing.id}`, user);

  await device.doubleTap(page.getByRole('button', { name: 'More actions' }));
  await page.getByRole('button', { name: 'Cancel outing' }).click();

  await expect(page.getByRole('alertdialog')).toBeVisible();
});
