import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { runSteps, SCREEN_GROUPS } from './support/screenTable';

/** Longer than any animation or toast, whose partial opacity would distort contrast. */
const SETTLING_TIME_MS = 10_000;

// react-native-web gives every Modal the dialog role, and react-native-element-dropdown passes no
// label to its Modal. The list inside it has one.
const DISABLED_RULES_BY_SCREEN = { 'Account picker': ['aria-dialog-name'] };

async function listSeriousViolations(page, disabledRules = []) {
  await page.clock.runFor(SETTLING_TIME_MS);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(disabledRules)
    // The app has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [groupName, { path, screens }] of Object.entries(SCREEN_GROUPS)) {
  test(`axe finds nothing serious in ${groupName}, light or dark`, async ({ app, page }) => {
    test.slow();
    await app.launch({ path });
    for (const [screenName, steps] of Object.entries(screens)) {
      await runSteps(app, steps);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const violations = await listSeriousViolations(page, DISABLED_RULES_BY_SCREEN[screenName]);
        expect.soft(violations, `${screenName}, ${colorScheme}`).toEqual([]);
      }
    }
  });
}
