import { expect, test } from '../support';
import { getWeightCard } from '../support/checklists';
import { fillField, pressButton } from '../support/gear';
import { pressSheetButton, signUpByForm, startOuting } from '../support/journeys';
import { getInstantInDays, pickDateInDays } from '../support/outings';
import { chooseSpreadsheet } from '../support/spreadsheets';

const SPREADSHEET = `Item;Weight (g);Qty;Expires
Harness;320;1;31.12.2099
Helmet;240;1;
Crampons;860;1;
Glacier rope;1260;1;25.05.2020
Gas stove;340;1;
`;

test('an alpinist imports a list and packs with two partners, partly offline', async ({
  device,
  page,
  signUp,
  createDevice,
}) => {
  await signUpByForm(device, { name: 'Mara Steiner', level: 'Advanced' });
  await page.getByRole('tab', { name: 'Gear' }).click();
  await pressButton(page, 'Import a spreadsheet');
  const buffer = Buffer.from(SPREADSHEET);
  await chooseSpreadsheet(page, { name: 'Glacier.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  await pressButton(page, 'Add 5 items');

  await startOuting(page, 'Mönch');
  await pickDateInDays(device, 10);
  await page.getByRole('button', { name: /^Last day,/ }).click();
  await device.answerPicker(getInstantInDays(11).slice(0, 10));
  await pressButton(page, 'Save outing');
  await pressButton(page, 'Invite');
  await pressSheetButton(page, 'Share invitation');
  const invitation = await device.readSharedText();
  await pressButton(page, 'Close');

  // Aiko follows the link. Jonas signs up and pastes the invitation.
  const aiko = await createDevice();
  await aiko.open(
    /(\/invitation\/\w+)/.exec(invitation)?.[1],
    await signUp({ displayName: 'Aiko' }),
  );
  await pressButton(aiko.page, 'Ask to join');
  await pressButton(page, 'Accept Aiko');
  const jonas = await createDevice();
  await signUpByForm(jonas, { name: 'Jonas', level: 'Intermediate' });
  await jonas.page.getByRole('tab', { name: 'Outings' }).click();
  await pressButton(jonas.page, 'Enter an invitation code');
  await fillField(jonas.page, 'Invitation code', invitation);
  await pressButton(jonas.page, 'Ask to join');
  await pressButton(page, 'Accept Jonas');

  await page.getByRole('button', { name: /^Gear checklist/ }).click();
  await page.getByRole('button', { name: 'Add a kit' }).waitFor();
  await device.goOffline();
  await pressButton(page, 'Add a kit');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Glacier/ })
    .click();
  await page.getByRole('checkbox', { name: /^Harness/ }).click();
  await pressButton(page, 'Options for Gas stove');
  await page.getByRole('radio', { name: 'Jonas' }).click();
  await pressSheetButton(page, 'Save');
  await expect(getWeightCard(page)).toHaveAccessibleName(
    /3\.02 kg, 1 of 5 packed, my load 2\.68 kg/,
  );
  await device.goOnline();

  await jonas.page.getByRole('button', { name: /^Gear checklist/ }).click();
  await jonas.page.getByRole('tab', { name: 'Team' }).click();
  await expect(jonas.page.getByText('Mara Steiner, carried by you')).toBeVisible();
  await expect(jonas.page.getByText('Expired 25 May 2020')).toBeVisible();
  await pressButton(jonas.page, 'I’ll bring it: Rope');
  await pressButton(jonas.page, 'I have it: add it to my gear');

  await page.getByTestId('warning-banner').click();
  await pressButton(page, 'Remove Glacier rope');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByRole('button', { name: 'I’ll bring it: Rope' })).toBeHidden();
  await expect(jonas.page.getByText('Expired 25 May 2020')).toBeHidden();
});
