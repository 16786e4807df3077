import { test } from '../support';
import { chooseSpreadsheet, SAMPLE_DIRECTORY } from '../support/spreadsheets';

test('profile and settings', async ({ device, page, capture, signInSeeded }) => {
  const user = await signInSeeded();
  for (const [path, expectedText, screenshotName] of [
    ['/profile', 'Completed outings', 'profile'],
    ['/profile/edit', 'Home area', 'profile-edit'],
    ['/settings', 'Appearance', 'settings'],
    ['/settings/password', 'New password', 'settings-password'],
    ['/settings/about', 'Data credits', 'settings-about'],
    ['/settings/delete', 'Before you go', 'settings-delete'],
    ['/settings/unsent', 'Everything is saved', 'unsent-changes-empty'],
  ]) {
    await device.open(path, user);
    await page.getByText(expectedText).first().waitFor();
    await capture(screenshotName);
  }
});

test("another climber's profile", async ({ device, page, capture, signInSeeded, signUp }) => {
  const user = await signUp({
    displayName: 'Maximiliane von Hohenzollern-Sigmaringen zu Oberammergau Jr.',
  });
  const path = `/climbers/${(await signInSeeded()).user.id}`;
  await device.open('/profile', user);
  await page.getByText('My bookings').waitFor();
  await capture('profile-new');

  const restoreRequests = await device.failRequests(/^\/users\/[^/]+$/);
  await device.open(path);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('climber-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Message' }).waitFor();
  await capture('climber');
});

test('unsent changes', async ({ device, page, capture, user }) => {
  const message = 'Your inventory is full. Delete an item to add another.';
  await device.failRequests('/gear/batch', { status: 422, code: 'inventory_full', message });
  await device.open('/gear/import', user);
  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/lighterpack-export.csv`);
  await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  await page.getByRole('button', { name: 'Add 6 items' }).click();
  await page.getByRole('button', { name: '2 changes not saved' }).click();
  await page.getByText('Depends on').waitFor();
  await capture('unsent-changes-failed');
});
