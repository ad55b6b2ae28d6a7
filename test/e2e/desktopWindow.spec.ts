import { buildPlan } from '../builders';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 720 } });

test.beforeEach(({ app }) => app.launch({ plan: buildPlan() }));

test('a menu opens in line with its picker in a wide window', async ({ app }) => {
  const pickerBox = await app.getButton('Scenario, Baseline').boundingBox();
  await app.pressButton('Scenario, Baseline');
  const optionBox = await app.getByRole('radio', 'Baseline').boundingBox();
  expect(Math.abs(optionBox.x - pickerBox.x)).toBeLessThanOrEqual(2);
});

test('a sheet keeps the width of a phone in a wide window', async ({ app, page }) => {
  await app.pressButton('Add');
  await expect(page.getByTestId('AnimatedView')).toHaveCSS('width', '430px');
});
