import { buildItem, buildPlan } from '../builders';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

/** Returns the point of the plot above a label of the day axis. */
async function getPointAbove(page, axisLabel) {
  const box = await page.getByText(axisLabel, { exact: true }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y - 20 };
}

/** Touches `from` and moves to `to` without lifting. Returns the function that lifts the finger. */
async function startDrag(page, from, to) {
  const stepCount = 8;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [from]);
  for (let step = 1; step <= stepCount; step++) {
    const interpolate = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / stepCount;
    await sendTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
  }
  return () => sendTouch('touchEnd', []);
}

async function scrubToFebruary(page) {
  const endDrag = await startDrag(
    page,
    await getPointAbove(page, 'Apr'),
    await getPointAbove(page, 'Feb'),
  );
  await expect(getReadout(page).locator('input').first()).toHaveValue('Mon 1 Feb 2027');
  return endDrag;
}

function getReadout(page) {
  return page.getByTestId('chart-readout');
}

/** Counts React's commits through the hook that React offers to its developer tools. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(installCommitCounter);
  const items = [buildItem({ low: '50.00', expected: '80.00', high: '120.00' })];
  await app.launch({ plan: buildPlan({ items }) });
  await expect(page.getByText('Low £760.00')).toBeVisible();
});

test('the chart has a spoken summary', async ({ app }) => {
  await expect(app.getByRole('img', /^Balance forecast/)).toHaveAccessibleName(
    'Balance forecast from 7 Jan to 7 Apr. It is lowest on 1 Apr, at £760.00, and ends at £760.00. ' +
      'It ends at £640.00 in the worst case and £850.00 in the best.',
  );
});

test('dragging shows the date and three values until the finger lifts', async ({ page }) => {
  const endDrag = await scrubToFebruary(page);
  await expect(getReadout(page)).toHaveCSS('opacity', '1');
  const texts = await getReadout(page)
    .locator('input')
    .evaluateAll((inputs) => inputs.map(({ value }) => value));
  expect(texts).toEqual(['Mon 1 Feb 2027', '£920.00', '£950.00', '£880.00']);

  await endDrag();
  await expect(getReadout(page)).toHaveCSS('opacity', '0');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging causes no React render', async ({ page }) => {
  const readCommitCount = () => page.evaluate(() => window.commitCount);
  await page.clock.runFor(1000);
  const initialCount = await readCommitCount();
  await scrubToFebruary(page);
  expect(initialCount).toBeGreaterThan(0);
  expect(await readCommitCount()).toBe(initialCount);
});

test('a vertical drag on the chart scrolls the screen instead of scrubbing', async ({ page }) => {
  const start = await getPointAbove(page, 'Mar');
  await startDrag(page, start, { x: start.x + 4, y: start.y - 160 });
  await expect.poll(async () => (await getPointAbove(page, 'Mar')).y).toBeLessThan(start.y - 100);
  await expect(getReadout(page)).toHaveCSS('opacity', '0');
});

test('a tap opens the day under the finger', async ({ app, page }) => {
  const { x, y } = await getPointAbove(page, 'Mar');
  await page.touchscreen.tap(x, y);
  await expect(app.getByRole('heading', /^Monday,? 1 March 2027/)).toBeVisible();
  await expect(app.getRow('Closing balance, £840.00')).toBeVisible();
});

test('a chart that cannot be drawn gives way to its summary', async ({ app, page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.reload();
  await expect(app.getText('The chart could not be drawn')).toBeVisible();
  await expect(app.getText(/^Balance forecast from 7 Jan to 7 Apr/)).toBeVisible();
});
