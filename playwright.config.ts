import { defineConfig } from '@playwright/test';
import type { AppOptions } from './e2e/support/fixtures';
import { findChromium } from './scripts/findChromium';
import { LANGUAGES } from './src/domain/language';

const BASE_URL = 'http://localhost:8081';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const screenProjects = LANGUAGES.flatMap((language) =>
  [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
    name: `screens-${language}-${viewport.width}`,
    testMatch: '*.screens.ts',
    use: { language, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...screenProjects,
    {
      name: 'screens-large-text',
      testMatch: '*.screens.ts',
      use: { language: 'id', viewport: SMALL_PHONE_VIEWPORT, fontScale: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
