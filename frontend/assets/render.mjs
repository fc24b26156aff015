// Redraws the PNG files here from icon.svg: node render.mjs PATH_TO_CHROMIUM
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const markAlone = (scale) =>
  `#ground { display: none } #mark { scale: ${scale} }`;
const rounded = '#ground { rx: 230px }';

// Android masks an adaptive icon down to a circle of 61 % of its side.
const pictures = {
  icon: [1024, ''],
  'adaptive-icon': [1024, markAlone(0.7)],
  'monochrome-icon': [1024, markAlone(0.7)],
  'notification-icon': [96, markAlone(1.4)],
  'splash-icon': [1024, rounded],
  favicon: [64, `${rounded} #mark { scale: 1.2 }`],
};

const drawing = readFileSync(`${import.meta.dirname}/icon.svg`, 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [name, [size, style]] of Object.entries(pictures)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } ${style}</style>${drawing}`);
  await page.screenshot({
    path: `${import.meta.dirname}/${name}.png`,
    omitBackground: name !== 'icon',
  });
}
await browser.close();
