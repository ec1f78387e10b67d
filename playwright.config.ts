import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

const port = Number(process.env.PORT ?? 5392);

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
  // A bundle loads much faster than the dev server's modules; development mode keeps React's warnings.
  webServer: {
    command: `vite build --mode development --logLevel error && vite preview --port ${port}`,
    env: {NODE_ENV: 'development'},
    cwd: __dirname,
    port,
  },
});
