import { expect, isolatedTest as test } from '../support';
import { createItem, getChecklistPath, putEntry } from '../support/checklists';
import { fillField, passInspection, pressButton, waitForSheet } from '../support/gear';
import { addPartner, getInstantInDays, planOuting } from '../support/outings';

const SECONDS_PER_DAY = 86_400;

test('a rope that took a fall warns a partner until it passes an inspection', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
  advanceClock,
}) => {
  const partner = await signUp();
  const lastOuting = await planOuting(user, { startAt: getInstantInDays(1) });
  const nextOuting = await planOuting(user, { startAt: getInstantInDays(9) });
  await addPartner(user, partner, nextOuting.id);
  const rope = await createItem(user, {
    name: 'Blue rope',
    category: 'rope',
    gearType: 'rope',
    expiresOn: '2100-01-01',
  });
  await putEntry(user, lastOuting, rope, { packed: true });
  await putEntry(user, nextOuting, rope, { isTeam: true });
  const partnerDevice = await createDevice();
  await advanceClock(3 * SECONDS_PER_DAY);
  await partnerDevice.open(`${getChecklistPath(nextOuting)}?view=team`, partner);
  const partnerWarning = partnerDevice.page.getByText('Inspect before use', { exact: true });
  await expect(partnerDevice.page.getByText('Blue rope')).toBeVisible();

  await test.step('the owner debriefs offline', async () => {
    await device.open(`/outings/${lastOuting.id}`, user);
    await page.getByRole('button', { name: /^Gear checklist.*1 of 1 packed/ }).waitFor();
    await device.goOffline();
    await pressButton(page, 'Mark completed');
    await page.getByRole('radio', { name: 'Turned back' }).click();
    await fillField(page, 'Conditions', 'Bare ice on the ridge');
    await pressButton(page, 'Complete');
    await page
      .getByRole('group', { name: 'Blue rope' })
      .getByRole('checkbox', { name: 'Took a fall' })
      .click();
    await pressButton(page, 'Add a note');
    await waitForSheet(page);
    await fillField(page, 'What happened', 'Over an edge');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save 1 change');
    await expect(page.getByText('1 item marked')).toBeVisible();
    await expect(partnerWarning).toBeHidden();
  });

  await test.step('the history has the outing before it is sent', async () => {
    await device.open(`/gear/${rope.id}`);
    await expect(page.getByRole('button', { name: /^Mönch.*Turned back/ })).toBeVisible();
  });

  await test.step('the partner is warned on the next outing', async () => {
    await device.goOnline();
    await expect(partnerWarning).toBeVisible();
  });

  await test.step('the history has the fall and the outing', async () => {
    await device.open(`/gear/${rope.id}`);
    await expect(page.getByRole('button', { name: /^Hard fall.*Over an edge/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Mönch.*Turned back/ })).toBeVisible();
  });

  await test.step('a passed inspection clears the warning', async () => {
    await pressButton(page, 'Inspect');
    await passInspection(page);
    await expect(partnerWarning).toBeHidden();
  });
});
