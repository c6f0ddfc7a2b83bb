import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Describes each serious or critical axe violation in what the page shows now. */
export async function listAxeViolations(page) {
  // The app has no frames, so axe needs no second page in which to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export async function expectAccessible(page) {
  expect(await listAxeViolations(page), 'axe violations').toEqual([]);
}
