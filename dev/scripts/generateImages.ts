// Renders the app icons from assets/logo.svg, and each sample photo from the SVG file beside it.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const PHOTO_DIRECTORY = 'dev/standIns/camera/photos';
const GRADIENT = 'background: linear-gradient(135deg, #1e3a8a, #1d4ed8 60%, #2563eb)';

const ICONS = [
  { fileName: 'icon.png', logoPercent: 60, style: GRADIENT },
  // Android masks an adaptive icon, and guarantees only a central circle of 61%.
  { fileName: 'adaptive-icon-foreground.png', logoPercent: 42, style: '' },
  { fileName: 'adaptive-icon-background.png', logoPercent: 0, style: GRADIENT },
  { fileName: 'splash-icon.png', logoPercent: 60, style: `${GRADIENT}; border-radius: 28%` },
];

/** Sensor noise and a vignette. */
const LENS_OVERLAY = `
  <svg viewBox="0 0 800 800" style="position: fixed; inset: 0; mix-blend-mode: overlay; opacity: .5">
    <filter id="noise">
      <feTurbulence type="fractalNoise" baseFrequency=".02" numOctaves="6" />
      <feColorMatrix type="saturate" values="0" />
    </filter>
    <rect width="800" height="800" filter="url(#noise)" />
  </svg>
  <div style="position: fixed; inset: 0; background: radial-gradient(#0000 50%, #0008)"></div>`;

async function renderImage(page: Page, html: string, outputPath: string): Promise<void> {
  await page.setContent(`<body style="margin: 0; overflow: hidden">${html}</body>`);
  await page.screenshot({ path: outputPath, omitBackground: true });
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  const logo = readFileSync('assets/logo.svg', 'utf8');
  for (const { fileName, logoPercent, style } of ICONS) {
    const html = `
      <div style="display: grid; place-items: center; height: 100vh; ${style}">
        <div style="width: ${logoPercent}%">${logo}</div>
      </div>`;
    await renderImage(page, html, path.join('assets', fileName));
  }

  for (const fileName of readdirSync(PHOTO_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
    const sourcePath = path.join(PHOTO_DIRECTORY, fileName);
    const html = readFileSync(sourcePath, 'utf8') + LENS_OVERLAY;
    await renderImage(page, html, sourcePath.replace(/\.svg$/, '.jpg'));
  }

  await browser.close();
}

void generateImages();
