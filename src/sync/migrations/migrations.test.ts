import { openFormatV1Device } from '@/testing/formatV1Device';
import { TEST_CLIMBER } from '@/testing/outingFixtures';

const mockMigrations = [];
jest.mock('./index', () => ({
  get storageMigrations() {
    return mockMigrations;
  },
}));

/** Returns a step that is not idempotent, so that a second application is visible. */
function createSuffixMigration(suffix) {
  return {
    migrateQuery: ([scope, name], data) =>
      scope === 'gear' && name === 'inventory'
        ? data.map((item) => ({ ...item, name: item.name + suffix }))
        : data,
    migrateWrite: (write) =>
      write.type === 'me.update'
        ? { ...write, payload: { displayName: write.payload.displayName + suffix } }
        : write,
    migrateLocalValue: (name, value) => (name.startsWith('chat.draft.') ? value + suffix : value),
  };
}

let device;

async function restartWith(...migrations) {
  await device.stop();
  mockMigrations.splice(0, Infinity, ...migrations);
  await device.start(TEST_CLIMBER.id);
}

function readSamples() {
  const { queryClient, localValues } = device.store;
  const [, draft] = Object.entries(localValues.state.getState()).find(([name]) =>
    name.startsWith('chat.draft.'),
  );
  const [item] = queryClient.getQueryData(['gear', 'inventory']);
  return [item.name, device.writes[0].payload.displayName, draft];
}

function getExpectedSamples(suffix) {
  return ['Harness', 'Anna K.', 'Bring the long rope'].map((text) => text + suffix);
}

const FIRST = createSuffixMigration('1');
const SECOND = createSuffixMigration('2');

beforeEach(async () => {
  mockMigrations.length = 0;
  device = await openFormatV1Device();
});

afterEach(() => device.stop());

test('applies the steps in order to the cache, the queue and the local values', async () => {
  await restartWith(FIRST, SECOND);

  expect(readSamples()).toEqual(getExpectedSamples('12'));
});

test('applies only the steps that a record has not had', async () => {
  await restartWith(FIRST);

  await restartWith(FIRST, SECOND);

  expect(readSamples()).toEqual(getExpectedSamples('12'));
});

test.each([/:queue:/, /:cache:chunk:/, /:cache:record:/, /./])(
  'applies each step once when keys matching %s were not stored before a kill',
  async (failingKeyPattern) => {
    device.storage.failingKeyPattern = failingKeyPattern;
    await restartWith(FIRST, SECOND);
    await device.stop();
    device.storage.failingKeyPattern = undefined;

    await restartWith(FIRST, SECOND);

    expect(readSamples()).toEqual(getExpectedSamples('12'));
  },
);

test('keeps the order and identity of the queued writes', async () => {
  const expectedIds = device.writes.map(({ id }) => id);

  await restartWith(FIRST);

  expect(device.writes.map(({ id }) => id)).toEqual(expectedIds);
});

test('drops only the query for which a step throws', async () => {
  const queryCount = device.store.queryClient.getQueryCache().getAll().length;

  await restartWith({ migrateQuery: ([scope], data) => (scope === 'me' ? data.no.field : data) });

  expect(device.store.queryClient.getQueryCache().getAll()).toHaveLength(queryCount - 1);
});

test('keeps the stored writes when a step throws for one', async () => {
  const writeCount = device.writes.length;
  await expect(restartWith({ migrateWrite: (write) => write.no.field })).rejects.toThrow();

  await restartWith(FIRST);

  expect(device.writes).toHaveLength(writeCount);
});
