import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';
import { ICON_IMAGES } from './iconImages';

const PAGE_CSS = 'body { margin: 0; overflow: hidden } svg { display: block }';

async function renderIcons(): Promise<void> {
  const svg = readFileSync('dev/icons/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, size, css, isOpaque } of ICON_IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<!doctype html><style>${PAGE_CSS} ${css}</style>${svg}`);
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

void renderIcons();
