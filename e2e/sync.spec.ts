import { expect, getData, test } from './support';
import { fetchEntries, getChecklistPath, getWeightCard, listItem } from './support/checklists';
import { addItem, getRow, pressButton } from './support/gear';
import { addPartner, planOuting } from './support/outings';

test('a phone that stays on a checklist learns that the rope is retired', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user);
  await listItem(user, outing, { name: 'Rope' });
  const [{ gearItemId: id }] = await fetchEntries(user, outing);
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('checkbox').waitFor();

  await getData(
    user.api.PATCH('/gear/{id}', { params: { path: { id } }, body: { condition: 'retire' } }),
  );

  await expect(page.getByText(/retire/i).first()).toBeVisible();
});

test("a tick reaches the user's other phone", async ({ device, page, user, createDevice }) => {
  const outing = await planOuting(user);
  await listItem(user, outing, { name: 'Rope' });
  const otherDevice = await createDevice();
  for (const phone of [device, otherDevice]) await phone.open(getChecklistPath(outing), user);
  await getWeightCard(otherDevice.page).waitFor();

  await page.getByRole('checkbox').click();

  await expect(otherDevice.page.getByRole('checkbox')).toBeChecked();
});

test("a partner's private tick shows in Team", async ({ device, page, user, signUp }) => {
  const [outing, partner] = await Promise.all([planOuting(user), signUp()]);
  await addPartner(user, partner, outing.id);
  await listItem(partner, outing, { name: 'Helmet' });
  const [{ gearItemId }] = await fetchEntries(partner, outing);
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByText('0/1 packed').waitFor();

  const params = { path: { id: outing.id, gearItemId } };
  await getData(
    partner.api.PATCH('/outings/{id}/gear/{gearItemId}', { params, body: { packed: true } }),
  );

  await expect(page.getByText('1/1 packed')).toBeVisible();
});

test('an inventory that cannot refresh says how old it is, until it can', async ({
  device,
  page,
  user,
}) => {
  await addItem(user);
  await device.open('/gear', user);
  await getRow(page, 'Harness').waitFor();
  const restoreRequests = await device.failRequests('/gear/changes');
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);
  await page.reload();
  await page.getByText('Couldn’t refresh · updated 3 hours ago').waitFor();

  await restoreRequests();
  await pressButton(page, 'Refresh');

  await expect(page.getByText('Couldn’t refresh')).toBeHidden();
});
