import {readFile} from 'node:fs/promises';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import {expect, test as baseTest} from '@playwright/test';
import {DOUBLE_TAP_INTERVAL_MS} from '../../src/components/controls/doubleTapGuard';

/** A Playwright test that also fails on an uncaught exception or a console error. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app with empty storage. */
export async function launchApp(page) {
  await page.goto('/phone.html');
  await page.getByRole('heading').first().waitFor();
}

/** Opens the app on Home, with onboarding complete and, by default, every add-on enabled. */
export async function openHome(page, settings = {}) {
  await launchApp(page);
  await page.evaluate(overrides => window.preview.writeSettings(overrides), settings);
  await restartApp(page);
}

export async function restartApp(page) {
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

/** Taps the last control with `role` and `name`, which is the one in a sheet if a sheet is open. */
export async function tapControl(page, role, name) {
  await page.getByRole(role, {name, exact: true}).last().tap();
  // A sooner tap at the same point would count as half of a double tap.
  await waitForDelay(DOUBLE_TAP_INTERVAL_MS);
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

/** Taps the button that opens the share sheet, and returns the first shared file. */
export async function shareFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadPromise;
  return {fileName: download.suggestedFilename(), bytes: await readFile(await download.path())};
}
