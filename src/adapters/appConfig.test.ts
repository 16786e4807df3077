// Jest compiles the configuration's TypeScript itself.
jest.mock('tsx/cjs', () => ({}));

function loadConfig(environment: Record<string, string> = {}) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  return jest.requireActual('../../app.config').default;
}

function getPluginOptions(name: string) {
  return loadConfig().plugins.find((plugin: unknown[]) => plugin[0] === name)[1];
}

afterEach(() => jest.restoreAllMocks());

test('a release build fails without the server’s address', () => {
  expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

test('iOS gets the motion text that expo-location requires', () => {
  expect(getPluginOptions('expo-location').motionUsagePermission).toEqual(expect.any(String));
});

test('Android gets extraction rules, which keep the queue out of a device transfer', () => {
  expect(getPluginOptions('expo-secure-store').configureAndroidBackup).toBe(true);
});
