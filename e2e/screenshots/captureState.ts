import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const ANIMATION_DURATION_MS = 400;
const MIN_TARGET_SIZE_PT = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=slider]';

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(
            control =>
              control.offsetWidth > 0 &&
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE_PT,
    );
}

/** Writes build/screenshots/<width>/<name>.png, then checks accessibility and touch target sizes. */
export async function captureState(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: `build/screenshots/${page.viewportSize().width}/${name}.png`});
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `small touch targets in ${name}`).toEqual([]);
}
