// Captures the README's screenshots from the demo household.
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';
import { servePreview } from './servePreview';

const ANIMATION_TIMEOUT_MS = 1500;

const SCREENSHOTS = [
  { tab: 'Forecast', colorScheme: 'light' },
  { tab: 'Calendar', colorScheme: 'dark' },
  { tab: 'Budgets', colorScheme: 'light' },
  { tab: 'Debts', colorScheme: 'dark' },
] as const;

async function captureScreenshots(): Promise<void> {
  const { url, stopServer } = await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      locale: 'en-GB',
    });
    await page.clock.install({ time: '2027-01-12T12:00:00' });
    await page.goto(`${url}?demo`);
    for (const { tab, colorScheme } of SCREENSHOTS) {
      await page.emulateMedia({ colorScheme });
      await page.getByRole('tab', { name: tab }).click();
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `docs/screenshots/${tab.toLowerCase()}.png` });
    }
  } finally {
    await browser.close();
    await stopServer();
  }
}

void captureScreenshots();
