import formatV1 from '@/sync/fixtures/formatV1.json';
import { writeDefinitions } from '@/writeDefinitions';

import { TEST_CLIMBER } from './outingFixtures';
import { TestDevice } from './TestDevice';

/** Opens the storage of `formatV1.json` offline, through every migration. The caller stops it. */
export async function openFormatV1Device(): Promise<TestDevice> {
  const device = new TestDevice(writeDefinitions);
  device.isOnline = false;
  for (const [key, value] of Object.entries(formatV1.asyncStorage)) {
    device.storage.values.set(key, value);
  }
  await device.start(TEST_CLIMBER.id);
  return device;
}
