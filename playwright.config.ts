import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } from './e2e/support/environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = [
  { locale: 'en-US', viewport: LARGE_PHONE },
  { locale: 'pt-BR', viewport: SMALL_PHONE },
].flatMap((device) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `screenshots-${device.locale.slice(0, 2)}-${colorScheme}`,
    testMatch: '*.capture.ts',
    use: { ...device, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: LARGE_PHONE,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts' },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: 'node --import tsx dev/run-temporary.ts',
      cwd: 'server',
      env: { HOST: '127.0.0.1', PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    { command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`, url: APP_URL },
  ],
});
