import { expect, getData, isolatedTest } from '../support';
import { getWeightCard } from '../support/checklists';
import { WINTER_DAY } from '../support/conditions';
import { fillField, pressButton, waitForSheet } from '../support/gear';
import { pressSheetButton } from '../support/journeys';
import { emptyCatalog, fillPilatus } from '../support/summits';

isolatedTest(
  'on an empty catalog and offline, a new user packs for a winter outing on their own peak',
  async ({ device, page, user, signUp, signInSeeded, createDevice }) => {
    await emptyCatalog(await signInSeeded('moderator@example.com'));
    // The phone knows that both lists are empty only once they have loaded.
    await device.open('/outings', user);
    await page.getByRole('button', { name: 'Plan an outing' }).waitFor();
    await page.getByRole('tab', { name: 'Gear' }).click();
    await page.getByRole('heading', { name: 'Know what you carry' }).waitFor();
    await device.goOffline();

    await pressButton(page, 'Add gear');
    await waitForSheet(page);
    await fillField(page, 'Name', 'Old helmet');
    await fillField(page, 'Weight of one', '350');
    await page.getByRole('button', { name: /^Expiry date/ }).click();
    await device.answerPicker('2020-05-02');
    await pressSheetButton(page, /^Save$/);

    await page.getByRole('tab', { name: 'Outings' }).click();
    await pressButton(page, 'Plan an outing');
    await page.getByRole('button', { name: /^Summit,/ }).click();
    await page.getByRole('searchbox', { name: 'Search summits' }).fill('Pilatus');
    await pressSheetButton(page, 'Add your own peak');
    await fillPilatus(page);
    await pressSheetButton(page, 'Save peak');
    await page.getByRole('button', { name: /^Date,/ }).click();
    await device.answerPicker(WINTER_DAY);
    await pressButton(page, 'Save outing');

    await page.getByRole('button', { name: /^Gear checklist/ }).click();
    await pressButton(page, 'Start with the essentials');
    await pressSheetButton(page, /^I have all/);
    await expect(page.getByRole('checkbox', { name: /^Crampons/ })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /^Ice axe/ })).toBeVisible();
    await pressButton(page, 'Add gear');
    await page.getByRole('checkbox', { name: /^Old helmet/ }).click();
    await pressSheetButton(page, /^Add 1 item/);
    await expect(getWeightCard(page)).toHaveAccessibleName(/\d\.\d+ kg, 0 of \d+ packed/);
    await expect(page.getByTestId('warning-banner')).toContainText(/Old helmet.*expired/i);

    await device.goOnline();
    const listOutings = async () => (await getData(user.api.GET('/outings'))).items;
    await expect.poll(listOutings).toMatchObject([
      {
        startAt: `${WINTER_DAY}T06:00:00Z`,
        summit: { name: 'Pilatus', countryCode: 'CH', difficulty: null },
      },
    ]);
    const [{ id = '', summitId = '' } = {}] = await listOutings();
    const partner = await signUp();
    const { invitationCode: code = '' } = await getData(
      user.api.PUT('/outings/{id}/invitation', { params: { path: { id } } }),
    );
    await getData(partner.api.POST('/invitations/redeem', { body: { code } }));
    await getData(
      user.api.PATCH('/outings/{id}/participations/{userId}', {
        params: { path: { id, userId: partner.user.id } },
        body: { status: 'accepted' },
      }),
    );

    const partnerDevice = await createDevice();
    await partnerDevice.open(`/summits/${summitId}`, partner);
    await expect(partnerDevice.page.getByRole('heading', { name: 'Pilatus' })).toBeVisible();

    const strangerDevice = await createDevice();
    await strangerDevice.open(`/summits/${summitId}`, await signUp());
    await expect(strangerDevice.page.getByText('This summit could not be found.')).toBeVisible();
  },
);
