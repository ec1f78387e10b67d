import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

const port = Number(process.env.PORT ?? 5391);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'build/test-results',
  timeout: 90_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {command: 'npm run dev', port, reuseExistingServer: !process.env.CI},
});
