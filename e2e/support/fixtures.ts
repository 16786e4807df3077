import { test as baseTest, expect, type Page } from '@playwright/test';

import { captureScreen } from './capture';
import { Device } from './device';
import { getPreviewUrl } from './preview';
import { startServer, type TestServer } from './server';
import { signInSeededUser, signUpUser, type SignUpFields, type TestUser } from './users';

const MAIN_ACCOUNT_EMAIL = 'lena@example.com';
const SERVER_FIXTURE_TIMEOUT_MS = 150_000;

interface TestFixtures {
  server: TestServer;
  /** Every device of the test. An error on one of them fails the test. */
  devices: Device[];
  /** The device that holds `page`. */
  device: Device;
  /** Creates another device, with storage of its own. */
  createDevice: () => Promise<Device>;
  /** A new, empty account. */
  user: TestUser;
  signUp: (fields?: SignUpFields) => Promise<TestUser>;
  /** Signs in an account of dev/accounts.json, which the worker's other tests share. */
  signInSeeded: (email?: string) => Promise<TestUser>;
  capture: (name: string, page?: Page) => Promise<void>;
}

async function provideServer(
  use: (server: TestServer) => Promise<void>,
  settings?: Record<string, string>,
): Promise<void> {
  const server = await startServer(settings);
  await use(server);
  await server.stop();
}

/** Tests that share one server and database per worker. */
export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    ({}, use) => provideServer(use),
    { scope: 'worker', timeout: SERVER_FIXTURE_TIMEOUT_MS },
  ],
  server: ({ workerServer }, use) => use(workerServer),
  baseURL: ({}, use) => use(getPreviewUrl()),
  devices: async ({ server }, use, testInfo) => {
    const devices: Device[] = [];
    await use(devices);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.getLog().slice(-5000) });
    }
    const errors = devices.flatMap((device) => device.errors);
    expect(errors, 'Console errors').toEqual([]);
  },
  device: async ({ page, server, devices }, use) => {
    const device = new Device(page, server.url);
    devices.push(device);
    await use(device);
  },
  createDevice: async ({ browser, server, devices }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      const device = new Device(page, server.url);
      pages.push(page);
      devices.push(device);
      return device;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
  user: async ({ signUp }, use) => use(await signUp()),
  signUp: ({ server }, use) => use((fields) => signUpUser(server.url, fields)),
  signInSeeded: ({ server }, use) =>
    use((email = MAIN_ACCOUNT_EMAIL) => signInSeededUser(server.url, email)),
  capture: ({ page }, use) => use((name, targetPage = page) => captureScreen(targetPage, name)),
});

interface ClockFixtures {
  /** Moves forward the clocks of the server and of every device that exists by then. */
  advanceClock: (seconds: number) => Promise<void>;
}

/** Tests that get a server and database each, because they move time or change the seed. */
export const isolatedTest = test.extend<ClockFixtures>({
  server: [({}, use) => provideServer(use), { scope: 'test', timeout: SERVER_FIXTURE_TIMEOUT_MS }],
  advanceClock: async ({ server, devices, request }, use) => {
    let offsetMs = 0;
    await use(async (seconds) => {
      const data = { advanceSeconds: seconds };
      await request.post(`${server.url}/dev/clock`, { data, failOnStatusCode: true });
      offsetMs += seconds * 1000;
      for (const { page } of devices) {
        await page.clock.setSystemTime(Date.now() + offsetMs);
      }
    });
  },
});

/** Isolated tests whose server has no card processor, as in production. */
export const directPaymentTest = isolatedTest.extend({
  server: [
    ({}, use) => provideServer(use, { CARD_PROCESSOR: 'false' }),
    { scope: 'test', timeout: SERVER_FIXTURE_TIMEOUT_MS },
  ],
});
