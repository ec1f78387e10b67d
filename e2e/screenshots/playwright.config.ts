import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 430, height: 932},
];

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.states.ts',
  outputDir: '../../build/test-results',
  timeout: 300_000,
  projects: VIEWPORTS.map(viewport => ({
    name: String(viewport.width),
    use: {viewport, deviceScaleFactor: 2},
  })),
});
