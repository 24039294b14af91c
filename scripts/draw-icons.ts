// Draws the app's mark, a roof over the lines of an estimate, at every size that is shipped.
import { chromium } from '@playwright/test';

import { chromiumOptions } from './lib/chromium';

const SLATE = '#1e293b';
const AMBER = '#fbbf24';

interface Icon {
  path: string;
  size: number;
  /** Launchers crop some icons to a circle, so their mark is drawn smaller. */
  scale: number;
  ground?: 'square' | 'rounded';
}

const ICONS: Icon[] = [
  { path: 'assets/icon.png', size: 1024, scale: 1, ground: 'square' },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.66 },
  { path: 'assets/splash.png', size: 512, scale: 1 },
  { path: 'public/favicon.png', size: 64, scale: 1.15, ground: 'rounded' },
  { path: 'public/icon-192.png', size: 192, scale: 1, ground: 'rounded' },
  { path: 'public/icon-512.png', size: 512, scale: 1, ground: 'rounded' },
  { path: 'public/icon-maskable.png', size: 512, scale: 0.9, ground: 'square' },
];

const draw = ({ scale, ground }: Icon) => `
  <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <rect x="-50" y="-50" width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}"
      fill="${ground ? SLATE : 'none'}" />
    <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-30 -7 L0 -30 L30 -7" stroke="${AMBER}" stroke-width="8" />
      <path d="M-20 2 H4 M14 2 H20 M-20 14 H-3 M14 14 H20" stroke="#fff" stroke-width="5.5" />
      <path d="M1 27 H19.3" stroke="${AMBER}" stroke-width="7" />
    </g>
  </svg>`;

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(draw(icon));
    await page.screenshot({ path: icon.path, omitBackground: icon.ground !== 'square' });
  }
  await browser.close();
}

void drawIcons();
