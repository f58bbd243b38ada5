import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { collectFaults, TOURS } from './support/tours';

/** Both schemes render the same elements, so dark repeats only the rules about colour. */
const RULE_SELECTIONS = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // Media query listeners, and the render that they cause, run before the next frame's callbacks.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  // Legacy mode opens no extra page for each analysis; it only skips cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...RULE_SELECTIONS[colorScheme] })
    .analyze();
  return violations.map(
    ({ id, nodes: [node] }) => `${colorScheme}: ${id} ${node.html} ${node.failureSummary}`,
  );
}

for (const language of ['fr', 'ar', 'ti']) {
  test.describe(`in ${language}, light and dark, axe finds no violation`, () => {
    for (const [tourName, startTour] of Object.entries(TOURS)) {
      test(tourName, async ({ app, page }) => {
        const faults = await collectFaults(startTour(app, language), async () => [
          ...(await listViolations(page, 'light')),
          ...(await listViolations(page, 'dark')),
        ]);
        expect(faults).toEqual([]);
      });
    }
  });
}
