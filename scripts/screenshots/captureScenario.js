import path from 'node:path';

import { listAxeViolations } from '../../e2e/harness/accessibility.js';
import { resolvePath } from '../support/paths.js';
import { openScenario } from './openScenario.js';

export const OUTPUT_DIRECTORY = resolvePath('dist/screenshots');

/** The first is the size at which a screen is opened and checked by axe. */
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
];

/** Media query listeners run in the next frame, and React commits after it. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    for (let index = 0; index < 3; index += 1) await new Promise(requestAnimationFrame);
  });
}

/** Writes the open screen in every viewport and colour scheme, and returns its axe violations. */
async function captureVariants({ page, waitUntilIdle }, name) {
  const violations = [];
  const colorSchemes = ['light', 'dark'];
  for (const [index, viewport] of VIEWPORTS.entries()) {
    if (index > 0) await page.setViewportSize(viewport).then(waitUntilIdle);
    for (const colorScheme of colorSchemes) {
      await setColorScheme(page, colorScheme);
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), caret: 'initial' });
      if (index === 0) violations.push(...(await listAxeViolations(page)));
    }
    // The next viewport starts in the current scheme, which saves one render.
    colorSchemes.reverse();
  }
  return violations;
}

/** Takes `captures`, which share a scenario, and resolves to the number that failed. */
export async function captureScenario(app, captures) {
  const scenario = await openScenario(app, captures[0].scenarioName);
  let failureCount = 0;
  for (const capture of captures) {
    await setColorScheme(scenario.page, 'light');
    await scenario.page.setViewportSize(VIEWPORTS[0]);
    await scenario.showCapture(capture).catch(({ message }) => scenario.errors.push(message));
    const problems = await captureVariants(scenario, capture.name).catch(({ message }) => [
      message,
    ]);
    problems.push(...scenario.errors.splice(0));
    if (problems.length > 0) failureCount += 1;
    const status = problems.length > 0 ? 'FAIL' : 'ok  ';
    console.log([`${status} ${capture.name}`, ...new Set(problems)].join('\n     '));
  }
  await scenario.close();
  return failureCount;
}
