import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { getChecklistPath } from './support/checklists';
import { listWinterGear } from './support/conditions';
import { openLink } from './support/homeContact';
import { planOuting } from './support/outings';

test('a shared invitation opens as a page', async ({ device, page, user }) => {
  await device.open(`/outings/${(await planOuting(user)).id}`, user);
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Share invitation' }).click();

  await openLink(page, await device.readSharedText());

  await expect(page.getByRole('link', { name: 'Open in Firnline' })).toHaveAttribute(
    'href',
    /^firnline:\/\/invitation\/\w{10}$/,
  );
});

test('a shared checklist opens as a page until it is revoked', async ({ device, page, user }) => {
  const outing = await planOuting(user);
  await listWinterGear(user, outing);
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('button', { name: 'Checklist options' }).click();
  await page.getByRole('button', { name: /^Share as a page/ }).click();
  await page.getByRole('button', { name: 'Share link' }).click();
  const pageUrl = /http\S+/.exec(await device.readSharedText())?.[0] ?? '';
  expect(await (await fetch(pageUrl)).text()).toContain('Crampons');

  await page.getByRole('button', { name: 'Revoke link' }).click();

  await expect.poll(async () => (await fetch(pageUrl)).status).toBe(404);
});

test('an outing is shared as a calendar file', async ({ device, page, user }) => {
  await device.open(`/outings/${(await planOuting(user)).id}`, user);
  await page.getByRole('button', { name: 'More actions' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Mönch\r\n');
});
