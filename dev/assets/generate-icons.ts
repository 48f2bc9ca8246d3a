/** Renders the phone's launcher, notification and splash images from the mark. */
import { MARK, PALETTES } from '@nearside/design';
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { findChromium } from '../chromium';

const { dark } = PALETTES;
const WHITE = '#ffffff';

interface IconSpec {
  fileName: string;
  size: number;
  /** The width of the mark's view box, as a fraction of `size`. */
  markScale: number;
  archColor: string;
  phoneColor: string;
  background?: string;
}

const COLORED = { archColor: WHITE, phoneColor: dark.accent };
const MONOCHROME = { archColor: WHITE, phoneColor: WHITE };

/** Keeps the mark inside the circle of 66 in 108 that no launcher mask cuts. */
const ADAPTIVE_SCALE = 0.5;

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.68, ...COLORED, background: dark.raised },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, markScale: ADAPTIVE_SCALE, ...COLORED },
  {
    fileName: 'adaptive-icon-monochrome.png',
    size: 1024,
    markScale: ADAPTIVE_SCALE,
    ...MONOCHROME,
  },
  { fileName: 'notification-icon.png', size: 96, markScale: 1, ...MONOCHROME },
  // One colour that reads on both the light and the dark splash background.
  {
    fileName: 'splash-icon.png',
    size: 1024,
    markScale: 0.7,
    archColor: '#3d6bf2',
    phoneColor: '#8b5cf6',
  },
];

function createPage({ size, markScale, archColor, phoneColor, background = 'none' }: IconSpec) {
  return `<body style="margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background}">
    <svg width="${size * markScale}" viewBox="${MARK.viewBox}">
      <path d="${MARK.archPath}" fill="${archColor}" />
      <path d="${MARK.phonePath}" fill="${phoneColor}" />
    </svg>
  </body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(createPage(icon));
  const path = fileURLToPath(new URL(`../../apps/phone/assets/${icon.fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
