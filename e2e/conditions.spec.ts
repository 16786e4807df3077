import type { Page } from '@playwright/test';

import { expect, getData, test } from './support';
import { getChecklistPath } from './support/checklists';
import { listWinterGear, planWinterHike, WINTER_DAY } from './support/conditions';
import { addPartner, findSummit } from './support/outings';

/** Counts the checklist rows that end above the footer's buttons. */
async function countRowsOnScreen(page: Page): Promise<number> {
  const footerBox = await page.getByRole('button', { name: 'Add gear' }).boundingBox();
  const rows = await page.getByRole('checkbox').all();
  const rowBoxes = await Promise.all(rows.map((row) => row.boundingBox()));
  return rowBoxes.filter((box) => box && footerBox && box.y + box.height < footerBox.y).length;
}

test('a winter hike planned offline keeps its route, grade, return and conditions', async ({
  device,
  page,
  user,
}) => {
  const summit = await findSummit(user, 'Ben Nevis');
  await device.open(`/outing-editor?summitId=${summit.id}`, user);
  await page.getByRole('button', { name: /^Date,/ }).click();
  await device.answerPicker(WINTER_DAY);
  await device.goOffline();

  await page.getByRole('button', { name: /^Expected return,/ }).click();
  await device.answerPicker('17:30');
  await page.getByRole('textbox', { name: 'Route' }).fill('Ledge Route');
  await page.getByRole('radio', { name: 'PD', exact: true }).click();
  await page.getByRole('radio', { name: 'Hut', exact: true }).click();
  await page.getByRole('button', { name: 'Save outing' }).click();
  await expect(page.getByText('You expect to be down at 17:30, after dark.')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await getData(user.api.GET('/outings'))).items)
    .toMatchObject([
      {
        routeName: 'Ledge Route',
        difficulty: 'PD',
        expectedReturnTime: '17:30',
        overnight: 'hut',
        hasSnow: null,
      },
    ]);
});

test('choosing a tent in the suggestions tells a partner that nobody brings one', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
}) => {
  const partner = await signUp();
  const outing = await planWinterHike(user);
  await addPartner(user, partner, outing.id);
  const partnerDevice = await createDevice();
  await partnerDevice.open(`${getChecklistPath(outing)}?view=team`, partner);
  await partnerDevice.page.getByText('Nobody is bringing').waitFor();
  await device.open(getChecklistPath(outing), user);

  await page.getByRole('button', { name: /suggestions$/ }).click();
  await page.getByRole('radio', { name: 'Tent' }).click();

  await expect(
    partnerDevice.page.getByRole('button', { name: 'I’ll bring it: Tent' }),
  ).toBeVisible();
});

test('a checklist with a warning shows five rows without scrolling', async ({
  device,
  page,
  user,
}) => {
  const outing = await planWinterHike(user);
  await listWinterGear(user, outing);

  await device.open(getChecklistPath(outing), user);
  await page.getByTestId('warning-banner').waitFor();

  await expect.poll(() => countRowsOnScreen(page)).toBeGreaterThanOrEqual(5);
});
