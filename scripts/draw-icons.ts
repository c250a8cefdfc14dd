/** Draws the app icons and the splash image into mobile/assets. Run it after changing the mark. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { markPaths, markSize, markStrokeWidth } from '../mobile/src/theme/mark';
import { brandColors } from '../mobile/src/theme/tokens';

const outputDirectory = path.join(__dirname, '../mobile/assets');

/** Android's launcher masks all but the central 72 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

function drawBackground(cornerRadius = 0): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${brandColors.gradientStart}" />
      <stop offset="1" stop-color="${brandColors.gradientEnd}" />
    </linearGradient>
    <rect width="${markSize}" height="${markSize}" rx="${cornerRadius}" fill="url(#background)" />`;
}

function drawMark(scale = 1, crossColor = brandColors.crossStroke): string {
  return `
    <g transform="scale(${scale})" transform-origin="center"
       stroke-width="${markStrokeWidth}" stroke-linecap="round">
      <path d="${markPaths.tallies}" stroke="${brandColors.stroke}" />
      <path d="${markPaths.cross}" stroke="${crossColor}" />
    </g>`;
}

const images = [
  { name: 'icon', size: 1024, content: drawBackground() + drawMark() },
  { name: 'adaptive-icon', size: 1024, content: drawMark(ADAPTIVE_ICON_SCALE) },
  { name: 'adaptive-icon-background', size: 512, content: drawBackground() },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    content: drawMark(ADAPTIVE_ICON_SCALE, brandColors.stroke),
  },
  { name: 'notification-icon', size: 96, content: drawMark(1.45, brandColors.stroke) },
  { name: 'splash-icon', size: 512, content: drawBackground(28) + drawMark() },
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { name, size, content } of images) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0">
        <svg style="display: block" viewBox="0 0 ${markSize} ${markSize}">${content}</svg>
      </body>`);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawImages();
