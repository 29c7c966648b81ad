import createConfig from '../app.config';

function readConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

const PRODUCTION = { APP_ENV: 'production', API_URL: 'https://api.example.com' };

afterEach(() => jest.restoreAllMocks());

test.each(['preview', 'production'])('a %s build refuses an API URL that is not https', (APP_ENV) => {
  expect(() => readConfig({ APP_ENV, API_URL: 'http://api.example.com' })).toThrow(
    /API_URL must be an https URL/,
  );
});

test('a production build allows no cleartext traffic', () => {
  const { ios, plugins } = readConfig(PRODUCTION);

  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(plugins).toContainEqual(['expo-build-properties', { android: { usesCleartextTraffic: false } }]);
});

test('each environment installs as an app of its own', () => {
  const configs = ['development', 'preview', 'production'].map((APP_ENV) =>
    readConfig({ ...PRODUCTION, APP_ENV }),
  );

  expect(new Set(configs.map((config) => config.android.package)).size).toBe(3);
});
