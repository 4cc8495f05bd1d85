// Draws the README's picture from the preview and its sample records.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { contextOptions, launchOptions } from '../test/support/chromium.mjs';
import { servePreview } from '../test/support/previewServer.mjs';

const EVENING = new Date('2027-03-05T17:00:00+09:00');

const openTab = (position) => (page) => page.getByRole('tab').nth(position).click();

async function drive(page) {
  const tap = (name) => page.getByRole('button', { name, exact: true }).click();
  await tap('出庫する');
  for (const hundreds of ['24', '58', '13']) {
    await page.clock.fastForward('41:00');
    for (const key of [...hundreds, '00', '運賃追加']) await tap(key);
  }
  for (const key of ['3', '2', '00']) await tap(key);
}

const SCENES = [
  { locale: 'en-US', colorScheme: 'light', stage: openTab(0) },
  { locale: 'ja-JP', colorScheme: 'dark', stage: drive },
  { locale: 'ja-JP', colorScheme: 'light', stage: openTab(1) },
  { locale: 'en-US', colorScheme: 'dark', stage: openTab(3) },
];

const preview = await servePreview({ port: 0 });
const browser = await chromium.launch(launchOptions);

async function photograph({ stage, ...phone }) {
  const page = await browser.newPage({ ...contextOptions, ...phone, reducedMotion: 'reduce' });
  await page.clock.install({ time: EVENING });
  await page.goto(`${preview.url}/?sample=1`);
  await stage(page);
  await page.waitForTimeout(1000);
  return page.screenshot();
}

const shots = await Promise.all(SCENES.map(photograph));
await browser.close();
preview.close();

await sharp(shots, { join: { across: shots.length, shim: 16, background: '#80868B' } }).toFile(
  'docs/screens.png',
);
