import { expect, isolatedTest, test } from './support';
import { expectMapCenter, searchMap, waitForMap } from './support/map';

test('opens a summit from its pin', async ({ device, page, user, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.3606, longitude: 138.7274 });
  await device.open('/', user);
  await page.getByRole('button', { name: 'Near me' }).click();
  await expectMapCenter(page, '35.36,138.73');
  await page.getByRole('button', { name: /^Mount Fuji/ }).waitFor();
  await waitForMap(page);

  // The map centers between the chips and the sheet.
  await page.mouse.click(195, 328);

  await expect(page.getByRole('heading', { name: 'Mount Fuji' })).toBeVisible();
});

test('lists the guides of a town from their pin', async ({ device, page, user }) => {
  await device.open('/', user);
  await searchMap(page, 'Chamonix', /^Chamonix.*France/);
  await expectMapCenter(page, '45.92,6.87');

  await expect(async () => {
    await page.mouse.click(195, 328);
    await expect(page.getByText('Nearest to Chamonix')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });

  await expect(page.getByRole('button', { name: /^Élise Ravanel, Chamonix/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marc Perrin, Chamonix/ })).toBeVisible();
});

test('opens a guide from their pin', async ({ device, page, user }) => {
  await device.open('/', user);
  await searchMap(page, 'Saas-Fee', /^Saas-Fee, Valais/);
  await expectMapCenter(page, '46.11,7.93');

  await expect(async () => {
    await page.mouse.click(195, 328);
    await expect(page.getByRole('heading', { name: 'Ingrid Zurbriggen' })).toBeVisible({
      timeout: 3000,
    });
  }).toPass();
});

test('opens a loaded summit after an offline restart', async ({ device, page, user }) => {
  await device.open('/', user);
  await page.getByRole('button', { name: /^Dufourspitze/ }).waitFor();
  await device.goOffline();
  await page.reload();

  await page.getByRole('button', { name: /^Dufourspitze/ }).click();

  await expect(page.getByRole('heading', { name: 'Dufourspitze' })).toBeVisible();
});

isolatedTest('finds a summit that a moderator added', async ({ device, page, signInSeeded }) => {
  await device.open('/moderation/summits/edit', await signInSeeded('moderator@example.com'));
  const values = {
    Name: 'Mount Hunter',
    Region: 'Alaska Range',
    'Altitude in meters': '4442',
    Latitude: '62.9509',
    Longitude: '-151.0915',
  };
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await expect(page.getByRole('textbox', { name: 'Time zone' })).toHaveAttribute(
    'placeholder',
    'America/Anchorage',
  );
  await page.getByRole('radio', { name: 'TD' }).click();
  await page.getByRole('radio', { name: 'Mountaineering' }).click();
  await page.getByRole('button', { name: 'Save summit' }).click();

  await searchMap(page, 'hunter', /^Mount Hunter, 4,442 m, grade TD/);

  await expect(page.getByText('62.951 N 151.09')).toBeVisible();
});
