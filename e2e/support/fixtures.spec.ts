import { expect, getData, isolatedTest, test } from '.';

const DAY_SECONDS = 86_400;

test('a second device shares no session with the first', async ({ createDevice, device, user }) => {
  await device.open('/gear', user);
  const otherDevice = await createDevice();

  await otherDevice.open();

  await expect(device.page.getByRole('tab', { name: 'Gear' })).toBeVisible();
  await expect(otherDevice.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a page that was loaded offline reaches the API once online', async ({ device, user }) => {
  await device.goOffline();
  await device.open('/gear', user);
  await device.page.getByRole('tab', { name: 'Gear' }).waitFor();
  const response = device.page.waitForResponse('**/sync');

  await device.goOnline();

  expect((await response).status()).toBe(200);
});

isolatedTest(
  'the server and page clocks move together',
  async ({ advanceClock, device, signUp }) => {
    await device.open();

    await advanceClock(3 * DAY_SECONDS);

    const { api } = await signUp();
    const serverTime = Date.parse((await getData(api.GET('/me'))).createdAt);
    const pageTime = await device.page.evaluate(() => Date.now());
    expect(serverTime - Date.now()).toBeGreaterThan(2 * DAY_SECONDS * 1000);
    expect(Math.abs(pageTime - serverTime)).toBeLessThan(60_000);
  },
);
