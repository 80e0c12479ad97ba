// Renders the app icon, splash and share images from assets/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import brand from '../src/design/brand.json';
import { getLaunchOptions } from './chromium';

const IMAGES = [
  { path: 'assets/icon.png', width: 1024, height: 1024, markSize: 680, isOpaque: true },
  { path: 'assets/adaptive-icon.png', width: 1024, height: 1024, markSize: 500, isOpaque: false },
  { path: 'assets/splash.png', width: 512, height: 512, markSize: 400, isOpaque: false },
  { path: 'assets/notification-icon.png', width: 96, height: 96, markSize: 88, isOpaque: false },
  {
    path: 'server/internal/web/assets/share.png',
    width: 1200,
    height: 630,
    markSize: 380,
    isOpaque: true,
  },
];

const mark = readFileSync('assets/mark.svg', 'utf8').trim();

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { path, width, height, markSize, isOpaque } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;color:${brand.foreground};
        background:${isOpaque ? brand.primary : 'none'}"><div style="width:${markSize}px;display:grid">${mark}</div>`);
    await page.screenshot({ path, omitBackground: !isOpaque });
  }
  await browser.close();
}

writeFileSync(
  'server/internal/web/assets/logo.svg',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${brand.foreground}">` +
    `<circle cx="50" cy="50" r="50" fill="${brand.primary}"/><g transform="translate(17 16) scale(.66)">${mark}</g></svg>\n`,
);
void renderImages();
