import { expect, test } from './support';
import {
  chooseMenuAction,
  createItem,
  fetchEntries,
  getChecklistPath,
  getSheetButton,
  getWeightCard,
  listItem,
} from './support/checklists';
import {
  addPartner,
  getInstantInDays,
  pickDateInDays,
  pickMonch,
  planOuting,
  findSummit,
} from './support/outings';

const ROPE = { name: 'Glacier rope', gearType: 'rope', category: 'rope', weightG: 2400 } as const;

test('an empty inventory becomes a PD checklist in at most 12 taps, without typing', async ({
  device,
  page,
  user,
}) => {
  const summit = await findSummit(user, 'Weissmies');
  const outing = await planOuting(user, { summitId: summit.id });
  await device.open('/', user);
  const tapTargets = [
    page.getByRole('tab', { name: 'Outings' }),
    page.getByRole('button', { name: /^Weissmies/ }),
    page.getByRole('button', { name: /^Gear checklist/ }),
    page.getByRole('button', { name: /^\d+ suggestions$/ }),
    getSheetButton(page, /^I have all/),
  ];

  for (const target of tapTargets) await target.click();

  expect(summit.difficulty).toBe('PD');
  await expect(getWeightCard(page)).toHaveAccessibleName(/^Total weight 1\d\.\d\d kg/);
  await expect
    .poll(async () => (await fetchEntries(user, outing)).map((entry) => entry.item.gearType))
    .toEqual(
      expect.arrayContaining([
        'helmet',
        'harness',
        'crampons',
        'ice-axe',
        'rope',
        'headlamp',
        'water',
      ]),
    );
});

test('a checklist that was never opened is edited after an offline cold start, then synced', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user);
  await listItem(user, outing, { name: 'Harness' });
  await device.open('/feed', user);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"checklist"')),
  );
  await device.goOffline();

  await device.open(getChecklistPath(outing));
  await page.getByRole('checkbox', { name: /^Harness/ }).click();
  await page.getByRole('button', { name: 'Offline · 1 change saved on this phone' }).waitFor();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: /^Harness.*pending$/ })).toBeChecked();
  await device.goOnline();

  await expect.poll(() => fetchEntries(user, outing)).toMatchObject([{ packed: true }]);
});

test('an outing planned offline gets its checklist offline, and both sync', async ({
  device,
  page,
  user,
}) => {
  await createItem(user, { name: 'Harness', gearType: 'harness' });
  await device.open('/outing-editor', user);
  await pickMonch(page);
  await pickDateInDays(device, 7);
  await device.goOffline();

  await page.getByRole('button', { name: 'Save outing' }).click();
  await page.getByRole('button', { name: /^Gear checklist/ }).click();
  await page.getByRole('button', { name: /suggestions$/ }).click();
  await getSheetButton(page, 'Add 1 item · 600 g').click();
  await device.goOnline();

  await expect
    .poll(async () => {
      const outing = (await user.api.GET('/outings')).data?.items[0];
      return outing && fetchEntries(user, outing);
    })
    .toMatchObject([{ item: { name: 'Harness' } }]);
});

test('copying another outing’s list clears its ticks', async ({ device, page, user }) => {
  const source = await planOuting(user);
  await listItem(user, source, { name: 'Harness' }, { packed: true, quantity: 2 });
  const outing = await planOuting(user, { startAt: getInstantInDays(20) });
  await device.open(getChecklistPath(outing), user);

  await page.getByRole('button', { name: 'Copy from another outing' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Mönch/ })
    .click();
  await getSheetButton(page, /^Add 1 item/).click();

  await expect
    .poll(() => fetchEntries(user, outing))
    .toMatchObject([{ quantity: 2, packed: false }]);
});

test('a checklist saved as a kit keeps its quantities on another outing', async ({
  device,
  page,
  user,
}) => {
  const source = await planOuting(user);
  await listItem(user, source, { name: 'Socks', quantity: 3 }, { wornQuantity: 1 });
  const outing = await planOuting(user, { startAt: getInstantInDays(20) });
  await device.open(getChecklistPath(source), user);
  await chooseMenuAction(page, 'Save as a kit');
  await getSheetButton(page, /^Save/).click();
  await expect.poll(async () => (await user.api.GET('/kits')).data?.items).toHaveLength(1);

  await device.open(getChecklistPath(outing));
  await chooseMenuAction(page, 'Add a kit');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Mönch/ })
    .click();

  await expect
    .poll(() => fetchEntries(user, outing))
    .toMatchObject([{ quantity: 3, wornQuantity: 1 }]);
});

test.describe('team gear', () => {
  test('a partner’s expired rope and their tick reach my Team view without a refresh', async ({
    device,
    page,
    user,
    signUp,
    createDevice,
  }) => {
    const partner = await signUp({ displayName: 'Jonas' });
    const outing = await planOuting(user);
    await addPartner(user, partner, outing.id);
    await listItem(partner, outing, { ...ROPE, expiresOn: '2020-05-02' });
    const partnerDevice = await createDevice();
    const partnerPage = partnerDevice.page;
    await device.open(`${getChecklistPath(outing)}?view=team`, user);
    await partnerDevice.open(getChecklistPath(outing), partner);
    await expect(page.getByText('0/1 packed')).toBeVisible();
    await expect(page.getByText(ROPE.name)).toBeHidden();

    await partnerPage.getByRole('button', { name: `Options for ${ROPE.name}` }).click();
    await partnerPage.getByRole('switch', { name: /^Team gear/ }).click();
    await getSheetButton(partnerPage, 'Save').click();
    await expect(page.getByText('Expired 2 May 2020')).toBeVisible();
    await expect(page.getByTestId('warning-banner')).toBeVisible();

    await partnerPage.getByRole('checkbox', { name: ROPE.name }).click();
    await expect(page.getByText('1/1 packed')).toBeVisible();
  });

  test('the Team view opens offline and says how old it is', async ({
    device,
    page,
    user,
    signUp,
  }) => {
    const partner = await signUp();
    const outing = await planOuting(user);
    await addPartner(user, partner, outing.id);
    await listItem(partner, outing, ROPE, { isTeam: true });
    await device.open('/feed', user);
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.includes('"teamGear"')),
    );
    await device.goOffline();
    await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);

    await device.open(`${getChecklistPath(outing)}?view=team`);

    await expect(page.getByText(ROPE.name)).toBeVisible();
    await expect(page.getByText('Updated 3 hours ago', { exact: true })).toBeVisible();
  });
});
